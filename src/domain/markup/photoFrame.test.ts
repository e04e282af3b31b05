import {
  getFrame,
  MAX_ZOOM,
  NO_ZOOM,
  toPhotoPoint,
  updateZoom,
} from './photoFrame';

const PHOTO = { width: 2000, height: 1000 };
const VIEWPORT = { width: 400, height: 400 };

function createTouches(...xValues: number[]) {
  return xValues.map(x => ({ x, y: 200 }));
}

function getPinchedFrame(
  startXValues: number[],
  endXValues: number[],
  zoom = NO_ZOOM,
) {
  return getFrame(
    PHOTO,
    VIEWPORT,
    updateZoom(
      PHOTO,
      VIEWPORT,
      zoom,
      createTouches(...startXValues),
      createTouches(...endXValues),
    ),
  );
}

it('fits and centres the whole photo', () => {
  expect(getFrame(PHOTO, VIEWPORT, NO_ZOOM)).toEqual({
    left: 0,
    top: 100,
    width: 400,
    height: 200,
  });
});

it('keeps the point between the fingers in place while zooming', () => {
  const frame = getPinchedFrame([80, 120], [20, 180]);

  expect(toPhotoPoint({ x: 100, y: 200 }, frame)).toEqual({ x: 0.25, y: 0.5 });
});

it.each([
  [[190, 210], [0, 400], VIEWPORT.width * MAX_ZOOM],
  [[0, 400], [200, 200], VIEWPORT.width],
])('limits the zoom of a pinch from %j to %j', (start, end, expectedWidth) => {
  expect(getPinchedFrame(start, end).width).toBe(expectedWidth);
});

it.each([
  [250, -150],
  [5000, 0],
  [-5000, -400],
])(
  'pans to x=%d without passing the edge of the photo',
  (endX, expectedLeft) => {
    expect(getPinchedFrame([200], [endX], { ...NO_ZOOM, scale: 2 }).left).toBe(
      expectedLeft,
    );
  },
);
