import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getIdToken,
  onIdTokenChanged,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { NEVER_SUBSCRIBED } from 'src/domain/entitlement';
import { hasErrorCode } from 'src/domain/errors';
import type { Account, AccountGateway } from 'src/types/account';
import type { EntitlementDocument } from 'src/types/billing';
import { createAuthError, rethrowAuthError } from './authErrors';
import type { FirebaseClient } from './firebaseClient';

function toAccount(user: User): Account {
  return {
    userId: user.uid,
    email: user.email ?? '',
    isEmailVerified: user.emailVerified,
  };
}

export function createAccountGateway(client: FirebaseClient): AccountGateway {
  const { auth } = client;

  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw createAuthError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  return {
    subscribeToAccount(listener) {
      let previousUserId: string | undefined;
      return onIdTokenChanged(auth, user => {
        // This also covers a session that the server ends.
        if (previousUserId && previousUserId !== user?.uid) {
          client.resetFirestore().catch(console.warn);
        }
        previousUserId = user?.uid;
        listener(user && toAccount(user));
      });
    },
    subscribeToEntitlement: (userId, listener, onError) =>
      onSnapshot(
        doc(client.getFirestore(), 'entitlements', userId),
        // Otherwise no event follows when the server confirms a cached snapshot.
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, the empty cache reports that the document is absent.
          if (!snapshot.metadata.fromCache) {
            const document = snapshot.data() as EntitlementDocument | undefined;
            listener(document ?? NEVER_SUBSCRIBED);
          }
        },
        onError,
      ),
    createAccount: ({ email, password }) =>
      createUserWithEmailAndPassword(auth, email, password)
        .then(({ user }) => toAccount(user))
        .catch(rethrowAuthError),
    signIn: ({ email, password }) =>
      signInWithEmailAndPassword(auth, email, password)
        .then(({ user }) => toAccount(user))
        .catch(rethrowAuthError),
    signOut: () => signOut(auth).catch(rethrowAuthError),
    async sendVerificationEmail() {
      await sendEmailVerification(await requireUser()).catch(rethrowAuthError);
    },
    async sendPasswordResetEmail(email) {
      try {
        await sendPasswordResetEmail(auth, email).catch(rethrowAuthError);
      } catch (error) {
        // The result does not reveal whether `email` has an account.
        if (!hasErrorCode(error, 'wrong_credentials')) {
          throw error;
        }
      }
    },
    async refreshAccount() {
      const user = await requireUser();
      await reload(user).catch(rethrowAuthError);
      await getIdToken(user, true).catch(rethrowAuthError);
      return toAccount(user);
    },
    async reauthenticate(password) {
      const user = await requireUser();
      try {
        await reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(toAccount(user).email, password),
        ).catch(rethrowAuthError);
      } catch (error) {
        throw hasErrorCode(error, 'wrong_credentials')
          ? createAuthError('wrong_password', String(error))
          : error;
      }
    },
    deleteAccount: () => client.callFunction('deleteAccount', {}),
  };
}
