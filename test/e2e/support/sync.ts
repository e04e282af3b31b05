import type { PreviewApp } from './previewApp';

export const SYNC_TIMEOUT = { timeout: 60_000 };

/** The app must show the group list or the settings. */
export function waitUntilSynced(app: PreviewApp) {
  return app.getText(/^Up to date/).waitFor(SYNC_TIMEOUT);
}
