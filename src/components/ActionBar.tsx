import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortLayout } from 'src/hooks/useLayout';
import { createStylesHook } from 'src/theme/theme';
import { GUTTER, SIZES, SPACING } from 'src/theme/tokens';

/**
 * The screen's main actions. Its buttons wrap, and it stays above the keyboard
 * except on a short layout.
 */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsShortLayout();
  return (
    <KeyboardStickyView
      enabled={!isShort}
      offset={{ opened: bottom }}
      style={[
        styles.bar,
        isShort && styles.landscapeBar,
        { paddingBottom: bottom },
      ]}
    >
      <View style={styles.actions}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // The side insets keep the bar from reaching the edges of the screen.
  landscapeBar: { backgroundColor: colors.background },
  actions: {
    width: '100%',
    maxWidth: SIZES.maxColumnWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
}));
