import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Icon } from 'src/components/Icon';
import { StatusBadge } from 'src/components/StatusBadge';
import { Thumbnail } from 'src/components/Thumbnail';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { FILTER_LABELS, STATUS_LABELS } from 'src/domain/labels';
import { joinDetails } from 'src/domain/text';
import { useToday } from 'src/hooks/useAppState';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import { useTransferCounts } from 'src/hooks/useTransferCounts';
import { useCanEditGroup, useRecords } from 'src/hooks/useWorkspace';
import { getAssignee, listPhotos } from 'src/store/queries';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import type { Issue } from 'src/types/records';
import { getDueBadge } from './dueBadge';
import { SwipeAction } from './SwipeAction';
import { useToggleCompletion } from './useToggleCompletion';

const UPLOAD_FAILURE_LABEL = 'Upload failed';

interface IssueRowProps {
  issue: Issue;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  /** True for the issue that the pane beside the list shows. */
  isOpen?: boolean;
  onPress(issueId: string): void;
  onLongPress?(issueId: string): void;
}

function IssueRowContent({
  issue,
  isChecked,
  isOpen,
  onPress,
  onLongPress,
}: IssueRowProps): ReactElement {
  const styles = useStyles();
  const thumbnailSize = useIsNarrowLayout() ? 60 : 80;
  const toggleCompletion = useToggleCompletion();
  const canEdit = useCanEditGroup(issue.groupId);
  const { photo, assigneeName } = useRecords(workspace => ({
    photo: listPhotos(workspace, issue.id).at(0),
    assigneeName: getAssignee(workspace, issue.assigneeId)?.name,
  }));
  const hasUploadFailure = useTransferCounts(
    issue.id,
    counts => counts.failedUpload > 0,
  );
  const dueBadge = getDueBadge(issue, useToday());
  const details = joinDetails([
    issue.location,
    assigneeName ?? FILTER_LABELS.unassigned,
  ]);
  const isComplete = issue.status === 'complete';
  const isHighPriority = issue.priority === 'high' && !isComplete;
  const isSelecting = isChecked !== undefined;
  const canSwipe = canEdit && !isSelecting;
  const swipeLabel = isComplete ? 'Reopen' : 'Complete';
  const labelParts = [
    `#${issue.number} ${issue.title}`,
    details,
    STATUS_LABELS[issue.status],
    dueBadge?.label,
    isHighPriority && 'high priority',
    hasUploadFailure && UPLOAD_FAILURE_LABEL,
  ];

  return (
    <SwipeAction
      label={swipeLabel}
      icon={isComplete ? 'rotate-left' : 'check'}
      isEnabled={canSwipe}
      onSwipe={() => toggleCompletion([issue])}
    >
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        aria-label={compact(labelParts).join(', ')}
        accessibilityActions={
          canSwipe ? [{ name: swipeLabel, label: swipeLabel }] : []
        }
        onAccessibilityAction={() => toggleCompletion([issue])}
        onPress={() => onPress(issue.id)}
        onLongPress={onLongPress && (() => onLongPress(issue.id))}
        style={[styles.row, (isChecked || isOpen) && styles.highlighted]}
      >
        <Thumbnail photo={photo} size={thumbnailSize} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Typography variant="strong" numberOfLines={2}>
              <Typography color="mutedForeground">#{issue.number} </Typography>
              {issue.title}
            </Typography>
            {isHighPriority && <Icon name="flag" size={12} color="error" />}
          </View>
          <Typography
            variant="secondary"
            color="mutedForeground"
            numberOfLines={2}
          >
            {details}
          </Typography>
          <View style={styles.badges}>
            <StatusBadge status={issue.status} />
            {dueBadge && <Badge {...dueBadge} />}
            {hasUploadFailure && (
              <Badge
                label={UPLOAD_FAILURE_LABEL}
                icon="cloud-arrow-up"
                tone="error"
              />
            )}
          </View>
        </View>
        {isSelecting && (
          <View style={[styles.checkbox, isChecked && styles.checked]}>
            {isChecked && <Icon name="check" size={13} color="onPrimary" />}
          </View>
        )}
      </Touchable>
    </SwipeAction>
  );
}

export const IssueRow = memo(IssueRowContent);

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 10,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  highlighted: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: SPACING.xs,
  },
  checkbox: {
    position: 'absolute',
    top: 14,
    left: 14,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.inputOutline,
    borderRadius: RADII.round,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.card },
}));
