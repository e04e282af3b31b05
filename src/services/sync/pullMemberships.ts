import { difference, isEqual } from 'es-toolkit';
import { getGroup } from 'src/store/queries';
import type { Membership } from 'src/types/sharing';
import { removeGroup } from './groupDocuments';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './syncContext';
import { announceRemoval } from './syncNotices';

/**
 * Mirrors the account's memberships, and removes the groups to which the server
 * confirms that access has ended. Needs no premium.
 */
export async function pullMemberships(
  context: SyncContext,
): Promise<Membership[]> {
  const { workspace } = context;
  const memberships = await sendRequest(context, gateway =>
    gateway.fetchMemberships(workspace.id),
  );
  const storedMemberships = workspace.memberships.getState();
  difference(
    Object.keys(storedMemberships),
    memberships.map(membership => membership.id),
  ).forEach(id => workspace.memberships.removeItem(id));
  memberships
    .filter(
      membership => !isEqual(membership, storedMemberships[membership.id]),
    )
    .forEach(membership => workspace.memberships.setItem(membership));

  for (const { groupId, status, revokedBy } of memberships) {
    const group = getGroup(workspace, groupId);
    // A group whose membership is pending was revoked, then offered again.
    if (group && status !== 'accepted') {
      if (revokedBy !== workspace.id) {
        announceRemoval(context, group.name);
      }
      await removeGroup(context, groupId);
    }
  }
  return memberships;
}
