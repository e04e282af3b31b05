import type { ReactElement } from 'react';
import { Section } from 'src/components/Section';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { tryAction } from 'src/hooks/toasts';
import { useSetting } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import type { Appearance } from 'src/types/settings';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function AppearanceSection(): ReactElement {
  const { settings } = useServices().stores;
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_LABELS}
        value={useSetting('appearance')}
        onChange={appearance =>
          tryAction(() => settings.update({ appearance }))
        }
      />
    </Section>
  );
}
