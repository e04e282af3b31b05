import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import type { PreviewApp } from './previewApp';

/** Resolves to the canvas of the page once the viewer has drawn it. */
export async function waitForPreview(app: PreviewApp, pageNumber = 1) {
  const canvas = app.page
    .getByTitle('PDF preview')
    .filter({ visible: true })
    .contentFrame()
    .locator(`canvas:nth-of-type(${pageNumber})[data-rendered]`);
  await canvas.waitFor({ timeout: 120_000 });
  return canvas;
}

/** Returns a page of the previewed PDF as a PNG. */
export async function readPreviewPage(app: PreviewApp, pageNumber: number) {
  const canvas = await waitForPreview(app, pageNumber);
  const dataUri = await canvas.evaluate((element: HTMLCanvasElement) =>
    element.toDataURL(),
  );
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Waits for the share request at `requestIndex`, which must be the latest. */
export async function waitForShareRequest(app: PreviewApp, requestIndex = 0) {
  const listRequests = async () => (await app.getControls()).shareRequests;
  await expect
    .poll(listRequests, { timeout: 60_000 })
    .toHaveLength(requestIndex + 1);
  return (await listRequests())[requestIndex];
}

/** Draws a row of loops on the open signature pad. */
export async function drawSignature({ page }: PreviewApp) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  for (const step of range(40)) {
    const angle = step * 0.7;
    const radius = 0.3 - step * 0.005;
    await page.mouse.move(
      x + width * (0.15 + step * 0.017 + 0.2 * radius * Math.sin(angle)),
      y + height * (0.45 + radius * Math.cos(angle)),
    );
    if (step === 0) {
      await page.mouse.down();
    }
  }
  await page.mouse.up();
}
