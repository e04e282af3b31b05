import { range } from 'es-toolkit';
import { addIssue, addPhoto, addProject } from 'dev/sampleData/builders';
import { interpolatePoint } from 'src/domain/markup/geometry';
import type { ServiceContext } from 'src/services/serviceContext';
import type { Point } from 'src/types/markup';
import type { PreviewApp } from './previewApp';

const MOVE_STEP_COUNT = 6;

/** A position as fractions of the photo's width and height. */
export type PhotoCoordinates = [x: number, y: number];

export function addIssueWithPhoto(context: ServiceContext) {
  return addPhoto(context, addIssue(context, addProject(context).id).id);
}

/** Stores one issue with one unmarked photo. */
export function seedPhoto(app: PreviewApp) {
  return addIssueWithPhoto(app.loadContext());
}

/** Launches the app and opens the photo of `seedPhoto` in markup. */
export async function openSavedPhoto(app: PreviewApp) {
  await app.launch();
  await app.openProject();
  await app.pressButton(/Crack in plaster/);
  await app.pressButton('Photo 1');
}

async function getPagePositions(
  app: PreviewApp,
  coordinates: PhotoCoordinates[],
) {
  const box = (await app.page.getByTestId('markup-photo').boundingBox())!;
  return coordinates.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
}

/** Makes one stroke through `coordinates` on the markup screen. */
export async function dragOnPhoto(
  app: PreviewApp,
  ...coordinates: PhotoCoordinates[]
) {
  const { mouse } = app.page;
  const [start, ...waypoints] = await getPagePositions(app, coordinates);
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of waypoints) {
    await mouse.move(x, y, { steps: MOVE_STEP_COUNT });
  }
  await mouse.up();
}

/** Draws one circle on the markup screen and saves the markup. */
export async function circleDefect(app: PreviewApp) {
  await dragOnPhoto(app, [0.3, 0.2], [0.7, 0.8]);
  await app.pressButton('Save');
}

/**
 * Zooms to 3× about the photo's centre with real touch events. Like a hand,
 * the first finger moves before the second lands, and again after it lifts.
 */
export async function pinchPhoto(app: PreviewApp) {
  const [landing, firstStart, firstEnd, secondStart, secondEnd, lifting] =
    await getPagePositions(app, [
      [0.3, 0.4],
      [0.4, 0.5],
      [0.2, 0.5],
      [0.6, 0.5],
      [0.8, 0.5],
      [0.3, 0.5],
    ]);
  const session = await app.page.context().newCDPSession(app.page);

  async function sendTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    positionsById: Record<number, Point>,
  ) {
    const touchPoints = Object.entries(positionsById).map(([id, position]) => ({
      ...position,
      id: Number(id),
    }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await sendTouches('touchStart', { 0: landing });
  await sendTouches('touchMove', { 0: firstStart });
  await sendTouches('touchStart', { 0: firstStart, 1: secondStart });
  for (const step of range(1, MOVE_STEP_COUNT + 1)) {
    await sendTouches('touchMove', {
      0: interpolatePoint(firstStart, firstEnd, step / MOVE_STEP_COUNT),
      1: interpolatePoint(secondStart, secondEnd, step / MOVE_STEP_COUNT),
    });
  }
  await sendTouches('touchEnd', { 1: secondEnd });
  await sendTouches('touchMove', {
    0: interpolatePoint(firstEnd, lifting, 0.5),
  });
  await sendTouches('touchMove', { 0: lifting });
  await sendTouches('touchEnd', {});
}
