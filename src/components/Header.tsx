import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from 'src/theme/tokens';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

const MAX_HEADER_FONT_SCALE = 1.4;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  isLarge?: boolean;
  /** Shows a back arrow. */
  onBack?(): void;
  /** Shows a cross. */
  onClose?(): void;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isLarge,
  onBack,
  onClose,
  children,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <RoundButton icon="arrow-left" label="Back" onPress={onBack} />
      )}
      {onClose && <RoundButton icon="xmark" label="Close" onPress={onClose} />}
      <View style={styles.titles}>
        {title !== undefined && (
          <Typography
            role="heading"
            variant={isLarge ? 'display' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Typography>
        )}
        {subtitle !== undefined && (
          <Typography
            variant="secondary"
            color="mutedForeground"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Typography>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
