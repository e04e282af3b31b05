import { isEqual } from 'es-toolkit';
import { clampEditTimestamps } from 'src/domain/sync/mergeRecord';
import { sendRequest } from './sendRequest';
import type { SyncContext } from './syncContext';
import { listUnsentEntries } from './unsentEntries';

/**
 * Measures `serverClockOffset`, and corrects the unsent edits that a fast clock
 * dated in the future. The server would clamp them too, but to a later time on
 * each resend, which could override an edit made in between.
 */
export async function syncServerClock(context: SyncContext): Promise<void> {
  const { adapters, workspace } = context;
  const sentAt = adapters.clock.now();
  const serverTime = await sendRequest(context, gateway =>
    gateway.fetchServerTime(),
  );
  const receivedAt = adapters.clock.now();
  // A cold start delays the request, not the response, so this is no midpoint.
  workspace.metadata.update({ serverClockOffset: serverTime - receivedAt });

  const maxServerTime = serverTime + Math.max(receivedAt - sentAt, 0);
  workspace.records.runBatch(() => {
    for (const { collection, entry } of listUnsentEntries(workspace)) {
      const editedAt = clampEditTimestamps(entry.editedAt, maxServerTime);
      if (!isEqual(editedAt, entry.editedAt)) {
        workspace.records.writeEntry(collection, { ...entry, editedAt });
      }
    }
  });
}
