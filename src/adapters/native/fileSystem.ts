import * as fs from '@dr.pogodin/react-native-fs';
import { range } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileEncoding, FileInfo, FileSystem } from 'src/types/device';
import { encodeFileUri } from './fileUri';
import { rethrowWriteError } from './storageErrors';

// Android holds several copies of each write on its small Java heap.
const WRITE_CHUNK_BYTE_COUNT = 2e6;

async function listDirectory(directory: string): Promise<FileInfo[]> {
  if (!(await fs.exists(directory))) {
    return [];
  }
  const entries = await fs.readDir(directory);
  return entries.map(entry => ({
    name: entry.name,
    // On iOS, entry.path starts with /private/var when `directory` has /var.
    path: `${directory}/${entry.name}`,
    byteCount: entry.size,
    modifiedAt: entry.mtime?.getTime() ?? 0,
    isDirectory: entry.isDirectory(),
  }));
}

// react-native-fs converts UTF-8 in JavaScript, which is too slow for a backup
// snapshot, so text is read and appended with react-native-blob-util.
async function readFile(path: string, encoding: FileEncoding): Promise<string> {
  if (encoding === 'base64') {
    return fs.readFile(path, 'base64');
  }
  const text: string | null = await BlobUtil.fs.readFile(path, 'utf8');
  // iOS resolves no text for invalid UTF-8, such as that of a truncated file.
  return text ?? fs.readFile(path, 'utf8');
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await fs.writeFile(path, '', 'base64');
  for (const offset of range(0, bytes.length, WRITE_CHUNK_BYTE_COUNT)) {
    const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT);
    await fs.appendFile(path, fromByteArray(chunk), 'base64');
  }
}

async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // unlink rejects for an absent path, with no distinct code on Android.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

export const fileSystem: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  getUri: encodeFileUri,
  exists: path => fs.exists(path),
  getByteCount: async path => (await fs.stat(path)).size,
  listDirectory,
  createDirectory: directory => fs.mkdir(directory).catch(rethrowWriteError),
  readFile,
  readBytes: async path => toByteArray(await fs.readFile(path, 'base64')),
  writeFile: (path, text) =>
    fs.writeFile(path, text, 'utf8').catch(rethrowWriteError),
  writeBytes: (path, bytes) => writeBytes(path, bytes).catch(rethrowWriteError),
  appendFile: async (path, text) => {
    await BlobUtil.fs.appendFile(path, text, 'utf8').catch(rethrowWriteError);
  },
  moveFile: (sourcePath, destinationPath) =>
    fs.moveFile(sourcePath, destinationPath).catch(rethrowWriteError),
  copyFile: (sourcePath, destinationPath) =>
    fs.copyFile(sourcePath, destinationPath).catch(rethrowWriteError),
  removePath,
  setExcludedFromBackup: (directory, isExcluded) =>
    fs
      .mkdir(directory, { NSURLIsExcludedFromBackupKey: isExcluded })
      .catch(rethrowWriteError),
  getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
};
