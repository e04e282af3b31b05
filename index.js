// First, because it installs the crypto.getRandomValues that uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { FIREBASE_OPTIONS, LEGAL_LINKS } from 'src/adapters/buildConfig';
import { createFirebaseAdapters } from 'src/adapters/firebase/createFirebaseAdapters';
import { createFirebaseClient } from 'src/adapters/firebase/firebaseClient';
import { createMediaStore } from 'src/adapters/firebase/mediaStore';
import { createStoreBilling } from 'src/adapters/firebase/storeBilling';
import { createAuthPersistence } from 'src/adapters/native/authPersistence';
import { createNativeAdapters } from 'src/adapters/native/createNativeAdapters';
import { NativeBilling } from 'src/adapters/native/specs/NativeBilling';
import { App } from 'src/App';
import { name as appName } from './app.json';

const nativeAdapters = createNativeAdapters();
const firebaseClient = createFirebaseClient({
  options: FIREBASE_OPTIONS,
  persistence: createAuthPersistence(),
});

/** @type {import('src/types/adapters').Adapters} */
const adapters = {
  ...nativeAdapters,
  ...createFirebaseAdapters(firebaseClient),
  mediaStore: createMediaStore(firebaseClient),
  billing: createStoreBilling(
    NativeBilling,
    firebaseClient,
    nativeAdapters.system.platform,
  ),
  legalLinks: LEGAL_LINKS,
};

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
