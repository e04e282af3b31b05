import type { ReactElement } from 'react';
import { Section } from 'src/components/Section';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { useSetting } from 'src/hooks/useAppState';
import { useUpdateSettings } from 'src/hooks/useUpdateSettings';
import type { Appearance } from 'src/types/settings';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function AppearanceSection(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_LABELS}
        value={useSetting('appearance')}
        onChange={appearance => updateSettings({ appearance })}
      />
    </Section>
  );
}
