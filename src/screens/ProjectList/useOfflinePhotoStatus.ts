import { useTransferCounts } from 'src/hooks/useTransferCounts';
import { useRecords } from 'src/hooks/useWorkspace';
import { listIssues, listPhotos } from 'src/store/queries';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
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
