import Resizer from '@bam.tech/react-native-image-resizer';
import { StorageFullError } from 'src/domain/errors';
import {
  resetFileSystemMock,
  simulateFullDisk,
} from 'test/native/fileSystemLibraryMock';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const createResizedImage = jest.mocked(Resizer.createResizedImage);
const RESPONSE = {
  path: '/cache/b.jpg',
  uri: 'file:///cache/b.jpg',
  name: 'b.jpg',
  width: 1536,
  height: 2048,
  size: 400,
};

function resizeImage(format: 'jpeg' | 'png' = 'jpeg') {
  return imageResizer.resizeImage('/tmp/a.jpg', {
    maxLongEdge: 2048,
    quality: 80,
    format,
  });
}

beforeEach(() => {
  resetFileSystemMock();
  createResizedImage.mockReset().mockResolvedValue(RESPONSE);
});

it.each([
  ['jpeg', 'JPEG'],
  ['png', 'PNG'],
] as const)(
  'scales a %s down into the cache, without metadata',
  async (format, libraryFormat) => {
    await resizeImage(format);

    expect(createResizedImage).toHaveBeenCalledWith(
      'file:///tmp/a.jpg',
      2048,
      2048,
      libraryFormat,
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  },
);

it("returns the resizer's dimensions", async () => {
  expect(await resizeImage()).toEqual({
    path: '/cache/b.jpg',
    width: 1536,
    height: 2048,
    byteCount: 400,
  });
});

it.each(['width', 'height', 'size'])(
  'rejects a result of %s zero',
  async key => {
    createResizedImage.mockResolvedValue({ ...RESPONSE, [key]: 0 });

    await expect(resizeImage()).rejects.toThrow('Resized image is empty');
  },
);

it('reports ENOSPC from Android as a full disk', async () => {
  createResizedImage.mockRejectedValue(new Error('write failed: ENOSPC'));

  await expect(resizeImage()).rejects.toThrow(StorageFullError);
});

it('reports an iOS save failure without free space as a full disk', async () => {
  createResizedImage.mockRejectedValue(new Error("Can't save the image."));
  simulateFullDisk();

  await expect(resizeImage()).rejects.toThrow(StorageFullError);
});
