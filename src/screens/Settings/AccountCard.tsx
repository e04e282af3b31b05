import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { IconTile } from 'src/components/IconTile';
import { ListRow } from 'src/components/ListRow';
import { Typography } from 'src/components/Typography';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useCurrentTime, useSession } from 'src/hooks/useAppState';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import { SPACING } from 'src/theme/tokens';
import { getPlanSummary } from './planSummary';

export function AccountCard(): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const { account, entitlement, revokedAccount } = useSession();
  const { description, badge } = getPlanSummary(entitlement, useCurrentTime());

  if (account) {
    return (
      <Card style={styles.account}>
        {!isNarrow && <IconTile icon="user" isRound />}
        <View accessible style={styles.details}>
          <Typography variant="strong">{account.email}</Typography>
          <View style={styles.plan}>
            <Badge {...badge} />
            <Typography variant="secondary" color="mutedForeground">
              {description}
            </Typography>
          </View>
        </View>
      </Card>
    );
  }
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="user" tone="neutral" isRound />}
        title="Not signed in"
        subtitle={
          revokedAccount
            ? `Sign in as ${revokedAccount.email} to see your work again`
            : 'Your work is saved on this device'
        }
      />
      <View style={styles.actions}>
        <Button
          label="Sign in"
          isExpanded
          onPress={() => navigation.navigate('SignIn', { mode: 'sign_in' })}
        />
        <Button
          label="Create account"
          variant="secondary"
          isExpanded
          onPress={() =>
            navigation.navigate('SignIn', { mode: 'create_account' })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: SPACING.xs },
  plan: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
