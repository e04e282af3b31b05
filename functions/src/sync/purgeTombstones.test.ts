import { TOMBSTONE_RETENTION_MS } from 'src/domain/limits';
import {
  createChangeRecord,
  createServerScenario,
} from 'test/sync/serverScenario';

async function createDeletedProject() {
  const scenario = await createServerScenario();
  const issue = scenario.buildIssue();
  const photo = scenario.buildPhoto({ issueId: issue.id });
  await scenario.applyRecords([
    createChangeRecord('issues', issue),
    createChangeRecord('photos', photo),
    createChangeRecord('projects', { ...scenario.project, deleted: true }),
  ]);
  const deletedAt = scenario.readState().updatedAt;
  return {
    ...scenario,
    photo,
    deletedAt,
    expiredAt: deletedAt + TOMBSTONE_RETENTION_MS + 1,
    countRecords: () =>
      (['projects', 'issues', 'photos'] as const).flatMap(scenario.listRecords)
        .length,
  };
}

it('keeps a tombstone and its descendants for 30 days', async () => {
  const { server, expiredAt, countRecords } = await createDeletedProject();

  await server.purgeTombstones(expiredAt - 1);

  expect(countRecords()).toBe(3);
});

it('removes an older tombstone with its descendants and media', async () => {
  const { server, expiredAt, photo, countRecords } =
    await createDeletedProject();

  await server.purgeTombstones(expiredAt);

  expect(countRecords()).toBe(0);
  expect(server.deletedMediaIds).toEqual([photo.id]);
});

it('keeps an old record that is not deleted', async () => {
  const { server, expiredAt, listRecords } = await createDeletedProject();

  await server.purgeTombstones(expiredAt);

  expect(listRecords('assignees')).toHaveLength(1);
});

it('publishes the updatedAt of the purged tombstone as the cutoff', async () => {
  const { server, expiredAt, deletedAt, readState } =
    await createDeletedProject();

  await server.purgeTombstones(expiredAt);

  expect(readState().purgeCutoffAt).toBe(deletedAt);
});

it('completes an interrupted purge on the next run', async () => {
  const { server, expiredAt, photo, countRecords } =
    await createDeletedProject();
  jest
    .spyOn(server.storage, 'deletePhotoMedia')
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(server.purgeTombstones(expiredAt)).rejects.toThrow();

  await server.purgeTombstones(expiredAt);

  expect(countRecords()).toBe(0);
  expect(server.deletedMediaIds).toEqual([photo.id]);
});

it('does not reuse the number of a purged issue', async () => {
  const { server, applyRecords, buildIssue, listRecords } =
    await createServerScenario();
  await applyRecords([
    createChangeRecord('issues', buildIssue({ deleted: true })),
  ]);
  await server.purgeTombstones(Infinity);

  await applyRecords([createChangeRecord('issues', buildIssue({ number: 1 }))]);

  expect(listRecords('issues')).toMatchObject([{ number: 2 }]);
});

it('refuses a purged record from a device that missed its acknowledgement', async () => {
  const { server, expiredAt, project, applyRecords } =
    await createDeletedProject();
  await server.purgeTombstones(expiredAt);

  const results = await applyRecords([createChangeRecord('projects', project)]);

  expect(results).toEqual(['purged']);
});
