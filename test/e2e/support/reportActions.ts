import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import type { PreviewApp } from './previewApp';

export async function waitForPreview(app: PreviewApp) {
  const firstPage = app.page
    .getByTitle('PDF preview')
    .filter({ visible: true })
    .contentFrame()
    .locator('canvas[data-rendered]')
    .first();
  await firstPage.waitFor({ timeout: 120_000 });
}

/** Waits for the share sheet to open, and returns what it received. */
export async function waitForShareRequest(app: PreviewApp) {
  const listRequests = async () => (await app.getControls()).shareRequests;
  await expect.poll(listRequests, { timeout: 60_000 }).toHaveLength(1);
  return (await listRequests())[0];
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
