import fs from 'node:fs/promises';
import sharp from 'sharp';
import { addIssue, addProject } from 'dev/sampleData/builders';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { listIssues, listPhotos } from 'src/store/queries';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import {
  drawSignature,
  waitForPreview,
  waitForShareRequest,
} from 'test/e2e/support/reportActions';
import { captureState } from './captureState';

const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><rect width="400" height="400" rx="110" fill="#0A3D27"/><path d="M120 290V110l160 180V110" fill="none" stroke="#43D58C" stroke-width="40" stroke-linecap="round" stroke-linejoin="round"/></svg>';

async function openFromMenu(app: PreviewApp, itemName: RegExp) {
  await app.pressButton('More reports');
  await app.pressButton(itemName);
}

test('report builder', async ({ app }) => {
  await loadSampleData(app.loadContext());
  await app.launch({ isProcessingPaused: true });
  await app.openProject();
  await app.pressButton('Report');
  await captureState(app, 'report-progress');
  await app.pressButton('Cancel');
  await captureState(app, 'report-cancelled');
  await app.setControls({ isProcessingPaused: false, isPdfFailing: true });
  await app.pressButton('Make report');
  await app.getButton('Try again').waitFor();
  await captureState(app, 'report-failure');
  await app.setControls({ isPdfFailing: false });
  await app.pressButton('Try again');
  await waitForPreview(app);
  await captureState(app, 'report-csv-locked');
  await app.getOption('Options').click();
  await captureState(app, 'report-options');
  await app.getField('Title').fill('');
  await captureState(app, 'report-options-invalid');
});

test('signed report', async ({ app }) => {
  const context = app.loadContext();
  await loadSampleData(context);
  setCachedPremium(context, true);
  const logoPath = `${app.rootDirectory}/logo.png`;
  await sharp(Buffer.from(LOGO_SVG)).toFile(logoPath);
  await app.launch();
  await app.openProject();
  await app.pressButton('Report');
  await app.getOption('Options').click();
  await app.getField('Prepared by').fill('Site inspection team');
  await app.getField('Summary note').fill('Two leaks need attention first.');
  await app.pressButton(/^Company name and logo/);
  await app.queueFiles([logoPath]);
  await app.pressButton(/^Choose a logo/);
  await app.getButton(/^Change logo/).waitFor();
  await captureState(app, 'company');
  await app.pressButton('Done');
  await app.pressButton(/^Add a signature/);
  await drawSignature(app);
  await captureState(app, 'report-signature');
  await app.pressButton('Add to report');
  await app.getButton('Remove signature').scrollIntoViewIfNeeded();
  await captureState(app, 'report-options-signed');
  await app.pressButton('Share');
  await waitForShareRequest(app);
  await waitForPreview(app);
  await captureState(app, 'report-preview');
  await openFromMenu(app, /^One report per assignee/);
  await app.getText('4 reports ready to share.').waitFor({ timeout: 120_000 });
  await app.pressButton('Share with Acme Roofing');
  await app.getButton('Share again with Acme Roofing').waitFor();
  await captureState(app, 'assignee-reports');
  await app.pressButton('Back');
  await openFromMenu(app, /^Recent reports/);
  await captureState(app, 'recent-reports');
  await app.pressButton(/^Assigned to Acme Roofing,/);
  await waitForPreview(app);
  await captureState(app, 'sent-report');
  await app.pressButton('Delete report');
  await captureState(app, 'sent-report-delete');
});

test('split report with notices', async ({ app }) => {
  const context = app.loadContext();
  const project = await loadSampleData(context);
  const workspace = context.stores.workspaces.getActive();
  const [missingPhoto, ...photos] = listIssues(workspace, project.id).flatMap(
    issue => listPhotos(workspace, issue.id),
  );
  await context.photos.removePhotoFiles(workspace, missingPhoto.id);
  // Padding two report copies stands in for hundreds of photos.
  for (const photo of photos.slice(0, 2)) {
    const { getImagePath } = context.photos;
    const path = await getImagePath(workspace, photo, 'reportSmall');
    await fs.appendFile(path!, Buffer.alloc(9e6));
  }
  context.stores.settings.update({ includeCompleted: false });
  await app.launch();
  await app.openProject();
  await app.pressButton('Report');
  await waitForPreview(app);
  await captureState(app, 'report-notices');
  await app.pressButton('Share');
  await app.pressButton(/^Part 1,/);
  await waitForShareRequest(app);
  await captureState(app, 'report-parts');
});

test('reports without content', async ({ app }) => {
  const context = app.loadContext();
  addIssue(context, addProject(context).id);
  await app.launch({ deniedSources: ['library'] });
  await app.openProject();
  await app.getOption(/^Overdue/).click();
  await app.pressButton('Report');
  await captureState(app, 'report-no-issues');
  await openFromMenu(app, /^One report per assignee/);
  await captureState(app, 'assignee-reports-empty');
  await app.pressButton('Back');
  await openFromMenu(app, /^Recent reports/);
  await captureState(app, 'recent-reports-empty');
  await app.pressButton('Back');
  await app.getOption('Options').click();
  await app.pressButton(/^Company name and logo/);
  await app.pressButton(/^Choose a logo/);
  await captureState(app, 'company-permission-denied');
});
