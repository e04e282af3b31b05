import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortLayout } from 'src/hooks/useLayout';
import { createStylesHook } from 'src/theme/theme';
import { DURATIONS_MS, GUTTER, RADII, SPACING } from 'src/theme/tokens';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

export interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Fixed above the keyboard. On a short layout it scrolls with the content. */
  footer?: ReactNode;
  /** Removes the content's padding, for ListRow children. */
  isList?: boolean;
}

/** Open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
  footer,
  isList,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const paddingBottom = (isKeyboardVisible ? 0 : insets.bottom) + SPACING.md;
  // Above the keyboard, a short screen has room for one field and nothing else.
  const isShort = useIsShortLayout();
  const header = (
    <View style={styles.header}>
      <Typography role="heading" variant="heading" numberOfLines={2}>
        {title}
      </Typography>
      <RoundButton icon="xmark" label="Close" onPress={onClose} />
    </View>
  );
  const footerView = footer && <View style={styles.footer}>{footer}</View>;

  return (
    <Overlay position="bottom" onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        entering={FadeInDown.duration(DURATIONS_MS.normal)}
        style={[styles.sheet, { paddingBottom }]}
      >
        {!isShort && header}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {isShort && header}
          <View style={!isList && styles.content}>{children}</View>
          {isShort && footerView}
        </ScrollView>
        {!isShort && footerView}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: GUTTER,
    paddingBottom: SPACING.sm,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
  },
}));
