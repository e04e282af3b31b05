import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';

/** The dark green card at the top of a screen. Its text uses `onSummary`. */
export function SummaryCard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createStylesHook(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.summary,
    borderRadius: RADII.card + SPACING.xs,
  },
}));
