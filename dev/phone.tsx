// The entry point of debug builds: the real device adapters, the emulators, and
// stand-ins for the app stores and the media function.
import 'react-native-get-random-values';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { createFirebaseAdapters } from 'src/adapters/firebase/createFirebaseAdapters';
import { createAuthPersistence } from 'src/adapters/native/authPersistence';
import { createNativeAdapters } from 'src/adapters/native/createNativeAdapters';
import { App } from 'src/App';
import type { Adapters } from 'src/types/adapters';
import { name as appName } from '../app.json';
import { createEmulatorClient } from './emulators/client';
import { EXAMPLE_LEGAL_LINKS } from './legalLinks';
import { createControls } from './standIns/controls';
import { createEmulatorBilling } from './standIns/fakeBilling';
import { createFakeMediaStore } from './standIns/fakeMediaStore';

const controls = createControls();
const nativeAdapters = createNativeAdapters();
const { files } = nativeAdapters;
const firebaseClient = createEmulatorClient({
  persistence: createAuthPersistence(),
});

const adapters: Adapters = {
  ...nativeAdapters,
  ...createFirebaseAdapters(firebaseClient),
  billing: createEmulatorBilling(firebaseClient, controls),
  mediaStore: createFakeMediaStore(
    files,
    `${files.cacheDirectory}/fake-media`,
    controls,
  ),
  legalLinks: EXAMPLE_LEGAL_LINKS,
};

function Root(): ReactElement {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
