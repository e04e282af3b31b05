import { compact, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { formatCount } from 'src/domain/text';
import { useRequest } from 'src/hooks/useRequest';
import { useServices } from 'src/hooks/useServices';
import { useRecords } from 'src/hooks/useWorkspace';
import { listRecordTree } from 'src/services/purgeRecord';
import { getGroup, listProjects } from 'src/store/queries';
import type { Workspace } from 'src/store/workspace';

interface LeaveGroupDialogProps {
  groupId: string;
  onClose(): void;
}

function countUnsentRecords({ records }: Workspace, groupId: string): number {
  const { tables } = records;
  return listRecordTree(tables, { collection: 'groups', id: groupId }).filter(
    ({ collection, id }) =>
      tables[collection].getEntry(id)?.syncState !== 'synced',
  ).length;
}

function describeLeaving(changeCount: number, uploadCount: number): string {
  const consequence =
    'The group, its photos and your reports will be deleted from your devices. You will need a new invitation to rejoin.';
  const unsentWork = compact([
    changeCount > 0 && formatCount(changeCount, 'unsent change'),
    uploadCount > 0 && formatCount(uploadCount, 'unsent photo'),
  ]).join(' and ');
  return unsentWork
    ? `You will lose ${unsentWork}.\n\n${consequence}`
    : consequence;
}

export function LeaveGroupDialog({
  groupId,
  onClose,
}: LeaveGroupDialogProps): ReactElement {
  const { media, sharing } = useServices();
  const { isPending, trackRequest } = useRequest();
  const { groupName, changeCount, uploadCount } = useRecords(workspace => ({
    groupName: getGroup(workspace, groupId)?.name,
    changeCount: countUnsentRecords(workspace, groupId),
    uploadCount: sumBy(listProjects(workspace, groupId), ({ id }) =>
      media.countPendingUploads(id),
    ),
  }));

  async function leaveGroup(): Promise<void> {
    const request = sharing.leaveGroup(groupId);
    if (await trackRequest(request, `You left ${groupName}`)) {
      onClose();
    }
  }

  return (
    <ConfirmDialog
      title={`Leave ${groupName}?`}
      message={describeLeaving(changeCount, uploadCount)}
      confirmLabel="Leave group"
      isDestructive
      isLoading={isPending}
      onConfirm={leaveGroup}
      onCancel={onClose}
    />
  );
}
