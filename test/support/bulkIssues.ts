import { range } from 'es-toolkit';
import { CENTER_CIRCLE } from 'dev/sampleData/builders';
import { createEntry } from 'src/domain/editing';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Mark } from 'src/types/markup';
import type { Project } from 'src/types/records';
import { addStoredPhoto } from './backupDevice';
import { createIssue } from './factories';

const PEN_STROKE: Mark = {
  tool: 'pen',
  color: 'yellow',
  points: range(30).map(index => ({ x: index / 32, y: (index % 7) / 16 })),
};

interface BulkOptions {
  issueCount: number;
  /** The first `photoCount` issues get one marked photo each. */
  photoCount: number;
  description?: string;
  jpeg?: Buffer;
}

/** Stores issues without validating them. Returns the photo ids, oldest first. */
export function addBulkIssues(
  context: ServiceContext,
  { id: projectId, groupId }: Project,
  {
    issueCount,
    photoCount,
    description = 'Hairline crack runs from the lintel to the ceiling. Rake out, fill, sand and redecorate the wall.',
    jpeg = Buffer.from('JPEG'),
  }: BulkOptions,
) {
  const { records } = context.stores.workspaces.getActive();
  const now = context.adapters.clock.now();
  const issues = range(issueCount).map(index =>
    createIssue({
      groupId,
      projectId,
      description,
      number: index + 1,
      createdAt: now,
      updatedAt: now,
    }),
  );
  issues.forEach(issue =>
    records.writeEntry('issues', createEntry('issues', issue, now)),
  );
  return issues.slice(0, photoCount).map(
    (issue, index) =>
      addStoredPhoto(context, issue.id, jpeg, {
        createdAt: now + index,
        markup: [...CENTER_CIRCLE, PEN_STROKE],
      }).id,
  );
}
