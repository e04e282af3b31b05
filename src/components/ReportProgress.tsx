import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'src/theme/theme';
import { SPACING } from 'src/theme/tokens';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface ReportProgressProps {
  percent: number;
  onCancel(): void;
}

/** The spinner shows activity during a conversion, which reports no progress. */
export function ReportProgress({
  percent,
  onCancel,
}: ReportProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <ProgressBar label="Report progress" percent={percent} />
      <Button label="Cancel" variant="text" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
