import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import { SPACING } from 'src/theme/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { SegmentedControl } from './SegmentedControl';

type SegmentedRowProps<Value extends string> = ComponentProps<
  typeof SegmentedControl<Value>
> & { icon: IconName };

/** A list row with a SegmentedControl at its trailing edge. */
export function SegmentedRow<Value extends string>({
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      icon={icon}
      title={controlProps.label}
      trailing={
        <View style={[styles.control, !isNarrow && styles.inline]}>
          <SegmentedControl {...controlProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { maxWidth: '100%' },
  inline: { marginVertical: -SPACING.xs },
});
