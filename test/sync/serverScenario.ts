import { randomUUID } from 'node:crypto';
import { createEntry } from 'src/domain/editing';
import type { Issue, Photo } from 'src/types/records';
import type {
  ChangeRecord,
  ChildCollectionName,
  SyncStateDocument,
} from 'src/types/sync';
import { createFakeSyncServer } from 'test/fakes/fakeSyncServer';
import { createIssue, createPhoto } from 'test/support/factories';
import { applyChange } from '../../functions/src/sync/applyChange';

export const SERVER_TIME = Date.UTC(2027, 0, 8);

/** `record` may be invalid. */
export function createChangeRecord(
  collection: ChildCollectionName,
  record: object,
  editedAt = SERVER_TIME - 1000,
): ChangeRecord {
  return { collection, ...createEntry(collection, record as Issue, editedAt) };
}

/** A server that holds one project and one assignee, with no device. */
export async function createServerScenario() {
  const server = createFakeSyncServer();
  const groupId = randomUUID();
  const baseFields = { groupId, createdAt: 0, updatedAt: 0, deleted: false };
  const project = {
    ...baseFields,
    id: randomUUID(),
    name: 'Level 2',
    siteAddress: null,
    reference: null,
  };
  const assignee = {
    ...baseFields,
    id: randomUUID(),
    name: 'Acme Roofing',
    company: null,
    trade: null,
    phone: null,
    email: null,
  };

  function applyPayload(payload: string, now = SERVER_TIME) {
    return server.storage.runTransaction(groupId, transaction =>
      applyChange(
        transaction,
        groupId,
        { ownerId: 'author', status: 'pending', payload },
        now,
      ),
    );
  }

  async function applyRecords(records: unknown[], now?: number) {
    const outcome = await applyPayload(JSON.stringify(records), now);
    return outcome.status === 'processed' ? outcome.results : outcome.status;
  }

  await applyRecords([
    createChangeRecord('projects', project),
    createChangeRecord('assignees', assignee),
  ]);

  return {
    server,
    project,
    assignee,
    applyPayload,
    applyRecords,
    buildIssue: (fields: Partial<Issue> = {}) =>
      createIssue({ groupId, projectId: project.id, ...fields }),
    buildPhoto: (fields: Partial<Photo>) => createPhoto({ groupId, ...fields }),
    listRecords: <C extends ChildCollectionName>(collection: C) =>
      server.listRecords(groupId, collection),
    readState: () =>
      server.readDocument<SyncStateDocument>(`groups/${groupId}/sync/state`)!,
  };
}

export type ServerScenario = Awaited<ReturnType<typeof createServerScenario>>;
