import { mkdtempSync } from 'node:fs';
import type { ConvertHtml } from 'dev/standIns/chromiumPdf';
import { createControls, type ControlState } from 'dev/standIns/controls';
import { createNodeDevice } from 'dev/standIns/nodeDevice';
import { createServiceContext } from 'src/services/serviceContext';
import { convertHtmlWithoutBrowser } from 'test/fakes/fakePdfConverter';

export interface TestDeviceOptions extends Partial<ControlState> {
  convertHtml?: ConvertHtml;
}

/** The directory is removed when the test run ends. */
export function createTemporaryDirectory() {
  return mkdtempSync(`${process.env.TEST_ROOT_DIRECTORY}/`);
}

/** A new device. Loading its adapters a second time imitates a relaunch. */
export function createTestDevice({
  convertHtml = convertHtmlWithoutBrowser,
  ...initialControls
}: TestDeviceOptions = {}) {
  const rootDirectory = createTemporaryDirectory();
  const controls = createControls(initialControls);
  const adapters = createNodeDevice(rootDirectory, convertHtml, controls);
  return { rootDirectory, controls, adapters };
}

/** The stores, actions and photo service of a new device. */
export function createTestContext(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  return { ...device, ...createServiceContext(device.adapters) };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
export type TestContext = ReturnType<typeof createTestContext>;
