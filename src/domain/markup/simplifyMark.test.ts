import { range } from 'es-toolkit';
import { createMark } from 'test/support/createMark';
import { simplifyMark } from './simplifyMark';

const FRAME = { left: 20, top: 50, width: 400, height: 400 };

it('reduces a straight stroke to its ends', () => {
  const points = range(101).map(index => ({ x: index / 100, y: 0.5 }));

  expect(simplifyMark({ ...createMark('pen'), points }, FRAME)).toEqual(
    createMark('pen', [0, 0.5], [1, 0.5]),
  );
});

it.each([
  [400, 2],
  [2000, 3],
])(
  'keeps the detail that is visible at a size of %d points',
  (size, expectedCount) => {
    const stroke = createMark('pen', [0.1, 0.5], [0.2, 0.501], [0.3, 0.5]);

    const { points } = simplifyMark(stroke, {
      ...FRAME,
      width: size,
      height: size,
    });

    expect(points).toHaveLength(expectedCount);
  },
);

it('rounds coordinates to four decimals', () => {
  expect(
    simplifyMark(createMark('arrow', [1 / 3, 0], [1, 2 / 3]), FRAME),
  ).toEqual(createMark('arrow', [0.3333, 0], [1, 0.6667]));
});
