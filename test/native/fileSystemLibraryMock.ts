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
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

export const fs = jest.requireMock('@dr.pogodin/react-native-fs');

export function simulateFullDisk() {
  fs.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
}

/** Makes every call succeed, on a disk with 10 GB free. */
export function resetFileSystemMock() {
  for (const mock of Object.values(fs).filter(jest.isMockFunction)) {
    mock.mockReset().mockResolvedValue(undefined);
  }
  fs.exists.mockResolvedValue(true);
  fs.getFSInfo.mockResolvedValue({ freeSpace: 10e9 });
}
