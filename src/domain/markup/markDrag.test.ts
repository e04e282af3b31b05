import fc from 'fast-check';
import type { Mark, MarkupTool } from 'src/types/markup';
import { createMark } from 'test/support/createMark';
import type { MarkHit } from './hitTesting';
import { startMarkDrag, updateMarkDrag } from './markDrag';
import { simplifyMark } from './simplifyMark';

const FRAME = { left: 0, top: 0, width: 1000, height: 1000 };
const BODY_HIT = { markIndex: 0, handleIndex: null };
const END_HANDLE_HIT = { markIndex: 0, handleIndex: 1 };
const CIRCLE = createMark('circle', [0.2, 0.2], [0.4, 0.6]);

function dragMark(mark: Mark, hit: MarkHit | null, ...positions: number[][]) {
  const [start, ...moves] = positions.map(([x, y]) => ({ x, y }));
  const drag = moves.reduce(
    (current, position) => updateMarkDrag(current, position, FRAME),
    startMarkDrag(mark, hit, start),
  );
  return simplifyMark(drag.mark, FRAME);
}

describe('drawing', () => {
  it.each<MarkupTool>(['arrow', 'circle', 'rectangle'])(
    'spans the %s from the first position to the last',
    tool => {
      const mark = dragMark(
        createMark(tool, [0.1, 0.1]),
        null,
        [100, 100],
        [900, 200],
        [500, 700],
      );

      expect(mark).toEqual(createMark(tool, [0.1, 0.1], [0.5, 0.7]));
    },
  );

  it('follows every turn with the pen', () => {
    const mark = dragMark(
      createMark('pen', [0.1, 0.1]),
      null,
      [100, 100],
      [900, 200],
      [500, 700],
    );

    expect(mark).toEqual(createMark('pen', [0.1, 0.1], [0.9, 0.2], [0.5, 0.7]));
  });
});

describe('moving', () => {
  it('moves the mark by the distance of the drag', () => {
    expect(dragMark(CIRCLE, BODY_HIT, [300, 300], [400, 250])).toEqual(
      createMark('circle', [0.3, 0.15], [0.5, 0.55]),
    );
  });

  it('keeps the size of a mark that reaches the edge', () => {
    expect(dragMark(CIRCLE, BODY_HIT, [300, 300], [5000, 300])).toEqual(
      createMark('circle', [0.8, 0.2], [1, 0.6]),
    );
  });

  it('ignores a movement within the tap slop', () => {
    expect(dragMark(CIRCLE, BODY_HIT, [300, 300], [302, 301])).toEqual(CIRCLE);
  });
});

describe('resizing', () => {
  it('keeps the opposite corner fixed', () => {
    expect(dragMark(CIRCLE, END_HANDLE_HIT, [410, 610], [810, 710])).toEqual(
      createMark('circle', [0.2, 0.2], [0.8, 0.7]),
    );
  });

  it('keeps the direction of an arrow that points up and left', () => {
    const arrow = createMark('arrow', [0.8, 0.8], [0.5, 0.5]);

    expect(dragMark(arrow, END_HANDLE_HIT, [500, 500], [100, 200])).toEqual(
      createMark('arrow', [0.8, 0.8], [0.1, 0.2]),
    );
  });

  it('scales every point of a pen stroke', () => {
    const stroke = createMark('pen', [0, 0], [0.1, 0.4], [0.2, 0]);

    expect(dragMark(stroke, END_HANDLE_HIT, [200, 400], [400, 200])).toEqual(
      createMark('pen', [0, 0], [0.2, 0.2], [0.4, 0]),
    );
  });

  it('does not shrink a mark to a point', () => {
    expect(dragMark(CIRCLE, END_HANDLE_HIT, [400, 600], [200, 200])).toEqual(
      CIRCLE,
    );
  });
});

it('keeps every point on the photo, whatever the drag', () => {
  const coordinate = fc.integer({ min: -2000, max: 3000 });
  const positions = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 2,
  });
  const marks = fc.constantFrom(
    CIRCLE,
    createMark('pen', [0.2, 0.5], [0.7, 0.5]),
  );
  const hits = fc.constantFrom<MarkHit | null>(null, BODY_HIT, END_HANDLE_HIT);

  fc.assert(
    fc.property(marks, hits, positions, (mark, hit, path) =>
      dragMark(mark, hit, ...path).points.every(
        ({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1,
      ),
    ),
  );
});
