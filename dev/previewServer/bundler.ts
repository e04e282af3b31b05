import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { createConnectMiddleware, loadConfig, runBuild } from 'metro';

const CONFIG_PATH = path.resolve('dev/metro.config.js');

/** Serves a development bundle that follows the source files. */
export async function createWatchingBundler(): Promise<RequestHandler> {
  const config = await loadConfig({ config: CONFIG_PATH });
  const { middleware } = await createConnectMiddleware(config);
  return middleware as RequestHandler;
}

/** Writes a production bundle, for tests, screenshots and benchmarks. */
export async function buildPreviewBundle(outputPath: string): Promise<void> {
  const config = await loadConfig({ config: CONFIG_PATH });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await runBuild(
    { ...config, reporter: { update() {} } },
    {
      entry: 'dev/preview.tsx',
      platform: 'web',
      dev: false,
      minify: false,
      out: outputPath,
    },
  );
}
