import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'src/components/Icon';
import { Typography } from 'src/components/Typography';
import { useTransferCounts } from 'src/hooks/useTransferCounts';
import { useRecords } from 'src/hooks/useWorkspace';
import { listIssues, listPhotos } from 'src/store/queries';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import { SPACING } from 'src/theme/tokens';
import { getPhotoStatus, type PhotoStatus } from './photoStatus';

/** Null for a project that has no photos or does not sync. */
export function useOfflinePhotoStatus(projectId: string): PhotoStatus | null {
  const status = useTransferCounts(projectId, getPhotoStatus);
  const isApplicable = useRecords(
    workspace =>
      workspace.id !== LOCAL_WORKSPACE_ID &&
      listIssues(workspace, projectId).some(
        issue => listPhotos(workspace, issue.id).length > 0,
      ),
  );
  return isApplicable ? status : null;
}

export function OfflinePhotoStatus({
  projectId,
}: {
  projectId: string;
}): ReactNode {
  const status = useOfflinePhotoStatus(projectId);
  return (
    status && (
      <View style={styles.row}>
        <Icon name={status.icon} size={13} color={status.color} />
        <Typography
          variant="secondary"
          color={status.color === 'error' ? 'error' : 'mutedForeground'}
        >
          {status.label}
        </Typography>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
