import { sortBy, sumBy } from 'es-toolkit';
import { COLLECTION_NAMES } from 'src/domain/fieldGroups';
import type { ServiceContext } from 'src/services/serviceContext';
import { getGroupId } from 'src/store/actions/recordEditor';
import { FORMAT_VERSION } from 'src/store/jsonStorage';
import type { Workspace } from 'src/store/workspace';
import type { Timestamp } from 'src/types/common';
import type { FileSystem } from 'src/types/device';
import {
  isEntryItem,
  type EntryItem,
  type SnapshotHeader,
  type SnapshotItem,
} from './snapshotFormat';

/** The characters that are serialised between two awaited writes. */
const CHUNK_LENGTH = 64_000;

/** The items of one group: the unit that the budget keeps or omits. */
interface Section {
  groupId: string;
  items: SnapshotItem[];
}

interface WrittenSection extends Section {
  byteCount: number;
}

export interface WrittenSnapshot {
  header: SnapshotHeader;
  groupIds: string[];
  byteCount: number;
}

function isOnServer({ record, syncState }: EntryItem['value']): boolean {
  const isUploadPending =
    'remoteKey' in record && record.remoteKey === null && !record.deleted;
  return syncState === 'synced' && !isUploadPending;
}

function listEntries({ items }: Section): EntryItem['value'][] {
  return items.filter(isEntryItem).map(item => item.value);
}

function getLastEditTime(section: Section): Timestamp {
  return listEntries(section).reduce(
    (time, { record }) => Math.max(time, record.updatedAt),
    0,
  );
}

// Entries are immutable, so this synchronous pass fixes the snapshot's content.
function collectSections(workspace: Workspace): Section[] {
  const sections = new Map<string, Section>();
  for (const kind of COLLECTION_NAMES) {
    workspace.records.tables[kind].listEntries().forEach(value => {
      const groupId = getGroupId(value.record);
      let section = sections.get(groupId);
      if (!section) {
        section = { groupId, items: [] };
        sections.set(groupId, section);
      }
      section.items.push({ kind, value });
    });
  }
  for (const value of Object.values(workspace.memberships.getState())) {
    sections.get(value.groupId)?.items.push({ kind: 'memberships', value });
  }
  for (const value of Object.values(workspace.reports.getState())) {
    sections.get(value.groupId)?.items.push({ kind: 'reports', value });
  }
  return [...sections.values()];
}

// It yields through awaited writes, as Android pauses timers in the background.
async function appendItems(
  files: FileSystem,
  path: string,
  items: SnapshotItem[],
): Promise<void> {
  let chunk = '';
  for (const item of items) {
    if (chunk.length >= CHUNK_LENGTH) {
      await files.appendFile(path, chunk);
      chunk = '';
    }
    chunk += `${JSON.stringify(item)}\n`;
  }
  await files.appendFile(path, chunk);
}

/** Drops the least recently edited of the groups that the server also holds. */
function omitSections(
  sections: WrittenSection[],
  excessByteCount: number,
): WrittenSection[] {
  if (excessByteCount <= 0) {
    return sections;
  }
  const omittedSections = new Set<WrittenSection>();
  let omittedByteCount = 0;
  for (const section of sortBy(sections, [getLastEditTime])) {
    if (
      omittedByteCount < excessByteCount &&
      listEntries(section).every(isOnServer)
    ) {
      omittedSections.add(section);
      omittedByteCount += section.byteCount;
    }
  }
  return sections.filter(section => !omittedSections.has(section));
}

/**
 * Writes the workspace's entries and the settings to `path`. The file exceeds
 * `maxByteCount` only when the groups with unsent work do so by themselves.
 */
export async function writeSnapshot(
  { adapters: { files, clock }, stores }: ServiceContext,
  workspace: Workspace,
  path: string,
  maxByteCount: number,
): Promise<WrittenSnapshot> {
  const allSections = collectSections(workspace);
  const { account } = stores.session.getState();
  const baseHeader = {
    formatVersion: FORMAT_VERSION,
    preparedAt: clock.now(),
    accountEmail: account?.userId === workspace.id ? account.email : null,
    lastProjectId: workspace.metadata.getState().lastProjectId,
    settings: stores.settings.getState(),
  };

  async function writeSections(sections: Section[]): Promise<WrittenSnapshot> {
    const header: SnapshotHeader = {
      ...baseHeader,
      itemCount: sumBy(sections, section => section.items.length),
      omittedGroupCount: allSections.length - sections.length,
    };
    await files.removePath(path);
    await files.writeFile(path, `${JSON.stringify(header)}\n`);
    let byteCount = await files.getByteCount(path);
    const writtenSections: WrittenSection[] = [];
    for (const section of sections) {
      const startOffset = byteCount;
      await appendItems(files, path, section.items);
      byteCount = await files.getByteCount(path);
      writtenSections.push({ ...section, byteCount: byteCount - startOffset });
    }
    const keptSections = omitSections(
      writtenSections,
      byteCount - maxByteCount,
    );
    if (keptSections.length < sections.length) {
      return writeSections(keptSections);
    }
    const groupIds = sections.map(section => section.groupId);
    return { header, groupIds, byteCount };
  }

  return writeSections(allSections);
}
