import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';

interface CardProps {
  children: ReactNode;
  /** Set it to false when a child, such as a Touchable, fills the card. */
  isPadded?: boolean;
  /** Matches the height of the tallest card in its CardGrid row. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = true,
  isStretched,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        isStretched && styles.stretched,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
  },
  stretched: { flexGrow: 1 },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
