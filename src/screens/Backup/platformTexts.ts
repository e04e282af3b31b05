import type { PlatformName } from 'src/types/device';

interface PlatformTexts {
  serviceName: string;
  /** How to check that the system's backup is turned on. */
  steps: string[];
  photoBenefit: string;
}

export const PLATFORM_TEXTS: Record<PlatformName, PlatformTexts> = {
  ios: {
    serviceName: 'iCloud Backup',
    steps: [
      'In your device’s Settings, tap your name at the top.',
      'Tap iCloud, then iCloud Backup, and turn it on.',
      'Tap this device and check that Snagging Audit is on.',
    ],
    photoBenefit: 'Every photo at full size, with its marks',
  },
  android: {
    serviceName: 'Google backup',
    steps: [
      'In your device’s Settings, tap Google, then All services.',
      'Tap Backup.',
      'Turn on backup for apps and other device data.',
    ],
    photoBenefit: 'Reduced copies of your latest photos, with their marks',
  },
};
