import { createMark } from 'test/support/createMark';
import { findMarkHit } from './hitTesting';

const FRAME = { left: 0, top: 0, width: 1000, height: 1000 };
const MARKS = [
  createMark('circle', [0.4, 0.4], [0.6, 0.6]),
  createMark('rectangle', [0.2, 0.2], [0.8, 0.8]),
  createMark('arrow', [0.1, 0.9], [0.5, 0.9]),
  createMark('pen', [0.9, 0.1], [0.92, 0.12]),
];

it.each([
  ['inside a circle that a later rectangle surrounds', 500, 500, 0],
  ['on the side of a rectangle', 190, 500, 1],
  ['beside a horizontal arrow', 300, 920, 2],
  ['on a short pen stroke', 910, 110, 3],
  ['away from every mark', 50, 50, undefined],
])('finds the mark for a touch %s', (_name, x, y, expectedIndex) => {
  expect(findMarkHit(MARKS, null, { x, y }, FRAME)?.markIndex).toBe(
    expectedIndex,
  );
});

it('finds a handle of the selected mark', () => {
  expect(findMarkHit(MARKS, 0, { x: 610, y: 610 }, FRAME)).toEqual({
    markIndex: 0,
    handleIndex: 1,
  });
});

it('finds no handle on a mark that is not selected', () => {
  expect(findMarkHit(MARKS, 0, { x: 200, y: 200 }, FRAME)).toEqual({
    markIndex: 1,
    handleIndex: null,
  });
});

it('moves a small selected mark by its centre', () => {
  expect(findMarkHit(MARKS, 3, { x: 910, y: 110 }, FRAME)).toEqual({
    markIndex: 3,
    handleIndex: null,
  });
});
