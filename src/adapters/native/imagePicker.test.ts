import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { fs, resetFileSystemMock } from 'test/native/fileSystemLibraryMock';
import { describeEachPlatform, setPlatform } from 'test/native/platform';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createAsset(overrides = {}) {
  return {
    uri: 'file:///tmp/a%20b.jpg',
    fileSize: 900,
    width: 40,
    height: 30,
    ...overrides,
  };
}

function setResponse(response) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystemMock();
  jest.mocked(request).mockResolvedValue('granted');
  setResponse({ assets: [createAsset()] });
});

describeEachPlatform('imagePicker', () => {
  it('returns the decoded path of a camera photo', async () => {
    expect(await imagePicker.openCamera()).toEqual({
      status: 'picked',
      paths: ['/tmp/a b.jpg'],
      unreadableCount: 0,
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('maps the response %j to %s', async (response, status) => {
    setResponse(response);

    expect(await imagePicker.openCamera()).toEqual({ status });
  });

  it('rejects for any other error code', async () => {
    setResponse({ errorCode: 'others', errorMessage: 'Activity error' });

    await expect(imagePicker.openLibrary(1)).rejects.toThrow('Activity error');
  });

  it('asks the library for at most maxCount compatible photos', async () => {
    await imagePicker.openLibrary(7);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 7,
      assetRepresentationMode: 'compatible',
    });
  });

  it('returns at most maxCount photos when the system ignores the limit', async () => {
    setResponse({
      assets: ['a', 'b', 'c'].map(name =>
        createAsset({ uri: `file:///${name}` }),
      ),
    });

    expect(await imagePicker.openLibrary(2)).toMatchObject({
      paths: ['/a', '/b'],
    });
  });

  it.each([
    ['uri', undefined],
    ['fileSize', undefined],
    ['width', 0],
    ['height', -1],
  ])('counts an asset with %s=%s as unreadable', async (key, value) => {
    setResponse({ assets: [createAsset({ [key]: value })] });

    expect(await imagePicker.openLibrary(5)).toEqual({
      status: 'picked',
      paths: [],
      unreadableCount: 1,
    });
  });
});

describe('permission', () => {
  it.each([
    ['ios', 'camera', 'blocked', true],
    ['ios', 'camera', 'denied', false],
    ['ios', 'library', 'blocked', false],
    ['android', 'camera', 'blocked', false],
    ['android', 'library', 'blocked', false],
  ] as const)(
    'on %s, isDenied(%s) with camera status %s is %s',
    async (platform, source, status, expected) => {
      setPlatform(platform);
      jest.mocked(check).mockResolvedValue(status);

      expect(await imagePicker.isDenied(source)).toBe(expected);
    },
  );

  it.each([
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'maps the iOS camera status %s to %s',
    async (permission, status) => {
      setPlatform('ios');
      jest.mocked(request).mockResolvedValue(permission);

      expect(await imagePicker.openCamera()).toEqual({ status });
    },
  );

  it('is not requested for the Android camera', async () => {
    setPlatform('android');

    await imagePicker.openCamera();

    expect(request).not.toHaveBeenCalled();
  });
});

it.each([
  ['ios', 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F.jpg'],
  ['android', 'rn_image_picker_lib_temp_e621e1f8.jpg'],
] as const)(
  "lists only the picker's temporary files on %s",
  async (platform, pickerFileName) => {
    setPlatform(platform);
    fs.readDir.mockResolvedValue(
      [pickerFileName, 'report.pdf'].map(name => ({
        name,
        isDirectory: () => false,
      })),
    );

    const files = await imagePicker.listTemporaryFiles();

    expect(files.map(file => file.path)).toEqual([
      `/var/app/tmp/${pickerFileName}`,
    ]);
  },
);
