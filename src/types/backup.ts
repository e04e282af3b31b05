import type { Timestamp } from './common';

/** Where a restore finds a photo, from best to worst. */
export type PhotoSource = 'original' | 'uploaded' | 'reduced' | 'missing';

export type PhotoCounts = Record<PhotoSource, number>;

/** Counts of the visible records. */
export interface RecordCounts {
  groupCount: number;
  projectCount: number;
  issueCount: number;
  photoCount: number;
}

/** What a set of backed-up directories holds. */
export interface Coverage {
  byteCount: number;
  photoCounts: PhotoCounts;
}

/** The fields that decide a photo's priority for a reduced copy. */
export interface RankedPhoto {
  id: string;
  createdAt: Timestamp;
  isUploaded: boolean;
}

/** Describes the backup directory of one workspace. */
export interface BackupInfo extends RecordCounts {
  /** The workspace id. */
  id: string;
  /** The sequence number of the snapshot last written or imported. */
  sequence: number;
  preparedAt: Timestamp;
  logoUri: string | null;
  /** The groups in the snapshot, tombstones included. */
  groupIds: string[];
  /** Fully synced groups that did not fit in the budget. */
  omittedGroupCount: number;
  isOverBudget: boolean;
  /** The photos that have a reduced copy. */
  copiedPhotos: RankedPhoto[];
  /** The backup directory alone: Android, and iOS after a lapse. */
  coverage: Coverage;
  /** With the workspace's own files: iOS while premium. */
  coverageWithOriginals: Coverage;
}

/** What came back in a restore. It is kept until the user dismisses it. */
export interface RestoreSummary extends RecordCounts {
  /** The workspace id. */
  id: string;
  accountEmail: string | null;
  /** Null after a device transfer, which imports no snapshot. */
  preparedAt: Timestamp | null;
  photoCounts: PhotoCounts;
  omittedGroupCount: number;
  /** `fallback`: the newest snapshot was damaged. `partial`: every one was. */
  integrity: 'intact' | 'fallback' | 'partial';
}
