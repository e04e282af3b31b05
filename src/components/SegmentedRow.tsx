import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <ListRow
      icon={icon}
      title={controlProps.label}
      trailing={
        <View style={styles.control}>
          <SegmentedControl {...controlProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { maxWidth: '100%', marginVertical: -SPACING.xs },
});
