import { noop } from 'es-toolkit';
import { collection, onSnapshot, query, where } from 'firebase/firestore';
import type { Membership, SharingGateway } from 'src/types/sharing';
import type { FirebaseClient } from './firebaseClient';

export function createSharingGateway(client: FirebaseClient): SharingGateway {
  const { callFunction } = client;
  return {
    subscribeToMemberships: (group, { onChange, onError }) =>
      onSnapshot(
        query(
          collection(client.getFirestore(), 'memberships'),
          where('groupOwnerId', '==', group.ownerId),
          where('groupId', '==', group.id),
        ),
        { includeMetadataChanges: true },
        ({ docs, metadata }) => {
          // Without a connection, the cache reports a group with no members.
          if (metadata.fromCache) {
            onError();
          } else {
            onChange(docs.map(document => document.data() as Membership));
          }
        },
        onError,
      ),
    inviteMember: (groupId, fields) =>
      callFunction('inviteMember', { groupId, ...fields }),
    changeMemberRole: ({ groupId, userId }, role) =>
      callFunction('changeMemberRole', { groupId, userId, role }),
    removeMember: ({ groupId, userId }) =>
      callFunction('removeMember', { groupId, userId }),
    async acceptInvitation(groupId) {
      // A cached ID token can predate the verification of the e-mail address.
      // When the refresh fails, the call below reports the cause.
      await client.auth.currentUser?.getIdToken(true).catch(noop);
      return callFunction('acceptInvitation', { groupId });
    },
    declineInvitation: groupId =>
      callFunction('declineInvitation', { groupId }),
    leaveGroup: groupId => callFunction('leaveGroup', { groupId }),
  };
}
