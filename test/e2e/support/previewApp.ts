import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { PreviewServer } from 'dev/previewServer/server';
import {
  writeSampleImage,
  type SampleScene,
} from 'dev/sampleData/sampleImages';
import type { Controls, ControlState } from 'dev/standIns/controls';
import { createNodeDevice } from 'dev/standIns/nodeDevice';
import { createServiceContext } from 'src/services/serviceContext';
import { convertHtmlWithoutBrowser } from 'test/fakes/fakePdfConverter';

declare const controls: Controls;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** One simulated device that runs the app in a browser page. */
export class PreviewApp {
  private readonly deviceName = randomUUID();
  readonly page: Page;
  readonly rootDirectory: string;
  private readonly server: PreviewServer;

  constructor(page: Page, server: PreviewServer) {
    this.page = page;
    this.server = server;
    this.rootDirectory = `${server.dataDirectory}/${this.deviceName}`;
  }

  /**
   * Loads the device's stored data in this process: to seed it before launch,
   * or to inspect what the app has saved.
   */
  loadContext() {
    return createServiceContext(
      createNodeDevice(this.rootDirectory, convertHtmlWithoutBrowser),
    );
  }

  /** Starts the app. Calling it again kills and restarts the app. */
  async launch(initialControls: Partial<ControlState> = {}) {
    const query = new URLSearchParams({
      device: this.deviceName,
      controls: JSON.stringify(initialControls),
    });
    await this.page.goto(`${this.server.url}/?${query}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  getControls(): Promise<ControlState> {
    return this.page.evaluate(() => controls.getState());
  }

  setControls(changes: Partial<ControlState>) {
    return this.page.evaluate(state => controls.setState(state), changes);
  }

  /** Going offline also fails every new request to the emulators. */
  async setOnline(isOnline: boolean) {
    await this.page.unrouteAll();
    if (!isOnline) {
      await this.page.route(
        url => url.origin !== this.server.url,
        route => route.abort(),
      );
    }
    await this.setControls({ isOnline });
  }

  /** Sets the next result of the camera or the library, which otherwise cancels. */
  async queueFiles(sourcePaths: string[], isResultDropped = false) {
    const paths = sourcePaths.map(
      () => `${this.rootDirectory}/${randomUUID()}`,
    );
    await Promise.all(
      paths.map((path, index) => fs.copyFile(sourcePaths[index], path)),
    );
    const { queuedPicks } = await this.getControls();
    await this.setControls({
      queuedPicks: [...queuedPicks, { paths, isResultDropped }],
    });
  }

  async queuePhotos(
    scenes: SampleScene[] = ['crack'],
    isResultDropped = false,
  ) {
    const paths = await Promise.all(
      scenes.map(scene =>
        writeSampleImage(scene, `${this.rootDirectory}/${randomUUID()}.jpg`),
      ),
    );
    await this.queueFiles(paths, isResultDropped);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getOption(name: string | RegExp) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the text of covered screens. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  async openProject(groupName = 'Block A', projectName = 'Level 2') {
    await this.pressButton(new RegExp(`^${groupName},`));
    await this.pressButton(new RegExp(`^${projectName},`));
  }
}

export async function createPreviewApp(
  browser: Browser,
  server: PreviewServer,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    ...options,
  });
  return new PreviewApp(await context.newPage(), server);
}
