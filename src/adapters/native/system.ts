import { Appearance, Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCountry } from 'react-native-localize';
import type { System } from 'src/types/device';

const APP_VERSION = '1.0.0';

export function createSystem(): System {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: APP_VERSION,
    getRegion: () => getCountry(),
    openAppSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
    hideSplash: () => BootSplash.hide({ fade: true }),
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
  };
}
