import { useState, type ReactElement } from 'react';
import { AssigneeFormSheet } from 'src/components/AssigneeFormSheet';
import { Badge } from 'src/components/Badge';
import { Card } from 'src/components/Card';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { Initials } from 'src/components/Initials';
import { ListRow } from 'src/components/ListRow';
import { MenuSheet } from 'src/components/MenuSheet';
import { getEmailUrl, getPhoneUrl } from 'src/domain/contactLinks';
import { formatCount, joinDetails } from 'src/domain/text';
import { showToast, tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { Assignee, Issue } from 'src/types/records';

interface AssigneeCardProps {
  assignee: Assignee;
  assignedIssues: readonly Issue[];
  canEdit: boolean;
}

function describeDeletion(issueCount: number): string {
  return issueCount === 0
    ? 'No issues are assigned to them.'
    : `They are assigned to ${formatCount(
        issueCount,
        'issue',
      )}, which will become “Not assigned”.`;
}

export function AssigneeCard({
  assignee,
  assignedIssues,
  canEdit,
}: AssigneeCardProps): ReactElement {
  const { id, groupId, name, trade, company, phone, email } = assignee;
  const { actions, adapters } = useServices();
  const [overlay, setOverlay] = useState<'menu' | 'edit' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const openCount = assignedIssues.filter(
    issue => issue.status !== 'complete',
  ).length;
  const hasMenu = canEdit || phone !== null || email !== null;

  function openLink(url: string): void {
    adapters.system.openUrl(url).catch(() =>
      showToast({
        tone: 'error',
        text: 'No app on this device can do that.',
      }),
    );
  }

  return (
    <Card isPadded={false} isStretched>
      <ListRow
        leading={<Initials name={name} />}
        title={name}
        subtitle={[joinDetails([trade, company]), email, phone]
          .filter(Boolean)
          .join('\n')}
        trailing={
          openCount > 0 && <Badge label={`${openCount} open`} tone="info" />
        }
        hasChevron={hasMenu}
        onPress={hasMenu ? () => setOverlay('menu') : undefined}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={name}
          onClose={closeOverlay}
          items={[
            phone !== null && {
              icon: 'phone',
              title: 'Call',
              subtitle: phone,
              onPress: () => openLink(getPhoneUrl(phone)),
            },
            email !== null && {
              icon: 'envelope',
              title: 'Send an e-mail',
              subtitle: email,
              onPress: () => openLink(getEmailUrl(email)),
            },
            canEdit && {
              icon: 'pen',
              title: 'Edit assignee',
              onPress: () => setOverlay('edit'),
            },
            canEdit && {
              icon: 'trash-can',
              title: 'Delete assignee',
              isDestructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'edit' && (
        <AssigneeFormSheet
          groupId={groupId}
          assignee={assignee}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message={describeDeletion(assignedIssues.length)}
          confirmLabel={
            assignedIssues.length > 0
              ? 'Unassign and delete'
              : 'Delete assignee'
          }
          isDestructive
          onConfirm={() => tryAction(() => actions.deleteAssignee(id))}
          onCancel={closeOverlay}
        />
      )}
    </Card>
  );
}
