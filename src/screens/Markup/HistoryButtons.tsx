import type { ReactElement } from 'react';
import { RoundButton } from 'src/components/RoundButton';
import type { MarkupEditor } from './useMarkupEditor';

interface HistoryButtonsProps {
  editor: MarkupEditor;
  isDisabled: boolean;
}

export function HistoryButtons({
  editor: { marks, selectedIndex, canUndo, canRedo, dispatch },
  isDisabled,
}: HistoryButtonsProps): ReactElement {
  const hasSelection = selectedIndex !== null;
  return (
    <>
      <RoundButton
        icon="rotate-left"
        label="Undo"
        isDisabled={isDisabled || !canUndo}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <RoundButton
        icon="rotate-right"
        label="Redo"
        isDisabled={isDisabled || !canRedo}
        onPress={() => dispatch({ type: 'redo' })}
      />
      <RoundButton
        icon="trash-can"
        label={hasSelection ? 'Delete mark' : 'Clear all marks'}
        isDisabled={isDisabled || marks.length === 0}
        onPress={() =>
          dispatch({ type: hasSelection ? 'deleteSelected' : 'clear' })
        }
      />
    </>
  );
}
