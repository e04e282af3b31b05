import { Platform } from 'react-native';
import type { PlatformName } from 'src/types/device';

const PLATFORMS: PlatformName[] = ['ios', 'android'];

export function setPlatform(platform: PlatformName) {
  jest.replaceProperty(Platform, 'OS', platform);
}

/** Runs `defineTests` once per platform, with `Platform.OS` set to it. */
export function describeEachPlatform(
  name: string,
  defineTests: (platform: PlatformName) => void,
) {
  describe.each(PLATFORMS)(`${name} on %s`, platform => {
    beforeEach(() => setPlatform(platform));
    defineTests(platform);
  });
}
