import type { Photo } from './records';

export type PhotoReference = Pick<Photo, 'groupId' | 'id'>;

/** Remote storage for originals. Every method rejects on failure. */
export interface MediaStore {
  /** Resolves to the remote key. The photo's record must be on the server. */
  upload(localPath: string, photo: PhotoReference): Promise<string>;
  /** Resolves to the path of a temporary file, which the caller owns. */
  download(remoteKey: string): Promise<string>;
  /** The server refuses while a photo's record refers to `remoteKey`. */
  remove(remoteKey: string): Promise<void>;
}

/**
 * The status of an original that is not both on this device and on the server.
 * `unavailable`: the device that has the original has not uploaded it.
 */
export type TransferStatus =
  | 'pendingUpload'
  | 'failedUpload'
  | 'pendingDownload'
  | 'failedDownload'
  | 'unavailable';

export type TransferCounts = Record<TransferStatus, number>;
