import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { GUTTER, SPACING } from 'src/theme/tokens';

/** Scrolls the enclosing row so that the chip with this layout is centred. */
export const CenterChipContext = createContext(
  (_layout: LayoutRectangle) => {},
);

interface ChipRowProps {
  label: string;
  children: ReactNode;
}

/** Scrolls chips from edge to edge inside a parent that has the gutter. */
export function ChipRow({ label, children }: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const rowWidth = useRef(Infinity);
  const centerChip = useCallback(({ x, width }: LayoutRectangle) => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, x + (width - rowWidth.current) / 2),
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={event => {
        rowWidth.current = event.nativeEvent.layout.width;
      }}
      role="group"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <CenterChipContext value={centerChip}>{children}</CenterChipContext>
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
