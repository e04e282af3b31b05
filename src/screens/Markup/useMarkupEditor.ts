import { attempt } from 'es-toolkit';
import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getMarks, type MarkupAction } from 'src/domain/markup/markupHistory';
import { NO_ZOOM, type Zoom } from 'src/domain/markup/photoFrame';
import { useSetting } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import type { Mark, MarkupColor, MarkupTool } from 'src/types/markup';
import type { PhotoContent } from 'src/types/records';
import type { Settings } from 'src/types/settings';
import { useMarkupHistory } from './useMarkupHistory';

export type EditorTool = MarkupTool | 'select';

export interface MarkupEditor {
  marks: Mark[];
  selectedIndex: number | null;
  tool: EditorTool;
  /** The colour of the selected mark, or else of the next mark. */
  color: MarkupColor;
  zoom: SharedValue<Zoom>;
  canUndo: boolean;
  canRedo: boolean;
  isUnsaved: boolean;
  isRecovered: boolean;
  dispatch(action: MarkupAction): void;
  removeDraft(): void;
  selectMark(markIndex: number | null): void;
  selectTool(tool: EditorTool): void;
  selectColor(color: MarkupColor): void;
}

export function useMarkupEditor(
  photo: PhotoContent,
  canEdit: boolean,
): MarkupEditor {
  const { settings } = useServices().stores;
  const { history, isUnsaved, isRecovered, dispatch, removeDraft } =
    useMarkupHistory(photo, canEdit);
  const [tool, setTool] = useState<EditorTool>(useSetting('markupTool'));
  const [color, setColor] = useState(useSetting('markupColor'));
  const zoom = useSharedValue(NO_ZOOM);
  const { selectedIndex, versionIndex, versions } = history;
  const marks = getMarks(history);

  function storePreference(changes: Partial<Settings>): void {
    // The tools must keep working on a full disk.
    attempt(() => settings.update(changes));
  }

  return {
    marks,
    selectedIndex,
    tool,
    color: selectedIndex === null ? color : marks[selectedIndex].color,
    zoom,
    canUndo: versionIndex > 0,
    canRedo: versionIndex < versions.length - 1,
    isUnsaved,
    isRecovered,
    dispatch,
    removeDraft,
    selectMark(markIndex) {
      setTool('select');
      dispatch({ type: 'select', markIndex });
    },
    selectTool(newTool) {
      setTool(newTool);
      if (newTool === 'select') {
        dispatch({
          type: 'select',
          markIndex: selectedIndex ?? marks.length - 1,
        });
      } else {
        dispatch({ type: 'select', markIndex: null });
        storePreference({ markupTool: newTool });
      }
    },
    selectColor(newColor) {
      setColor(newColor);
      storePreference({ markupColor: newColor });
      if (selectedIndex !== null) {
        const mark = { ...marks[selectedIndex], color: newColor };
        dispatch({ type: 'replace', markIndex: selectedIndex, mark });
      }
    },
  };
}
