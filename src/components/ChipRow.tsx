import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACING } from 'src/theme/tokens';

interface ChipRowProps {
  label: string;
  children: ReactNode;
}

/** Scrolls chips from edge to edge inside a parent that has the gutter. */
export function ChipRow({ label, children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      role="group"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
});
