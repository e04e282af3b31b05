import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { memoize } from 'es-toolkit';
import {
  PHONE_VIEWPORT,
  TABLET_VIEWPORT,
  type PreviewApp,
} from 'test/e2e/support/previewApp';

const PHONE = {
  viewport: PHONE_VIEWPORT,
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 1,
} as const;
const TABLET = {
  ...PHONE,
  viewport: TABLET_VIEWPORT,
  insets: { top: 24, bottom: 20 },
};

const VARIANTS = {
  'phone-light': PHONE,
  'phone-dark': { ...PHONE, colorScheme: 'dark' },
  small: {
    ...PHONE,
    viewport: { width: 320, height: 568 },
    insets: { top: 20 },
  },
  'large-text': { ...PHONE, fontScale: 2 },
  landscape: {
    ...PHONE,
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  'tablet-light': TABLET,
  'tablet-dark': { ...TABLET, colorScheme: 'dark' },
} as const;

type VariantName = keyof typeof VARIANTS;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

/** A control's hit slop of 4 pt on each side brings this to 48 pt. */
const MIN_CONTROL_SIZE = 40;

async function applyVariant(app: PreviewApp, name: VariantName) {
  const { viewport, insets, colorScheme, fontScale } = VARIANTS[name];
  const session = await getDevToolsSession(app);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await app.page.setViewportSize(viewport);
  await app.page.emulateMedia({ colorScheme });
  await app.setControls({ fontScale });
}

// The inset override lasts only as long as its session.
const getDevToolsSession = memoize((app: PreviewApp) =>
  app.page.context().newCDPSession(app.page),
);

/** Repeats the screenshot until two in a row are equal, so images have loaded. */
async function saveStableScreenshot(app: PreviewApp, path: string) {
  let previousImage: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const image = await app.page.screenshot({ path, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [250], timeout: 30_000 });
}

async function listAccessibilityFaults({ page }: PreviewApp) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('iframe')
    .exclude('[aria-hidden=true]')
    .withRules(ACCESSIBILITY_RULES)
    .setLegacyMode()
    .analyze();
  const smallControls = await page
    .getByRole('button')
    .or(page.getByRole('radio'))
    .or(page.getByRole('checkbox'))
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(
            element =>
              `touch-target: ${element.ariaLabel ?? element.textContent}`,
          ),
      MIN_CONTROL_SIZE,
    );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}`),
    ),
    ...smallControls,
  ];
}

/**
 * Saves the current state as `{variant}/{stateName}.png` for each variant, and
 * checks its labels, contrast and touch targets. SCREENSHOT_VARIANTS selects
 * variants by a comma-separated list of names.
 */
export async function captureState(app: PreviewApp, stateName: string) {
  const { SCREENSHOT_DIRECTORY, SCREENSHOT_VARIANTS } = process.env;
  const names = (SCREENSHOT_VARIANTS?.split(',') ??
    Object.keys(VARIANTS)) as VariantName[];
  for (const name of names) {
    await applyVariant(app, name);
    await saveStableScreenshot(
      app,
      `${SCREENSHOT_DIRECTORY}/${name}/${stateName}.png`,
    );
    if (name === 'phone-light') {
      expect.soft(await listAccessibilityFaults(app), stateName).toEqual([]);
    }
  }
  await applyVariant(app, 'phone-light');
}
