import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { trimEnd } from 'es-toolkit';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Asset, ImagePickerResponse } from 'react-native-image-picker';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type {
  FileInfo,
  ImagePicker,
  ImageSource,
  PickResult,
} from 'src/types/device';
import { fileSystem } from './fileSystem';
import { decodeFileUri } from './fileUri';
import { rethrowWriteError } from './storageErrors';

const IOS_TEMPORARY_NAME_PATTERN = /^[0-9A-F-]{36}\.(jpg|png|gif)$/;
const ANDROID_TEMPORARY_NAME_PATTERN = /^rn_image_picker_lib_temp_/;

// An iCloud photo that cannot be downloaded arrives as an asset of size zero.
function isReadable(asset: Asset): asset is Asset & { uri: string } {
  const { uri, fileSize = 0, width = 0, height = 0 } = asset;
  return uri !== undefined && fileSize > 0 && width > 0 && height > 0;
}

async function parseResponse(
  response: ImagePickerResponse,
  maxCount: number,
): Promise<PickResult> {
  const { didCancel, errorCode, errorMessage, assets = [] } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode) {
    return rethrowWriteError(
      new Error(`Image picker failed: errorMessage=${errorMessage}`),
    );
  }
  const paths = assets.filter(isReadable).map(({ uri }) => decodeFileUri(uri));
  return {
    status: 'picked',
    // Android without the system photo picker ignores selectionLimit.
    paths: paths.slice(0, maxCount),
    unreadableCount: assets.length - paths.length,
  };
}

// The system photo pickers and Android's camera intent need no permission.
async function isDenied(source: ImageSource): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    source === 'camera' &&
    (await check(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  );
}

async function openCamera(): Promise<PickResult> {
  // Without the permission, the iOS picker shows a black viewfinder.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) {
      return { status: 'unavailable' };
    }
    if (permission !== RESULTS.GRANTED) {
      return { status: 'denied' };
    }
  }
  const response = await launchCamera({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
  return parseResponse(response, 1);
}

async function openLibrary(maxCount: number): Promise<PickResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // The default lets iOS return HEIC bytes under a .jpg name.
    assetRepresentationMode: 'compatible',
  });
  return parseResponse(response, maxCount);
}

async function listTemporaryFiles(): Promise<FileInfo[]> {
  const namePattern =
    Platform.OS === 'ios'
      ? IOS_TEMPORARY_NAME_PATTERN
      : ANDROID_TEMPORARY_NAME_PATTERN;
  const directory = trimEnd(TemporaryDirectoryPath, '/');
  const files = await fileSystem.listDirectory(directory);
  return files.filter(file => namePattern.test(file.name));
}

export const imagePicker: ImagePicker = {
  isDenied,
  openCamera,
  openLibrary,
  listTemporaryFiles,
};
