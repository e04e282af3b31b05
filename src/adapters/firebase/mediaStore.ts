import {
  CachesDirectoryPath,
  downloadFile,
  stopDownload,
  stopUpload,
  uploadFiles,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import pTimeout from 'p-timeout';
import { v4 as createUuid } from 'uuid';
import { fileSystem } from 'src/adapters/native/fileSystem';
import { rethrowWriteError } from 'src/adapters/native/storageErrors';
import { getRemoteKey } from 'src/domain/media';
import type { MediaStore } from 'src/types/media';
import type { FirebaseClient } from './firebaseClient';

/** Android uploads have no timeout of their own. */
export const TRANSFER_TIMEOUT_MS = 5 * 60_000;

/** Allows for a weak signal and a cold start of the function. */
const IDLE_TIMEOUT_MS = 60_000;

/** iOS resolves without a statusCode when an upload loses its connection. */
function assertStatusCode(
  { statusCode, body }: { statusCode?: number; body?: string },
  expectedStatusCode: number,
): void {
  if (statusCode !== expectedStatusCode) {
    throw new Error(
      `function=media failed with statusCode=${statusCode} body=${body}`,
    );
  }
}

function waitForJob<Result>(
  { jobId, promise }: { jobId: number; promise: Promise<Result> },
  stopJob: (jobId: number) => void,
): Promise<Result> {
  return pTimeout(promise, {
    milliseconds: TRANSFER_TIMEOUT_MS,
    fallback: (): never => {
      stopJob(jobId);
      throw new Error(
        `jobId=${jobId} exceeded TRANSFER_TIMEOUT_MS=${TRANSFER_TIMEOUT_MS}`,
      );
    },
  });
}

/** For a statusCode of 400 or more, the library's error carries the response. */
function recoverUploadResult(error: { result?: UploadResultT }): UploadResultT {
  if (!error.result) {
    throw error;
  }
  return error.result;
}

export function createMediaStore(client: FirebaseClient): MediaStore {
  function getUrl(remoteKey: string): string {
    return `${client.getFunctionUrl('media')}/${encodeURIComponent(remoteKey)}`;
  }

  async function getHeaders(): Promise<Record<string, string>> {
    await client.auth.authStateReady();
    const user = client.auth.currentUser;
    if (!user) {
      throw new Error('auth.currentUser is null');
    }
    return { Authorization: `Bearer ${await user.getIdToken()}` };
  }

  async function downloadTo(path: string, remoteKey: string): Promise<void> {
    const job = downloadFile({
      fromUrl: getUrl(remoteKey),
      toFile: path,
      headers: await getHeaders(),
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
    });
    const result = await waitForJob(job, stopDownload);
    assertStatusCode(result, 200);
    // iOS reports success when it cannot move the downloaded file to `toFile`.
    if (!result.bytesWritten) {
      throw new Error(`nothing was written to path=${path}`);
    }
  }

  return {
    async upload(localPath, photo) {
      const remoteKey = getRemoteKey(photo);
      const job = uploadFiles({
        toUrl: getUrl(remoteKey),
        method: 'PUT',
        binaryStreamOnly: true,
        // Android takes the type from the header, and iOS from `filetype`.
        headers: { ...(await getHeaders()), 'Content-Type': 'image/jpeg' },
        files: [
          {
            // Android requires both names, although it sends neither.
            name: 'photo',
            filename: `${photo.id}.jpg`,
            filepath: localPath,
            filetype: 'image/jpeg',
          },
        ],
      });
      const result = await waitForJob(job, stopUpload).catch(
        recoverUploadResult,
      );
      assertStatusCode(result, 204);
      return remoteKey;
    },
    async download(remoteKey) {
      const path = `${CachesDirectoryPath}/${createUuid()}.jpg`;
      try {
        await downloadTo(path, remoteKey).catch(rethrowWriteError);
        return path;
      } catch (error) {
        // Android leaves the partial file behind.
        await fileSystem.removePath(path);
        throw error;
      }
    },
    async remove(remoteKey) {
      const response = await fetch(getUrl(remoteKey), {
        method: 'DELETE',
        headers: await getHeaders(),
      });
      assertStatusCode(
        { statusCode: response.status, body: await response.text() },
        204,
      );
    },
  };
}
