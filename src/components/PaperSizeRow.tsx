import type { ReactElement } from 'react';
import { useSetting } from 'src/hooks/useAppState';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';
import { SegmentedRow } from './SegmentedRow';

export function PaperSizeRow(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedRow
      icon="file"
      label="Paper size"
      options={{ a4: 'A4', letter: 'Letter' }}
      value={useSetting('paperSize')}
      onChange={paperSize => updateSettings({ paperSize })}
    />
  );
}
