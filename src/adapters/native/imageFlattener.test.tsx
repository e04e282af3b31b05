import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { StorageFullError } from 'src/domain/errors';
import {
  resetFileSystemMock,
  simulateFullDisk,
} from 'test/native/fileSystemLibraryMock';
import { createImageFlattener, FLATTEN_TIMEOUT_MS } from './imageFlattener';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const REQUEST = {
  imagePath: '/photos/a.jpg',
  width: 1800,
  height: 1200,
  overlaySvg:
    '<svg viewBox="0 0 1800 1200" width="1800" height="1200" testID="overlay"><path d="M0 0L9 9"/></svg>',
};

function getElement(testId: string) {
  return screen.getByTestId(testId, { includeHiddenElements: true });
}

function fireLayout() {
  act(() => getElement('flatten-canvas').props.onLayout());
}

function fireLoad() {
  fireEvent(getElement('flatten-image'), 'load');
}

function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function finishDrawing() {
  fireLayout();
  fireLoad();
  await advanceTime();
}

/** Returns a function that starts a request; its mock receives the outcome. */
function renderHost() {
  const { imageFlattener, FlattenHost } = createImageFlattener();
  render(<FlattenHost />);
  return function startFlattening() {
    const onSettled = jest.fn();
    act(() => {
      imageFlattener.flattenImage(REQUEST).then(onSettled, onSettled);
    });
    return onSettled;
  };
}

let startFlattening: ReturnType<typeof renderHost>;

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystemMock();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockReset().mockResolvedValue('/tmp/flat.jpg');
  startFlattening = renderHost();
});

afterEach(() => {
  jest.useRealTimers();
});

it.each(['flatten-canvas', 'flatten-image', 'overlay'])(
  'sizes %s at photo pixels divided by the pixel ratio',
  testId => {
    startFlattening();

    expect(getElement(testId)).toHaveStyle({ width: 600, height: 400 });
  },
);

it('draws the photo at full resolution without a fade', () => {
  startFlattening();

  expect(getElement('flatten-image').props).toMatchObject({
    source: { uri: 'file:///photos/a.jpg' },
    fadeDuration: 0,
    resizeMethod: 'scale',
  });
});

it('keeps the canvas in the native view hierarchy', () => {
  startFlattening();

  expect(getElement('flatten-canvas')).toHaveProp('collapsable', false);
});

it.each([
  ['layout', fireLayout],
  ['image load', fireLoad],
])('does not capture after the %s alone', async (_name, fireOneEvent) => {
  startFlattening();

  fireOneEvent();
  await advanceTime();

  expect(captureRef).not.toHaveBeenCalled();
});

it('captures a JPEG without passing a size', async () => {
  startFlattening();

  await finishDrawing();

  const [, options] = jest.mocked(captureRef).mock.calls[0];
  expect(options).toEqual({
    format: 'jpg',
    quality: 0.8,
    useRenderInContext: true,
  });
});

it.each([
  ['iOS', '/tmp/flat.jpg'],
  ['Android', 'file:///tmp/flat.jpg'],
])('returns a bare path for the %s result', async (_platform, result) => {
  jest.mocked(captureRef).mockResolvedValue(result);
  const onSettled = startFlattening();

  await finishDrawing();

  expect(onSettled).toHaveBeenCalledWith('/tmp/flat.jpg');
});

it('unmounts the canvas after the capture', async () => {
  startFlattening();

  await finishDrawing();

  expect(screen.toJSON()).toBeNull();
});

it('rejects when the photo fails to load', async () => {
  const onSettled = startFlattening();

  fireEvent(getElement('flatten-image'), 'error');
  await advanceTime();

  expect(onSettled).toHaveBeenCalledWith(
    new Error('Image failed to load: imagePath=/photos/a.jpg'),
  );
});

it('rejects when the photo never loads', async () => {
  const onSettled = startFlattening();

  await advanceTime(FLATTEN_TIMEOUT_MS);

  expect(onSettled).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'TimeoutError' }),
  );
});

it('serves the next request after a timeout', async () => {
  startFlattening();
  await advanceTime(FLATTEN_TIMEOUT_MS);

  const onSettled = startFlattening();
  await finishDrawing();

  expect(onSettled).toHaveBeenCalledWith('/tmp/flat.jpg');
});

it('reports a failed capture without free space as a full disk', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot'));
  simulateFullDisk();
  const onSettled = startFlattening();

  await finishDrawing();

  expect(onSettled).toHaveBeenCalledWith(expect.any(StorageFullError));
});
