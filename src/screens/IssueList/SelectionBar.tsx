import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionBar } from 'src/components/ActionBar';
import { AssigneePickerSheet } from 'src/components/AssigneePickerSheet';
import { ConfirmDialog } from 'src/components/ConfirmDialog';
import { DueDateSheet } from 'src/components/DueDateSheet';
import { Icon, type IconName } from 'src/components/Icon';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { formatCount } from 'src/domain/text';
import { showToast, tryAction } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import type { ColorName } from 'src/theme/colors';
import { SIZES, SPACING } from 'src/theme/tokens';
import type { Issue, IssueFields } from 'src/types/records';
import { areAllComplete, useToggleCompletion } from './useToggleCompletion';

const MIN_ACTION_WIDTH = 64;

interface SelectionBarProps {
  groupId: string;
  issues: readonly Issue[];
  onDone(): void;
}

export function SelectionBar({
  groupId,
  issues,
  onDone,
}: SelectionBarProps): ReactElement {
  const { actions } = useServices();
  const toggleCompletion = useToggleCompletion();
  const [overlay, setOverlay] = useState<'assignee' | 'dueDate' | 'delete'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  const issueIds = issues.map(issue => issue.id);
  const countLabel = formatCount(issues.length, 'issue');

  function applyAction(action: () => void, successText: string): void {
    if (tryAction(action)) {
      showToast({ tone: 'success', text: successText });
      onDone();
    }
  }

  function updateIssues(changes: Partial<IssueFields>): void {
    applyAction(
      () => actions.updateIssues(issueIds, changes),
      `${countLabel} updated`,
    );
  }

  function toggleIssuesCompletion(): void {
    if (toggleCompletion(issues)) {
      onDone();
    }
  }

  function renderAction(
    label: string,
    icon: IconName,
    onPress: () => void,
    color: ColorName = 'primary',
  ): ReactElement {
    const isDisabled = issues.length === 0;
    return (
      <Touchable
        disabled={isDisabled}
        isDimmed={isDisabled}
        onPress={onPress}
        style={[styles.action, { flexBasis }]}
      >
        <Icon name={icon} size={18} color={color} />
        <Typography variant="badge">{label}</Typography>
      </Touchable>
    );
  }

  return (
    <ActionBar>
      {renderAction('Assign', 'helmet-safety', () => setOverlay('assignee'))}
      {renderAction('Due date', 'calendar', () => setOverlay('dueDate'))}
      {areAllComplete(issues)
        ? renderAction('Reopen', 'rotate-left', toggleIssuesCompletion)
        : renderAction('Complete', 'circle-check', toggleIssuesCompletion)}
      {renderAction('Delete', 'trash-can', () => setOverlay('delete'), 'error')}
      {overlay === 'assignee' && (
        <AssigneePickerSheet
          groupId={groupId}
          onSelect={assigneeId => updateIssues({ assigneeId })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'dueDate' && (
        <DueDateSheet
          onSelect={dueDate => updateIssues({ dueDate })}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={`Delete ${countLabel}?`}
          message="Photos and marks are deleted too. It cannot be undone."
          confirmLabel={`Delete ${countLabel}`}
          isDestructive
          onConfirm={() =>
            applyAction(
              () => actions.deleteIssues(issueIds),
              `${countLabel} deleted`,
            )
          }
          onCancel={closeOverlay}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
