import type { ChangeRecord } from 'src/types/sync';
import { pickSyncedFields } from './documents';

export const MAX_CHANGE_RECORD_COUNT = 100;

/** firestore.rules enforces the same limit. */
export const MAX_PAYLOAD_BYTE_COUNT = 200_000;

export interface ChangePayload {
  payload: string;
  recordCount: number;
}

function countUtf8Bytes(text: string): number {
  // encodeURI writes each byte either as one character or as one `%XX` escape.
  return encodeURI(text).replace(/%../g, '_').length;
}

/** Encodes as many of the leading `records` as fit one change, at least one. */
export function encodeChangePayload(
  records: readonly ChangeRecord[],
): ChangePayload {
  const items: string[] = [];
  let byteCount = '[]'.length;
  const candidates = records.slice(0, MAX_CHANGE_RECORD_COUNT);
  for (const { collection, record, editedAt, hasSynced } of candidates) {
    const item = JSON.stringify({
      collection,
      record: pickSyncedFields(collection, record),
      editedAt,
      hasSynced,
    });
    byteCount += countUtf8Bytes(item) + ','.length;
    if (byteCount > MAX_PAYLOAD_BYTE_COUNT && items.length > 0) {
      break;
    }
    items.push(item);
  }
  return { payload: `[${items.join(',')}]`, recordCount: items.length };
}
