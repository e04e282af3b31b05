import {
  test as baseTest,
  expect,
  type BrowserContextOptions,
} from '@playwright/test';
import type { PreviewServer } from 'dev/previewServer/server';
import { createPreviewApp, type PreviewApp } from './previewApp';
import { startTestServer } from './testServer';

interface TestFixtures {
  /** A phone with no data, on which the app is not yet launched. */
  app: PreviewApp;
  /** Adds a device. */
  createApp(options?: BrowserContextOptions): Promise<PreviewApp>;
}

export const test = baseTest.extend<TestFixtures, { server: PreviewServer }>({
  server: [
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  createApp: async ({ browser, server }, provideFixture) => {
    const apps: PreviewApp[] = [];
    const uncaughtErrors: Error[] = [];
    await provideFixture(async options => {
      const app = await createPreviewApp(browser, server, options);
      app.page.on('pageerror', error => uncaughtErrors.push(error));
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map(app => app.page.context().close()));
    expect(uncaughtErrors.map(error => error.stack)).toEqual([]);
  },
  app: async ({ createApp }, provideFixture) =>
    provideFixture(await createApp()),
});

export { expect };
