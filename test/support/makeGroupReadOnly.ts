import type { ServiceContext } from 'src/services/serviceContext';

/** Gives the group to another user, which makes this user a viewer. */
export function makeGroupReadOnly({ stores }: ServiceContext, groupId: string) {
  const { records } = stores.workspaces.getActive();
  const entry = records.tables.groups.getEntry(groupId)!;
  records.writeEntry('groups', {
    ...entry,
    record: { ...entry.record, ownerId: 'other-user' },
  });
}
