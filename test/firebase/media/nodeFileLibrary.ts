// The parts of @dr.pogodin/react-native-fs that the MediaStore uses, in Node.
// Each platform difference follows the library's native source.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import type {
  DownloadFileOptionsT,
  UploadFileOptionsT,
} from '@dr.pogodin/react-native-fs';
import type { PlatformName } from 'src/types/device';
import { createTemporaryDirectory } from 'test/support/testDevice';

export const conditions = {
  platform: 'ios' as PlatformName,
  connection: 'working' as 'working' | 'dropped' | 'stalled',
  isDiskFull: false,
};

export const JOB_ID = 7;
export const CachesDirectoryPath = createTemporaryDirectory();
export const stopUpload = jest.fn();
export const stopDownload = jest.fn();
export const unlink = fs.unlink;
export const exists = async (path: string) => existsSync(path);
export const getFSInfo = async () => ({
  freeSpace: conditions.isDiskFull ? 0 : 10e9,
});

async function runUpload(options: UploadFileOptionsT) {
  const { toUrl, method, headers, files, binaryStreamOnly } = options;
  const [file] = files;
  const isIos = conditions.platform === 'ios';
  if (!binaryStreamOnly) {
    throw new Error('multipart uploads are not simulated');
  }
  if (!isIos && !(file.name && file.filename)) {
    throw new Error('java.lang.NullPointerException');
  }
  if (conditions.connection === 'dropped') {
    return isIos ? { body: '' } : Promise.reject(new Error('Broken pipe'));
  }
  const contentType = isIos
    ? file.filetype ?? 'application/octet-stream'
    : headers?.['Content-Type'] ?? 'application/x-www-form-urlencoded';
  const response = await fetch(toUrl, {
    method,
    headers: { ...headers, 'Content-Type': contentType },
    body: await fs.readFile(file.filepath),
  });
  const result = { statusCode: response.status, body: await response.text() };
  if (result.statusCode >= 400) {
    throw Object.assign(new Error(response.statusText), { result });
  }
  return result;
}

async function runDownload({ fromUrl, toFile, headers }: DownloadFileOptionsT) {
  const { platform, connection, isDiskFull } = conditions;
  const response = await fetch(fromUrl, { headers });
  const statusCode = response.status;
  const bytes = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    return { statusCode, bytesWritten: 0, body: bytes.toString() };
  }
  if (platform === 'android' && (isDiskFull || connection === 'dropped')) {
    await fs.writeFile(toFile, bytes.subarray(0, 10));
    throw new Error(isDiskFull ? 'write failed: ENOSPC' : 'Connection reset');
  }
  if (connection === 'dropped') {
    throw new Error('The network connection was lost.');
  }
  if (isDiskFull) {
    return { statusCode, bytesWritten: 0 };
  }
  await fs.writeFile(toFile, bytes);
  return { statusCode, bytesWritten: bytes.length };
}

function startJob<Result>(runJob: () => Promise<Result>) {
  const isStalled = conditions.connection === 'stalled';
  return {
    jobId: JOB_ID,
    promise: isStalled ? new Promise(() => {}) : runJob(),
  };
}

export const uploadFiles = (options: UploadFileOptionsT) =>
  startJob(() => runUpload(options));

export const downloadFile = (options: DownloadFileOptionsT) =>
  startJob(() => runDownload(options));
