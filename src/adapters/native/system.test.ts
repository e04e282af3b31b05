import { readFileSync } from 'node:fs';
import { Appearance } from 'react-native';
import { describeEachPlatform } from 'test/native/platform';
import { createSystem } from './system';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({}));

describeEachPlatform('system', platform => {
  it('names the platform', () => {
    expect(createSystem().platform).toBe(platform);
  });
});

it('has the version in package.json', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

  expect(createSystem().appVersion).toBe(version);
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)(
  'applies appearance=%s as colorScheme=%s',
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createSystem().setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
