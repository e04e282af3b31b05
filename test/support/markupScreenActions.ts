import { act, fireEvent, screen } from '@testing-library/react-native';
import type {
  GestureTouchEvent,
  PanGesture,
} from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createMark } from './createMark';
import { createSavedIssueContext } from './draftContext';
import { makeGroupReadOnly } from './memberships';
import { pressButton } from './renderApp';
import { renderIssueList } from './renderIssueList';

/** The shape of the test photo, which therefore fills it. */
const VIEWPORT = { width: 400, height: 300 };
export const CIRCLE = createMark('circle', [0.2, 0.2], [0.5, 0.6]);

type TouchCallback = `onTouches${'Down' | 'Move' | 'Up' | 'Cancel'}`;

/** Each of `coordinates` is one finger, as fractions of the viewport. */
export async function sendTouches(
  callback: TouchCallback,
  ...coordinates: number[][]
) {
  const { config } = getByGestureTestId('markup-gesture') as PanGesture;
  const allTouches = coordinates.map(([x, y]) => ({
    x: x * VIEWPORT.width,
    y: y * VIEWPORT.height,
  }));
  await act(async () =>
    config[callback]?.({ allTouches } as GestureTouchEvent),
  );
}

export async function dragFinger(start: number[], end = start) {
  await sendTouches('onTouchesDown', start);
  await sendTouches('onTouchesMove', end);
  await sendTouches('onTouchesUp', end);
}

export async function openPhoto() {
  await pressButton('Photo 1');
  const viewport = await screen.findByTestId('markup-viewport');
  await act(async () =>
    fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT } }),
  );
}

/** Opens a saved photo that is marked with CIRCLE. */
export async function renderMarkup({ isViewer = false } = {}) {
  const context = await createSavedIssueContext(1);
  context.actions.updatePhoto(context.photoIds[0], { markup: [CIRCLE] });
  if (isViewer) {
    makeGroupReadOnly(context, context.groupId);
  }
  const app = await renderIssueList(context);
  await pressButton(/Loose hinge/);
  await openPhoto();
  const readMarkup = () => app.readStorage().listSavedPhotos()[0].markup;
  async function saveMarkup() {
    await pressButton('Save');
    await screen.findByLabelText('Title');
    return readMarkup();
  }
  return { ...app, readMarkup, saveMarkup };
}

export function expectMarks(description: string) {
  expect(screen.getByRole('img')).toHaveAccessibleName(
    `Photo with ${description}`,
  );
}
