import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  terminate,
  type Firestore,
  type FirestoreSettings,
} from 'firebase/firestore';
import {
  getFunctions,
  httpsCallableFromURL,
  type FunctionsError,
} from 'firebase/functions';
import { AppError } from 'src/domain/errors';

const FUNCTIONS_REGION = 'us-central1';

export interface FirebaseClientConfig {
  options: FirebaseOptions;
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
  /** Defaults to the project's deployed functions. */
  functionsUrl?: string;
  firestoreSettings?: FirestoreSettings;
}

export interface FirebaseClient {
  auth: Auth;
  /** Call it for each operation: resetFirestore replaces the instance. */
  getFirestore(): Firestore;
  /** Discards the instance, whose cache would serve the next account. */
  resetFirestore(): Promise<void>;
  getFunctionUrl(name: string): string;
  /** Rejects with the server's AppError, or one whose code is `unreachable`. */
  callFunction<Output = void>(name: string, input: object): Promise<Output>;
}

function toAppError(name: string, error: FunctionsError): AppError {
  const details = error.details as
    | Pick<AppError, 'code' | 'userMessage'>
    | undefined;
  return new AppError(
    details?.code ?? 'unreachable',
    `function=${name} failed with code=${error.code}: ${error.message}`,
    details?.userMessage ??
      'The server could not be reached. Check your connection and try again.',
  );
}

export function createFirebaseClient({
  options,
  persistence,
  appName,
  functionsUrl = `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net`,
  firestoreSettings = {},
}: FirebaseClientConfig): FirebaseClient {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const getFunctionUrl = (name: string): string => `${functionsUrl}/${name}`;
  let firestore: Firestore | undefined;

  return {
    auth,
    getFunctionUrl,
    getFirestore() {
      firestore ??= initializeFirestore(app, firestoreSettings);
      return firestore;
    },
    async resetFirestore() {
      const previousFirestore = firestore;
      firestore = undefined;
      if (previousFirestore) {
        await terminate(previousFirestore);
      }
    },
    async callFunction<Output>(name: string, input: object) {
      const callable = httpsCallableFromURL<object, Output>(
        getFunctions(app),
        getFunctionUrl(name),
      );
      try {
        return (await callable(input)).data;
      } catch (error) {
        throw toAppError(name, error as FunctionsError);
      }
    },
  };
}
