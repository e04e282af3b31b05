import { randomUUID } from 'node:crypto';
import { addIssue } from 'dev/sampleData/builders';
import { getDefaultSettings } from 'src/domain/defaultSettings';
import { StorageFullError } from 'src/domain/errors';
import { createDraftService } from 'src/services/drafts/draftService';
import { addInspection } from 'test/support/backupDevice';
import { createTestContext, type TestContext } from 'test/support/testDevice';
import { createStores } from './createStores';
import { listIssues } from './queries';

function editStoredValue(
  { adapters }: TestContext,
  key: string,
  edit: (value: { record?: object }) => object,
) {
  const storage = adapters.openStorage('workspace-local');
  storage.set(key, JSON.stringify(edit(JSON.parse(storage.getString(key)!))));
}

function reloadWorkspace({ adapters }: TestContext) {
  return createStores(adapters).workspaces.getActive();
}

function listQuarantinedKeys(context: TestContext) {
  const { storage } = reloadWorkspace(context);
  return storage.listQuarantinedValues().map(value => value.key);
}

it('loads the other records when one is not JSON', async () => {
  const context = createTestContext();
  const { project, issue } = await addInspection(context);
  const otherIssue = addIssue(context, project.id);
  context.adapters
    .openStorage('workspace-local')
    .set(`issues:${issue.id}`, '{"record":');

  const workspace = reloadWorkspace(context);

  expect(listIssues(workspace, project.id)).toEqual([otherIssue]);
});

it.each([
  ['project', { name: null }],
  ['project', { siteAddress: {} }],
  ['assignee', { phone: 7 }],
  ['issue', { status: 'toString' }],
  ['issue', { number: '1' }],
  ['issue', { deleted: undefined }],
  ['photo', { width: 0 }],
  ['photo', { markup: [null] }],
  ['photo', { markup: [{ tool: 'pen', color: 'red', points: [null] }] }],
  ['photo', { markup: [{ tool: 'star', color: 'red', points: [{}] }] }],
] as const)('quarantines a stored %s with %j', async (kind, fields) => {
  const context = createTestContext();
  const key = `${kind}s:${(await addInspection(context))[kind].id}`;

  editStoredValue(context, key, entry => ({
    ...entry,
    record: { ...entry.record, ...fields },
  }));

  expect(listQuarantinedKeys(context)).toEqual([key]);
});

it.each([
  { photos: null },
  { photos: [{}] },
  { changedFields: { title: 5 } },
  { fallbackFields: null },
  { photoOrder: undefined },
])('quarantines a draft with %j', async fields => {
  const context = createTestContext();
  const { project } = await addInspection(context);
  const target = { projectId: project.id, issueId: randomUUID() };
  createDraftService(context).changeFields(target, { title: 'Leak' });
  const key = `drafts:${target.issueId}`;

  editStoredValue(context, key, draft => ({ ...draft, ...fields }));

  expect(listQuarantinedKeys(context)).toEqual([key]);
});

it('quarantines a value whose field differs in type from its default', () => {
  const context = createTestContext();

  context.adapters
    .openStorage('workspace-local')
    .set('metadata', '{"pausedGroupIds":{}}');

  expect(listQuarantinedKeys(context)).toEqual(['metadata']);
});

it.each([
  '[]',
  '{"appearance":"sepia"}',
  '{"reminderTime":"25:00"}',
  '{"companyName":5}',
  '{"logoUri":"../mmkv/credentials"}',
])('uses the default settings in place of %s', text => {
  const { adapters } = createTestContext();

  adapters.openStorage('settings').set('settings', text);

  expect(createStores(adapters).settings.getState()).toEqual(
    getDefaultSettings('GB'),
  );
});

it('supplies the default of a setting that is not stored', () => {
  const { adapters } = createTestContext();

  adapters.openStorage('settings').set('settings', '{"companyName":"Acme"}');

  expect(createStores(adapters).settings.getState()).toMatchObject({
    companyName: 'Acme',
    reminderTime: '09:00',
  });
});

it('leaves the settings unchanged when the disk is full', () => {
  const { stores, controls } = createTestContext();
  controls.setState({ isDiskFull: true });

  expect(() => stores.settings.update({ companyName: 'Acme' })).toThrow(
    StorageFullError,
  );
  expect(stores.settings.getState().companyName).toBeNull();
});

it('loads every record when the disk is full', async () => {
  const context = createTestContext();
  const { project, issue } = await addInspection(context);

  context.controls.setState({ isDiskFull: true });

  expect(listIssues(reloadWorkspace(context), project.id)).toEqual([issue]);
});
