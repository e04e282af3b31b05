import { isEqual } from 'es-toolkit';
import type { Mark } from 'src/types/markup';

export interface MarkupHistory {
  /** Every version of the marks, oldest first. */
  versions: Mark[][];
  versionIndex: number;
  selectedIndex: number | null;
}

export type MarkupAction =
  | { type: 'add'; mark: Mark }
  | { type: 'replace'; markIndex: number; mark: Mark }
  | { type: 'select'; markIndex: number | null }
  | { type: 'deleteSelected' | 'clear' | 'undo' | 'redo' };

/** `draftMarks` that differ from `savedMarks` become an edit that can be undone. */
export function createMarkupHistory(
  savedMarks: Mark[],
  draftMarks: Mark[] = savedMarks,
): MarkupHistory {
  return addVersion(
    { versions: [savedMarks], versionIndex: 0, selectedIndex: null },
    draftMarks,
  );
}

export function getMarks({ versions, versionIndex }: MarkupHistory): Mark[] {
  return versions[versionIndex];
}

function addVersion(
  history: MarkupHistory,
  marks: Mark[],
  selectedIndex: number | null = null,
): MarkupHistory {
  if (isEqual(marks, getMarks(history))) {
    return { ...history, selectedIndex };
  }
  const versionIndex = history.versionIndex + 1;
  const versions = [...history.versions.slice(0, versionIndex), marks];
  return { versions, versionIndex, selectedIndex };
}

function restoreVersion(
  history: MarkupHistory,
  versionIndex: number,
): MarkupHistory {
  return versionIndex in history.versions
    ? { ...history, versionIndex, selectedIndex: null }
    : history;
}

export function reduceMarkupHistory(
  history: MarkupHistory,
  action: MarkupAction,
): MarkupHistory {
  const marks = getMarks(history);
  const { versionIndex, selectedIndex } = history;
  switch (action.type) {
    case 'add':
      return addVersion(history, [...marks, action.mark]);
    case 'replace':
      return addVersion(
        history,
        marks.map((mark, index) =>
          index === action.markIndex ? action.mark : mark,
        ),
        selectedIndex,
      );
    case 'select':
      // The UI thread can report a mark that an undo has just removed.
      return action.markIndex === null || action.markIndex in marks
        ? { ...history, selectedIndex: action.markIndex }
        : history;
    case 'deleteSelected':
      return addVersion(
        history,
        marks.filter((_mark, index) => index !== selectedIndex),
      );
    case 'clear':
      return addVersion(history, []);
    case 'undo':
      return restoreVersion(history, versionIndex - 1);
    case 'redo':
      return restoreVersion(history, versionIndex + 1);
  }
}
