import type { DeviceAdapters } from 'src/types/device';
import packageJson from '../../package.json';
import { subscribeToControl, type Controls } from './controls';
import { addSimulatedFaults, type DiskAdapters } from './simulatedFaults';
import { createSimulatedPicker, type ChooseFiles } from './simulatedPicker';

/** Completes `diskAdapters` with stand-ins that the controls drive. */
export function createSimulatedDevice(
  diskAdapters: DiskAdapters,
  controls: Controls,
  chooseFiles: ChooseFiles = async () => [],
): DeviceAdapters {
  const { getState, setState } = controls;

  async function openUrl(url: string): Promise<void> {
    setState({ openedUrls: [...getState().openedUrls, url] });
  }

  return {
    ...addSimulatedFaults(diskAdapters, controls),
    imagePicker: createSimulatedPicker(
      diskAdapters.files,
      controls,
      chooseFiles,
    ),
    clock: { now: () => Date.now() + getState().clockOffsetMs },
    shareSheet: {
      async shareFiles(request) {
        setState({ shareRequests: [...getState().shareRequests, request] });
        return 'shared';
      },
    },
    printer: {
      printPdf: async path =>
        setState({ printedPaths: [...getState().printedPaths, path] }),
    },
    network: {
      isConnected: () => getState().isOnline,
      subscribe: listener => subscribeToControl(controls, 'isOnline', listener),
    },
    lifecycle: {
      isForeground: () => getState().isForeground,
      subscribe: listener =>
        subscribeToControl(controls, 'isForeground', listener),
    },
    system: {
      platform: getState().platform,
      appVersion: packageJson.version,
      getRegion: () => getState().region,
      openAppSettings: () => openUrl('app-settings:'),
      openUrl,
      hideSplash: async () => {},
      setAppearance: () => {},
    },
  };
}
