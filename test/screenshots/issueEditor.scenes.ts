import { addAssignee, addIssue, addProject } from 'dev/sampleData/builders';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import type { ControlState } from 'dev/standIns/controls';
import { MAX_TEXT_LENGTHS } from 'src/domain/limits';
import { test } from 'test/e2e/support/fixtures';
import { dragOnPhoto } from 'test/e2e/support/markup';
import { TABLET_VIEWPORT, type PreviewApp } from 'test/e2e/support/previewApp';
import { makeGroupReadOnly } from 'test/support/memberships';
import { captureState } from './captureState';

async function openNewIssue(app: PreviewApp, controls?: Partial<ControlState>) {
  await loadSampleData(app.loadContext());
  await app.launch(controls);
  await app.openProject();
  await app.pressButton('New issue');
}

test('new issue', async ({ app }) => {
  await openNewIssue(app);
  await captureState(app, 'issue-new');
  await app.pressButton('Save');
  await captureState(app, 'issue-validation-error');
  await app.getField('Title').fill('cra');
  await app.setControls({ isProcessingPaused: true });
  await app.queuePhotos(['crack']);
  await app.pressButton('Camera');
  await captureState(app, 'issue-photo-processing');
  await app.setControls({ isProcessingPaused: false });
  await dragOnPhoto(app, [0.3, 0.2], [0.7, 0.8]);
  await app.pressButton('Save');
  await app.getButton('Photo 1').waitFor();
  await captureState(app, 'issue-suggestions');
  await app.pressButton('Close');
  await captureState(app, 'issue-discard-changes');
  await app.launch();
  await captureState(app, 'groups-unsaved-issue');
  await app.pressButton('Continue');
  await captureState(app, 'issue-recovered-draft');
  await app.setControls({ isDiskFull: true });
  await app.getField('Title').fill('Crack above door');
  await captureState(app, 'issue-storage-full');
});

test('ten photos', async ({ app }) => {
  const scenes = ['crack', 'pipe', 'stain', 'tile', 'door'] as const;
  await openNewIssue(app);
  await app.queuePhotos([...scenes, ...scenes]);
  await app.pressButton('Library');
  await app.getButton('Photo 10').waitFor();
  await app.pressButton('Options for photo 3');
  await captureState(app, 'issue-photo-menu');
  await app.pressButton(/^Label as “After”/);
  await captureState(app, 'issue-ten-photos');
});

test('permission denied', async ({ app }) => {
  await openNewIssue(app, { deniedSources: ['camera'] });
  await captureState(app, 'issue-permission-denied');
});

test('existing issue', async ({ app }) => {
  await loadSampleData(app.loadContext());
  await app.launch();
  await app.openProject();
  await app.pressButton(/Water stain/);
  await captureState(app, 'issue-past-due');
  await app.pressButton('Next issue');
  await captureState(app, 'issue-existing');
  await app.pressButton('Delete issue');
  await captureState(app, 'issue-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Close');
  await app.page.setViewportSize(TABLET_VIEWPORT);
  await app.getText('No issue open').waitFor();
  await app.pressButton(/Basin trap leaks/);
  await app.getOption('Complete').click();
  await captureState(app, 'issue-pane');
});

test('longest issue text', async ({ app }) => {
  const context = app.loadContext();
  const createText = (length: number) =>
    ''.padEnd(length, 'Waterproofing membrane incomplete behind shower tray. ');
  const project = addProject(context);
  const name = createText(MAX_TEXT_LENGTHS.name);
  addIssue(context, project.id, {
    title: createText(MAX_TEXT_LENGTHS.title),
    location: createText(MAX_TEXT_LENGTHS.shortText),
    description: createText(MAX_TEXT_LENGTHS.description),
    assigneeId: addAssignee(context, project.groupId, { name }).id,
  });
  await app.launch();
  await app.openProject();
  await app.pressButton(/Waterproofing/);
  await captureState(app, 'issue-longest-text');
});

test('viewer', async ({ app }) => {
  const context = app.loadContext();
  makeGroupReadOnly(context, (await loadSampleData(context)).groupId);
  await app.launch();
  await app.openProject();
  await app.pressButton(/Basin trap leaks/);
  await captureState(app, 'issue-viewer');
  await app.pressButton('Photo 1');
  await captureState(app, 'markup-viewer');
});
