import type { ReactElement } from 'react';
import { Banner } from 'src/components/Banner';
import { formatCount } from 'src/domain/text';
import type { BackupStatus } from 'src/hooks/useBackupStatus';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { listGroups } from 'src/store/queries';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';

/** Names whatever the backup leaves out. */
export function BackupBanners({
  status: { state, info, failureMessage },
}: {
  status: BackupStatus;
}): ReactElement {
  const { adapters, stores } = useServices();
  const localWorkspace = stores.workspaces.openWorkspace(LOCAL_WORKSPACE_ID);
  const hiddenGroupCount =
    useWorkspace() === localWorkspace ? 0 : listGroups(localWorkspace).length;
  return (
    <>
      {state === 'failed' && failureMessage && (
        <Banner tone="error" message={failureMessage} />
      )}
      {state === 'paused' && (
        <Banner
          tone="warning"
          title="Premium required"
          message="Your last backup is kept. Anything that you have changed since is on this device only."
        />
      )}
      {info?.isOverBudget && adapters.system.platform === 'android' && (
        <Banner
          tone="error"
          message="There is more unsynced work than Android will back up. Go online so that it can sync."
        />
      )}
      {info && info.omittedGroupCount > 0 && (
        <Banner
          tone="info"
          message={`To save room, the backup leaves out ${formatCount(
            info.omittedGroupCount,
            'older group',
          )} that sync will bring back from your account.`}
        />
      )}
      {hiddenGroupCount > 0 && (
        <Banner
          tone="warning"
          message={`The backup leaves out ${formatCount(
            hiddenGroupCount,
            'group',
          )} that you have not moved into your account. You can do that in Settings.`}
        />
      )}
    </>
  );
}
