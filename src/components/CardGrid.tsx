import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from 'src/hooks/useLayout';
import { SPACING } from 'src/theme/tokens';

/** One column on a phone, and two in a wide layout. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  const width = useIsWideLayout() ? '50%' : '100%';
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, { width }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
