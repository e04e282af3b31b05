import { useEffect, useState } from 'react';
import { compareText } from 'src/domain/text';
import { useIsOnline } from 'src/hooks/useIsOnline';
import { useServices } from 'src/hooks/useServices';
import type { Group } from 'src/types/records';
import type { Membership } from 'src/types/sharing';

interface MembershipList {
  /** Sorted by `inviteEmail`, excluding revoked ones. Undefined until loaded. */
  memberships: Membership[] | undefined;
  hasFailed: boolean;
  reload(): void;
}

/** Subscribes while online, and keeps the last list while offline. */
export function useMemberships({ id, ownerId }: Group): MembershipList {
  const { sharing } = useServices();
  const isOnline = useIsOnline();
  const [memberships, setMemberships] = useState<Membership[]>();
  const [hasFailed, setHasFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    setHasFailed(false);
    return sharing.subscribeToMemberships(
      { id, ownerId },
      {
        onChange(latestMemberships) {
          setMemberships(latestMemberships);
          setHasFailed(false);
        },
        onError: () => setHasFailed(true),
      },
    );
  }, [sharing, id, ownerId, isOnline, reloadCount]);

  return {
    memberships: memberships
      ?.filter(({ status }) => status !== 'revoked')
      .sort((first, second) =>
        compareText(first.inviteEmail, second.inviteEmail),
      ),
    hasFailed,
    reload: () => setReloadCount(reloadCount + 1),
  };
}
