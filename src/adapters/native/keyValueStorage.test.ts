import { createMMKV } from 'react-native-mmkv';
import { StorageFullError } from 'src/domain/errors';
import { openStorage } from './keyValueStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

function openMockStorage(mmkv) {
  jest.mocked(createMMKV).mockReturnValue(mmkv);
  return openStorage('workspace-local');
}

function openFailingStorage(message: string) {
  return openMockStorage({
    set: () => {
      throw new Error(message);
    },
  });
}

it('opens the default directory with recovery from corruption', () => {
  openMockStorage({});

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'workspace-local',
    recoveryStrategy: 'recover-on-error',
  });
});

it('reports a refused write as a full disk', () => {
  const storage = openFailingStorage(
    'MMKV.set(...): Failed to set value for key "a"!',
  );

  expect(() => storage.set('a', '1')).toThrow(StorageFullError);
});

it('rethrows any other write error', () => {
  const storage = openFailingStorage('Cannot set a value for an empty key!');

  expect(() => storage.set('', '1')).toThrow('empty key');
});

it('reports a refused removal as a full disk', () => {
  const storage = openMockStorage({
    remove: () => false,
    contains: () => true,
  });

  expect(() => storage.remove('a')).toThrow(StorageFullError);
});

it('accepts the removal of an absent key', () => {
  const storage = openMockStorage({
    remove: () => false,
    contains: () => false,
  });

  expect(() => storage.remove('a')).not.toThrow();
});
