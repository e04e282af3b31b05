import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from 'src/theme/theme';
import { SPACING } from 'src/theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          hitSlop={SPACING.md}
          trackColor={{ false: colors.inputOutline, true: colors.primary }}
          ios_backgroundColor={colors.inputOutline}
          thumbColor={colors.onSummary}
          onValueChange={onChange}
        />
      }
    />
  );
}
