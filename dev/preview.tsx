// The entry point of the browser preview and of the end-to-end tests.
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { createFirebaseAdapters } from 'src/adapters/firebase/createFirebaseAdapters';
import { App } from 'src/App';
import type { Adapters } from 'src/types/adapters';
import { createBrowserViews } from './browser/browserViews';
import { ControlPanel } from './browser/ControlPanel';
import { createDeviceClient } from './browser/deviceClient';
import { suppressClicksAfterDrags } from './browser/dragClicks';
import { chooseFiles, presentSharedFiles } from './browser/fileDialogs';
import { simulateFontScale } from './browser/fontScale';
import {
  createRemoteDiskAdapters,
  type Directories,
} from './browser/remoteDiskAdapters';
import { createEmulatorClient } from './emulators/client';
import { EXAMPLE_LEGAL_LINKS } from './legalLinks';
import { createControls } from './standIns/controls';
import { createEmulatorBilling } from './standIns/fakeBilling';
import { createFakeMediaStore } from './standIns/fakeMediaStore';
import { createSimulatedDevice } from './standIns/simulatedDevice';
import { createSimulatedReminders } from './standIns/simulatedReminders';

const REMINDER_POLL_INTERVAL_MS = 250;

const query = new URLSearchParams(window.location.search);
const deviceName = query.get('device') ?? 'phone';
// A test passes its initial controls, and drives them through `window.controls`.
const testControls = query.get('controls');
const controls = createControls(JSON.parse(testControls ?? '{}'));
Object.assign(window, { controls });

const client = createDeviceClient(deviceName);
const directories = client.callProcedureSync<Directories>('getDirectories');
const diskAdapters = createRemoteDiskAdapters(client, directories);
const { files } = diskAdapters;
const device = createSimulatedDevice(diskAdapters, controls, async maxCount =>
  testControls ? [] : chooseFiles(files, maxCount),
);
const reminders = createSimulatedReminders(controls, device.clock);
const firebaseClient = createEmulatorClient({
  persistence: browserLocalPersistence,
  appName: deviceName,
});

const adapters: Adapters = {
  ...device,
  ...createFirebaseAdapters(firebaseClient),
  reminders,
  billing: createEmulatorBilling(firebaseClient, controls),
  mediaStore: createFakeMediaStore(
    files,
    `${directories.dataDirectory}/media`,
    controls,
  ),
  views: createBrowserViews(files),
  legalLinks: EXAMPLE_LEGAL_LINKS,
};

simulateFontScale(controls);
suppressClicksAfterDrags();
setInterval(reminders.deliverDueReminders, REMINDER_POLL_INTERVAL_MS);
createRoot(document.getElementById('app')!).render(<App adapters={adapters} />);

if (!testControls) {
  presentSharedFiles(files, controls);
  createRoot(document.getElementById('controls')!).render(
    <ControlPanel controls={controls} client={client} />,
  );
}
