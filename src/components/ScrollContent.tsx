import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortLayout } from 'src/hooks/useLayout';
import { GUTTER, SIZES, SPACING } from 'src/theme/tokens';

/** Leaves room for the ActionBar and for one row below the focused field. */
const FOCUSED_FIELD_OFFSET = 160;

interface ScrollContentProps {
  children: ReactNode;
  /** Fills a wide screen, for a CardGrid. The default is one centred column. */
  isFullWidth?: boolean;
  hasFloatingButton?: boolean;
}

/** The scrolling body of a screen. It keeps the focused field in view. */
export function ScrollContent({
  children,
  isFullWidth,
  hasFloatingButton,
}: ScrollContentProps): ReactElement {
  const bottomOffset = useIsShortLayout() ? GUTTER : FOCUSED_FIELD_OFFSET;
  const clearance = hasFloatingButton ? SIZES.control + GUTTER : 0;
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER + clearance;
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View
        style={[
          styles.content,
          !isFullWidth && styles.column,
          { paddingBottom },
        ]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1, alignItems: 'center' },
  content: {
    flexGrow: 1,
    width: '100%',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
  },
  column: { maxWidth: SIZES.maxColumnWidth },
});
