import { randomBytes } from 'node:crypto';
import { StorageFullError } from 'src/domain/errors';
import {
  blobFs,
  fs,
  resetFileSystemMock,
  simulateFullDisk,
} from 'test/native/fileSystemLibraryMock';
import { fileSystem } from './fileSystem';

const JPEG_PREFIX = Uint8Array.of(0xff, 0xd8, 0xff);

function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

function listAppendedChunks() {
  return fs.appendFile.mock.calls.map(([, data, encoding]) =>
    Buffer.from(data, encoding),
  );
}

beforeEach(resetFileSystemMock);

describe('listDirectory', () => {
  it('returns no file for an absent directory', async () => {
    fs.exists.mockResolvedValue(false);

    expect(await fileSystem.listDirectory('/var/absent')).toEqual([]);
  });

  it('returns paths under the given directory when iOS adds /private', async () => {
    fs.readDir.mockResolvedValue([
      {
        name: 'a.jpg',
        path: '/private/var/photos/a.jpg',
        size: 12,
        mtime: new Date(5000),
        isDirectory: () => false,
      },
    ]);

    expect(await fileSystem.listDirectory('/var/photos')).toEqual([
      {
        name: 'a.jpg',
        path: '/var/photos/a.jpg',
        byteCount: 12,
        modifiedAt: 5000,
        isDirectory: false,
      },
    ]);
  });
});

describe('readFile', () => {
  it('decodes text natively', async () => {
    blobFs.readFile.mockResolvedValue('Café');

    expect(await fileSystem.readFile('/a', 'utf8')).toBe('Café');
  });

  it('returns the text of a file that iOS cannot decode', async () => {
    blobFs.readFile.mockResolvedValue(undefined);
    fs.readFile.mockResolvedValue('Caf\uFFFD');

    expect(await fileSystem.readFile('/a', 'utf8')).toBe('Caf\uFFFD');
  });
});

describe('binary files', () => {
  it('are decoded from base64', async () => {
    fs.readFile.mockResolvedValue('/9j/');

    expect(await fileSystem.readBytes('/a')).toEqual(JPEG_PREFIX);
  });

  it('are written in chunks of 2 MB', async () => {
    await fileSystem.writeBytes('/a', new Uint8Array(5e6));

    expect(listAppendedChunks().map(chunk => chunk.length)).toEqual([
      2e6, 2e6, 1e6,
    ]);
  });

  it('keep their bytes in order across chunks', async () => {
    const bytes = randomBytes(5e6);

    await fileSystem.writeBytes('/a', bytes);

    expect(Buffer.concat(listAppendedChunks()).equals(bytes)).toBe(true);
  });
});

describe('removePath', () => {
  it('succeeds for an absent path', async () => {
    fs.unlink.mockRejectedValue(
      createNativeError('RNFS', 'File does not exist'),
    );
    fs.exists.mockResolvedValue(false);

    await expect(fileSystem.removePath('/a')).resolves.toBeUndefined();
  });

  it('rejects when the path remains', async () => {
    fs.unlink.mockRejectedValue(new Error('Operation not permitted'));

    await expect(fileSystem.removePath('/a')).rejects.toThrow('not permitted');
  });
});

describe('backup exclusion', () => {
  it.each([true, false])('sets the flag to %s', async isExcluded => {
    await fileSystem.setExcludedFromBackup('/photos', isExcluded);

    expect(fs.mkdir).toHaveBeenCalledWith('/photos', {
      NSURLIsExcludedFromBackupKey: isExcluded,
    });
  });

  it('is unchanged by createDirectory', async () => {
    await fileSystem.createDirectory('/photos');

    expect(fs.mkdir).toHaveBeenCalledWith('/photos');
  });
});

describe.each([
  ['writeFile', fs.writeFile, () => fileSystem.writeFile('/a', 'x')],
  ['writeBytes', fs.appendFile, () => fileSystem.writeBytes('/a', JPEG_PREFIX)],
  ['appendFile', blobFs.appendFile, () => fileSystem.appendFile('/a', 'x')],
  ['copyFile', fs.copyFile, () => fileSystem.copyFile('/a', '/b')],
  ['moveFile', fs.moveFile, () => fileSystem.moveFile('/a', '/b')],
  ['createDirectory', fs.mkdir, () => fileSystem.createDirectory('/a')],
])('%s', (_name, libraryFunction, runWrite) => {
  it.each([
    ['NSCocoaErrorDomain:640', 'Nicht genügend Speicherplatz'],
    ['RNFS', 'write failed: ENOSPC (No space left on device)'],
  ])('reports a full disk for the error %s "%s"', async (code, message) => {
    libraryFunction.mockRejectedValue(createNativeError(code, message));

    await expect(runWrite()).rejects.toThrow(StorageFullError);
  });

  it('reports a full disk when iOS gives ENOENT and no space is free', async () => {
    libraryFunction.mockRejectedValue(
      createNativeError('ENOENT', 'no such file'),
    );
    simulateFullDisk();

    await expect(runWrite()).rejects.toThrow(StorageFullError);
  });

  it('rethrows the error when space is free', async () => {
    const error = createNativeError('ENOENT', 'no such file');
    libraryFunction.mockRejectedValue(error);

    await expect(runWrite()).rejects.toBe(error);
  });
});
