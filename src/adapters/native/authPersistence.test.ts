import { getReactNativePersistence } from 'firebase/auth';
import { createAuthPersistence } from './authPersistence';
import { openStorage } from './keyValueStorage';

jest.mock('firebase/auth', () => ({ getReactNativePersistence: jest.fn() }));
jest.mock('./keyValueStorage', () => ({
  openStorage: jest.fn(() => ({ getString: () => undefined })),
}));

it('uses the storage id that the backup rules exclude', () => {
  createAuthPersistence();

  expect(openStorage).toHaveBeenCalledWith('credentials');
});

it('returns null for an absent key', async () => {
  createAuthPersistence();

  const [storage] = jest.mocked(getReactNativePersistence).mock.lastCall;
  expect(await storage.getItem('user')).toBeNull();
});
