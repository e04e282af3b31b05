import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'src/components/Card';
import { EmptyState } from 'src/components/EmptyState';
import { Icon } from 'src/components/Icon';
import { Typography } from 'src/components/Typography';
import { useCurrentTime, useSession } from 'src/hooks/useAppState';
import { getPlanSummary } from 'src/screens/Settings/planSummary';
import { SPACING } from 'src/theme/tokens';
import { BENEFITS } from './offerText';

export function PremiumConfirmation({
  title,
}: {
  title: string;
}): ReactElement {
  const { entitlement } = useSession();
  const { description } = getPlanSummary(entitlement, useCurrentTime());
  return (
    <EmptyState icon="crown" title={title} message={description}>
      <Card style={styles.card}>
        {BENEFITS.map(({ label }) => (
          <View key={label} style={styles.benefit}>
            <Icon name="circle-check" color="primary" />
            <Typography variant="control">{label}</Typography>
          </View>
        ))}
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
