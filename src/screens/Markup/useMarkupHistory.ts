import { attempt, isEqual } from 'es-toolkit';
import { useEffect, useReducer, useState } from 'react';
import {
  createMarkupHistory,
  getMarks,
  reduceMarkupHistory,
  type MarkupAction,
  type MarkupHistory,
} from 'src/domain/markup/markupHistory';
import { useWorkspace } from 'src/hooks/useWorkspace';
import type { PhotoContent } from 'src/types/records';

interface StoredMarkupHistory {
  history: MarkupHistory;
  isUnsaved: boolean;
  /** True while the marks are those of a recovered draft. */
  isRecovered: boolean;
  dispatch(action: MarkupAction): void;
  removeDraft(): void;
}

/** The undo history. Unsaved marks are persisted as a draft after each change. */
export function useMarkupHistory(
  { id, markup }: PhotoContent,
  canEdit: boolean,
): StoredMarkupHistory {
  const { markupDrafts } = useWorkspace();
  const [initialHistory] = useState(() => {
    const draft = canEdit ? markupDrafts.getState()[id] : undefined;
    return createMarkupHistory(markup, draft?.markup);
  });
  const [history, dispatch] = useReducer(reduceMarkupHistory, initialHistory);
  const marks = getMarks(history);
  const isUnsaved = history.versionIndex > 0 && !isEqual(marks, markup);

  useEffect(() => {
    // Drawing must keep working on a full disk.
    attempt(() => {
      if (isUnsaved) {
        markupDrafts.setItem({ id, markup: marks });
      } else if (canEdit) {
        markupDrafts.removeItem(id);
      }
    });
  }, [markupDrafts, id, marks, isUnsaved, canEdit]);

  return {
    history,
    isUnsaved,
    isRecovered: isUnsaved && marks === getMarks(initialHistory),
    dispatch,
    removeDraft: () => attempt(() => markupDrafts.removeItem(id)),
  };
}
