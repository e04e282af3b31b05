// Generates the app icons and the splash screens of both platforms from logo.svg.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

const LOGO_PATH = 'scripts/logo.svg';
const BACKGROUND_COLOR = '#0A3D27';
const SPLASH_LOGO_WIDTH_DP = 128;
const IOS_ICON_PATH =
  'ios/SnaggingAudit/Images.xcassets/AppIcon.appiconset/icon.png';
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_PIXEL_RATIOS = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// The logo's share of an icon's width. A launcher may crop an adaptive icon of
// 108 dp to a circle of 66 dp.
const FULL_ICON_LOGO_RATIO = 0.76;
const ADAPTIVE_ICON_LOGO_RATIO = 0.48;

/** Centres the logo on a transparent square of `size` pixels. */
function renderLogo(size: number, logoRatio: number): Promise<Buffer> {
  const margin = Math.round((size * (1 - logoRatio)) / 2);
  return sharp(LOGO_PATH)
    .resize(size - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    })
    .png()
    .toBuffer();
}

function addBackground(logo: Buffer): Sharp {
  return sharp(logo).flatten({ background: BACKGROUND_COLOR });
}

/** Keeps the logo's white areas, since Android tints an icon by its alpha. */
async function createSilhouette(logo: Buffer): Promise<Sharp> {
  // The green channel is 255 for white and below 64 for every other colour.
  const greenChannel = await addBackground(logo)
    .extractChannel('green')
    .toBuffer();
  const { data: alphaChannel, info } = await sharp(greenChannel)
    .linear(1.5, -96)
    .toColourspace('b-w')
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return sharp({
    create: { width, height, channels: 3, background: 'white' },
  }).joinChannel(alphaChannel);
}

function cropToCircle(image: Sharp, size: number): Sharp {
  const mask = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
  return image.composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

async function writePng(path: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.png().toFile(path);
}

async function writeAndroidIcons(
  density: string,
  pixelRatio: number,
): Promise<void> {
  const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;

  const legacySize = 48 * pixelRatio;
  const legacyLogo = await renderLogo(legacySize, FULL_ICON_LOGO_RATIO);
  await writePng(
    `${mipmapDirectory}/ic_launcher.png`,
    cropToCircle(addBackground(legacyLogo), legacySize),
  );

  const adaptiveLogo = await renderLogo(
    108 * pixelRatio,
    ADAPTIVE_ICON_LOGO_RATIO,
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_foreground.png`,
    sharp(adaptiveLogo),
  );
  await writePng(
    `${mipmapDirectory}/ic_launcher_monochrome.png`,
    await createSilhouette(adaptiveLogo),
  );

  const notificationLogo = await renderLogo(24 * pixelRatio, 1);
  await writePng(
    `${drawableDirectory}/ic_notification.png`,
    await createSilhouette(notificationLogo),
  );
}

function writeSplashScreens(): void {
  const manifest = readFileSync(ANDROID_MANIFEST_PATH);
  execFileSync(
    'react-native-bootsplash',
    [
      'generate',
      LOGO_PATH,
      '--platforms=android,ios',
      `--background=${BACKGROUND_COLOR}`,
      `--logo-width=${SPLASH_LOGO_WIDTH_DP}`,
      // Untracked: only an animated splash uses these assets.
      '--assets-output=.cache/bootsplash',
    ],
    { stdio: 'inherit' },
  );
  // The generator rewrites the manifest without its comments.
  writeFileSync(ANDROID_MANIFEST_PATH, manifest);
}

async function generateIcons(): Promise<void> {
  const iosLogo = await renderLogo(1024, FULL_ICON_LOGO_RATIO);
  await writePng(IOS_ICON_PATH, addBackground(iosLogo));
  for (const [density, pixelRatio] of Object.entries(ANDROID_PIXEL_RATIOS)) {
    await writeAndroidIcons(density, pixelRatio);
  }
  writeSplashScreens();
}

generateIcons();
