// Import this module before the adapter under test.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/var/app/Documents',
  CachesDirectoryPath: '/var/app/Caches',
  TemporaryDirectoryPath: '/var/app/tmp/',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { appendFile: jest.fn(), readFile: jest.fn() },
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: base64 => Uint8Array.from(Buffer.from(base64, 'base64')),
}));

export const fs = jest.requireMock('@dr.pogodin/react-native-fs');
export const blobFs = jest.requireMock('react-native-blob-util').fs;

export function simulateFullDisk() {
  fs.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
}

/** Makes every call succeed, on a disk with 10 GB free. */
export function resetFileSystemMock() {
  const members = [fs, blobFs].flatMap(Object.values);
  for (const mock of members.filter(jest.isMockFunction)) {
    mock.mockReset().mockResolvedValue(undefined);
  }
  fs.exists.mockResolvedValue(true);
  fs.getFSInfo.mockResolvedValue({ freeSpace: 10e9 });
}
