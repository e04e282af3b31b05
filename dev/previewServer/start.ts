import path from 'node:path';
import { createWatchingBundler } from './bundler';
import { startPreviewServer } from './server';

const DEFAULT_PORT = 8090;

async function main(): Promise<void> {
  const { url } = await startPreviewServer({
    port: Number(process.env.PREVIEW_PORT ?? DEFAULT_PORT),
    dataDirectory: path.resolve('.preview'),
    serveBundle: await createWatchingBundler(),
  });
  console.log(`Preview:       ${url}`);
  console.log(`Second device: ${url}/?device=tablet`);
}

main();
