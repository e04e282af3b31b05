import type { ReactElement } from 'react';
import { useSetting } from 'src/hooks/useAppState';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';
import { SwitchRow } from './SwitchRow';

interface IncludeCompletedRowProps {
  /** True for the Complete filter. */
  isForcedOn?: boolean;
}

export function IncludeCompletedRow({
  isForcedOn = false,
}: IncludeCompletedRowProps): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="circle-check"
      title="Include completed issues"
      subtitle={isForcedOn ? 'Always on with the Complete filter' : undefined}
      isOn={useSetting('includeCompleted') || isForcedOn}
      isDisabled={isForcedOn}
      onChange={includeCompleted => updateSettings({ includeCompleted })}
    />
  );
}
