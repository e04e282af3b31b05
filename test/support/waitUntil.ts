import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls in real time, so it also works while Jest's timers are fake. */
export async function waitUntil(condition: () => unknown, timeoutMs = 30_000) {
  for (let elapsedMs = 0; !(await condition()); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs > timeoutMs) {
      throw new Error(`timeoutMs=${timeoutMs} passed before ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
