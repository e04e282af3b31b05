import { StorageFullError } from 'src/domain/errors';
import { createTestDevice } from 'test/support/testDevice';
import { openJsonStorage } from './jsonStorage';

const isDefined = (value: unknown) => value !== undefined;

function createStorage(values: Record<string, string> = {}) {
  const { adapters, controls } = createTestDevice();
  const rawStorage = adapters.openStorage('test');
  Object.entries(values).forEach(([key, text]) => rawStorage.set(key, text));
  return { rawStorage, controls };
}

describe('format version', () => {
  it('is stored with the first value', () => {
    const { rawStorage } = createStorage();

    openJsonStorage(rawStorage).writeValue('key', 1);

    expect(rawStorage.getString('formatVersion')).toBe('1');
  });

  it('refuses a newer format without modifying it', () => {
    const { rawStorage } = createStorage({ formatVersion: '2', key: '<new>' });

    expect(() => openJsonStorage(rawStorage)).toThrow(
      expect.objectContaining({ code: 'newer_format' }),
    );
    expect(rawStorage.getAllKeys()).toEqual(['formatVersion', 'key']);
  });

  it('needs no write to open a storage', () => {
    const { rawStorage } = createStorage();

    openJsonStorage(rawStorage);

    expect(rawStorage.getAllKeys()).toEqual([]);
  });
});

describe('quarantine', () => {
  it('takes a value that is not JSON', () => {
    const storage = openJsonStorage(createStorage({ 'a:1': '{"x' }).rawStorage);

    const value = storage.readValue('a:1', isDefined);

    expect(value).toBeUndefined();
    expect(storage.listQuarantinedValues()).toMatchObject([
      { key: 'a:1', text: '{"x' },
    ]);
  });

  it('keeps each damaged value that one key has held', () => {
    const { rawStorage } = createStorage({ key: '{first' });
    const storage = openJsonStorage(rawStorage);
    storage.readValue('key', isDefined);
    rawStorage.set('key', '{second');

    storage.readValue('key', isDefined);

    expect(storage.listQuarantinedValues()).toMatchObject([
      { text: '{first' },
      { text: '{second' },
    ]);
  });

  it('lists a value once when a crash interrupted its move', () => {
    const { rawStorage } = createStorage({ key: '{damaged' });
    openJsonStorage(rawStorage).readValue('key', isDefined);
    rawStorage.set('key', '{damaged');
    const storage = openJsonStorage(rawStorage);

    storage.readValue('key', isDefined);

    expect(storage.listQuarantinedValues()).toHaveLength(1);
  });
});

describe('quarantine on a full disk', () => {
  function readOnFullDisk() {
    const { rawStorage, controls } = createStorage({ key: '{damaged' });
    controls.setState({ isDiskFull: true });
    const storage = openJsonStorage(rawStorage);
    storage.readValue('key', isDefined);
    return { storage, controls };
  }

  it('reports the value', () => {
    const { storage } = readOnFullDisk();

    expect(storage.listQuarantinedValues()).toMatchObject([{ key: 'key' }]);
  });

  it('refuses to remove the value', () => {
    const { storage } = readOnFullDisk();

    expect(() => storage.removeValue('key')).toThrow(StorageFullError);
  });

  it('keeps the value when its key is written after space is freed', () => {
    const { storage, controls } = readOnFullDisk();
    controls.setState({ isDiskFull: false });

    storage.writeValue('key', 'new');

    expect(storage.listQuarantinedValues()).toMatchObject([
      { text: '{damaged' },
    ]);
  });
});
