import type { Size, Timestamp, Unsubscribe } from './common';
import type { Appearance, PaperSize } from './settings';

// Every path in this file is absolute and unencoded, with no `file://` scheme.
// A write to a full disk rejects with StorageFullError.

export interface Clock {
  now(): Timestamp;
}

/** Synchronous storage. `set` is atomic per key and throws on failure. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}

export type FileEncoding = 'utf8' | 'base64';

export interface FileInfo {
  name: string;
  path: string;
  byteCount: number;
  modifiedAt: Timestamp;
  isDirectory: boolean;
}

export interface FileSystem {
  /** Persistent. Its `mmkv` subdirectory holds every KeyValueStorage. */
  documentDirectory: string;
  /** The system may purge this directory. */
  cacheDirectory: string;
  /** Returns the URI from which an Image component loads `path`. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** Resolves to an empty array when `directory` does not exist. */
  listDirectory(directory: string): Promise<FileInfo[]>;
  /** Creates missing parents. Succeeds when `directory` exists. */
  createDirectory(directory: string): Promise<void>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic. */
  writeFile(path: string, text: string): Promise<void>;
  /** Not atomic. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendFile(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Not atomic. `destinationPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. Succeeds when `path` is absent. */
  removePath(path: string): Promise<void>;
  /** Creates `directory` and sets its iOS backup exclusion flag. */
  setExcludedFromBackup(directory: string, isExcluded: boolean): Promise<void>;
  getFreeByteCount(): Promise<number>;
}

export type ImageSource = 'camera' | 'library';

export type PickResult =
  | { status: 'picked'; paths: string[]; unreadableCount: number }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

/** Picked paths are temporary files that the caller removes. */
export interface ImagePicker {
  /** Reads the permission without prompting. */
  isDenied(source: ImageSource): Promise<boolean>;
  openCamera(): Promise<PickResult>;
  openLibrary(maxCount: number): Promise<PickResult>;
  /** Lists the picker's temporary files, which outlive a killed process. */
  listTemporaryFiles(): Promise<FileInfo[]>;
}

export interface ImageFile extends Size {
  path: string;
  byteCount: number;
}

export interface ResizeOptions {
  maxLongEdge: number;
  /** 0 to 100. */
  quality: number;
  format: 'jpeg' | 'png';
}

export interface ImageResizer {
  /**
   * Writes an upright, never enlarged copy without metadata to a temporary
   * file. Rejects when `sourcePath` cannot be decoded.
   */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ImageFile>;
}

export interface FlattenRequest extends Size {
  imagePath: string;
  /** An SVG document whose viewBox is `0 0 width height`. */
  overlaySvg: string;
}

export interface ImageFlattener {
  /** Resolves to the path of a temporary JPEG of `width` × `height` pixels. */
  flattenImage(request: FlattenRequest): Promise<string>;
}

export interface PdfFile {
  path: string;
  pageCount: number;
}

export interface PdfConverter {
  /**
   * Writes a temporary file. The caller serialises calls and times them out.
   * Images must be data URIs, because an iPhone loads no file URI.
   */
  convertHtml(html: string, paperSize: PaperSize): Promise<PdfFile>;
}

export interface ShareRequest {
  /** Files inside the cache directory. */
  paths: string[];
  mimeType: 'application/pdf' | 'text/csv';
  subject: string;
  recipientEmail: string | null;
  /** iOS only, for one file: opens Mail, because the sheet takes no recipient. */
  opensMailComposer?: boolean;
}

export interface ShareSheet {
  shareFiles(request: ShareRequest): Promise<'shared' | 'cancelled'>;
}

export interface Printer {
  /** Opens the system print dialog, which does not report its outcome. */
  printPdf(path: string, jobName: string): Promise<void>;
}

export interface Network {
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type PlatformName = 'ios' | 'android';

export interface System {
  platform: PlatformName;
  appVersion: string;
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegion(): string;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  hideSplash(): Promise<void>;
  /** Sets the colour scheme of system dialogs, pickers and bars. */
  setAppearance(appearance: Appearance): void;
}

export interface DeviceAdapters {
  clock: Clock;
  openStorage(storageId: string): KeyValueStorage;
  files: FileSystem;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  imageFlattener: ImageFlattener;
  pdfConverter: PdfConverter;
  shareSheet: ShareSheet;
  printer: Printer;
  network: Network;
  lifecycle: Lifecycle;
  system: System;
}
