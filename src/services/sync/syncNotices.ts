import { formatCount } from 'src/domain/text';
import { publishNotice, type Notice } from 'src/store/createStores';
import type { SyncContext } from './syncContext';

export interface Renumbering {
  previousNumber: number;
  number: number;
}

/** A notice about one account is never shown to the next. */
function announce(
  { stores, signal }: SyncContext,
  tone: Notice['tone'],
  text: string,
): void {
  if (!signal.aborted) {
    publishNotice(stores, { tone, text });
  }
}

export function announceRenumberings(
  context: SyncContext,
  renumberings: Renumbering[],
): void {
  if (renumberings.length === 0) {
    return;
  }
  const [{ previousNumber, number }, ...others] = renumberings;
  const firstChange = `Issue #${previousNumber} is now #${number}`;
  announce(
    context,
    'info',
    others.length === 0
      ? `${firstChange}, because another device had used its number.`
      : `${firstChange}, and ${formatCount(
          others.length,
          'other',
        )} moved up too, because another device had used their numbers.`,
  );
}

export function announceRefusals(
  context: SyncContext,
  recordCount: number,
): void {
  announce(
    context,
    'error',
    `${formatCount(
      recordCount,
      'change',
    )} could not be synced. Your work is still on this device.`,
  );
}

export function announceDeletedEdits(context: SyncContext): void {
  announce(
    context,
    'info',
    'Something you edited had been deleted on another device.',
  );
}

export function announceRemoval(context: SyncContext, groupName: string): void {
  announce(context, 'info', `“${groupName}” is no longer shared with you.`);
}
