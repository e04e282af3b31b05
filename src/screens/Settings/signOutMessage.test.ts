import { getSignOutMessage } from './signOutMessage';

const SYNCED = {
  hiddenGroupCount: 2,
  unsentChangeCount: 0,
  unsentPhotoCount: 0,
};

it.each([
  [{}, /^2 groups will be hidden.*sign in again\.$/],
  [{ hiddenGroupCount: 0 }, /^Nothing on this device will be hidden/],
  [{ unsentChangeCount: 1 }, /Not synced yet: 1 change\./],
  [{ unsentPhotoCount: 4 }, /Not synced yet: 4 photos\./],
  [{ unsentChangeCount: 3, unsentPhotoCount: 1 }, /3 changes and 1 photo\./],
])('describes %j as %s', (overrides, expectedPattern) => {
  expect(getSignOutMessage({ ...SYNCED, ...overrides })).toMatch(
    expectedPattern,
  );
});
