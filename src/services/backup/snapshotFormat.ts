import { isPlainObject } from 'es-toolkit';
import { getDefaultSettings } from 'src/domain/defaultSettings';
import { isEntry, isOptionalText } from 'src/domain/entryShape';
import { AppError } from 'src/domain/errors';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import { isSettings } from 'src/domain/settingsShape';
import { isMembership, isReport } from 'src/domain/storedItemShape';
import { getGroupId } from 'src/store/actions/recordEditor';
import { FORMAT_VERSION, parseJson } from 'src/store/jsonStorage';
import type { Timestamp } from 'src/types/common';
import type { CollectionName, EntryOf } from 'src/types/records';
import type { Report } from 'src/types/report';
import type { Settings } from 'src/types/settings';
import type { Membership } from 'src/types/sharing';
import { isSafeId } from './backupPaths';

// A snapshot is JSON Lines: the header, then one line per item.

export interface SnapshotHeader {
  formatVersion: number;
  preparedAt: Timestamp;
  /** The number of lines that follow; it reveals truncation. */
  itemCount: number;
  omittedGroupCount: number;
  /** Tells the user which account to sign in to. */
  accountEmail: string | null;
  lastProjectId: string | null;
  settings: Settings;
}

export interface EntryItem {
  kind: CollectionName;
  value: EntryOf<CollectionName>;
}

export type SnapshotItem =
  | EntryItem
  | { kind: 'memberships'; value: Membership }
  | { kind: 'reports'; value: Report };

export interface Snapshot {
  /** Null when the first line is damaged. */
  header: SnapshotHeader | null;
  /** The valid items. */
  items: SnapshotItem[];
  isIntact: boolean;
}

export function isEntryItem(item: SnapshotItem): item is EntryItem {
  return item.kind !== 'memberships' && item.kind !== 'reports';
}

function parseHeader(line: string): SnapshotHeader | null {
  const value = parseJson(line);
  if (!isPlainObject(value)) {
    return null;
  }
  const header = value as SnapshotHeader;
  if (header.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'newer_format',
      `snapshot formatVersion=${header.formatVersion} exceeds FORMAT_VERSION=${FORMAT_VERSION}`,
      'Your backup was made by a newer version of Snagging Audit. Update the app to restore it.',
    );
  }
  const { formatVersion, preparedAt, itemCount, omittedGroupCount } = header;
  const isValid =
    [formatVersion, preparedAt, itemCount, omittedGroupCount].every(
      Number.isFinite,
    ) &&
    [header.accountEmail, header.lastProjectId].every(isOptionalText) &&
    isPlainObject(header.settings) &&
    isSettings({ ...getDefaultSettings(''), ...header.settings });
  return isValid ? header : null;
}

// Ids become file paths, and a restored file is not trusted.
function isItem(item: SnapshotItem | undefined): item is SnapshotItem {
  if (!item?.value) {
    return false;
  }
  switch (item.kind) {
    case 'memberships':
      return isMembership(item.value) && isSafeId(item.value.id);
    case 'reports':
      return isReport(item.value) && isSafeId(item.value.id);
    default:
      return (
        COLLECTION_NAMES.includes(item.kind) &&
        isEntry(item.kind, item.value) &&
        isSafeId(item.value.record.id) &&
        isSafeId(getGroupId(item.value.record))
      );
  }
}

/** Throws a `newer_format` AppError; any other defect clears `isIntact`. */
export function parseSnapshot(text: string): Snapshot {
  const lines = text.split('\n');
  const header = parseHeader(lines[0]);
  const items = lines
    .slice(1)
    .map(line => parseJson(line) as SnapshotItem | undefined)
    .filter(isItem);
  return { header, items, isIntact: items.length === header?.itemCount };
}
