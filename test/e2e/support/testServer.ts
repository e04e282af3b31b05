import fs from 'node:fs/promises';
import os from 'node:os';
import {
  startPreviewServer,
  type PreviewServer,
} from 'dev/previewServer/server';
import { PREVIEW_BUNDLE_PATH } from './bundlePath';

/** Serves the prebuilt bundle on a free port, with a temporary data directory. */
export async function startTestServer(): Promise<PreviewServer> {
  const dataDirectory = await fs.mkdtemp(`${os.tmpdir()}/snagging-audit-`);
  const server = await startPreviewServer({
    port: 0,
    dataDirectory,
    serveBundle: (_request, response) =>
      response.sendFile(PREVIEW_BUNDLE_PATH, { dotfiles: 'allow' }),
  });
  return {
    ...server,
    async close() {
      await server.close();
      await fs.rm(dataDirectory, { recursive: true, maxRetries: 3 });
    },
  };
}
