import { createMark } from 'test/support/createMark';
import {
  createMarkupHistory,
  getMarks,
  reduceMarkupHistory,
  type MarkupAction,
} from './markupHistory';

const CIRCLE = createMark('circle', [0, 0], [1, 1]);
const ARROW = createMark('arrow', [0, 0], [1, 1]);
const STROKE = createMark('pen', [0, 0], [1, 1]);
const UNDO: MarkupAction = { type: 'undo' };
const REDO: MarkupAction = { type: 'redo' };

/** Starts with a circle and a selected arrow. */
function applyActions(...actions: MarkupAction[]) {
  return actions.reduce(reduceMarkupHistory, {
    ...createMarkupHistory([CIRCLE, ARROW]),
    selectedIndex: 1,
  });
}

describe.each([
  [{ type: 'add', mark: STROKE }, [CIRCLE, ARROW, STROKE]],
  [{ type: 'replace', markIndex: 0, mark: STROKE }, [STROKE, ARROW]],
  [{ type: 'deleteSelected' }, [CIRCLE]],
  [{ type: 'clear' }, []],
] as const)('action %#', (action, expectedMarks) => {
  it(`applies ${action.type}`, () => {
    expect(getMarks(applyActions(action))).toEqual(expectedMarks);
  });

  it(`undoes ${action.type}`, () => {
    expect(getMarks(applyActions(action, UNDO))).toEqual([CIRCLE, ARROW]);
  });

  it(`redoes ${action.type}`, () => {
    expect(getMarks(applyActions(action, UNDO, REDO))).toEqual(expectedMarks);
  });
});

it('has nothing to redo after a new edit', () => {
  const history = applyActions(
    { type: 'clear' },
    UNDO,
    { type: 'add', mark: STROKE },
    REDO,
  );

  expect(getMarks(history)).toEqual([CIRCLE, ARROW, STROKE]);
});

it('ignores an undo before the first edit', () => {
  expect(applyActions(UNDO)).toEqual(applyActions());
});

it('adds no undo step for an edit that changes nothing', () => {
  expect(
    applyActions({ type: 'replace', markIndex: 1, mark: { ...ARROW } })
      .versions,
  ).toHaveLength(1);
});

it('never selects a mark that is absent', () => {
  expect(
    applyActions({ type: 'clear' }, { type: 'select', markIndex: 1 })
      .selectedIndex,
  ).toBeNull();
});
