import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from 'src/theme/tokens';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

interface ReportProgressProps {
  percent: number;
  onCancel(): void;
}

/** The spinner shows activity during a conversion, which reports no progress. */
export function ReportProgress({
  percent,
  onCancel,
}: ReportProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      <Spinner />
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
