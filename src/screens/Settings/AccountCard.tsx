import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'src/components/Badge';
import { Button } from 'src/components/Button';
import { Card } from 'src/components/Card';
import { IconTile } from 'src/components/IconTile';
import { ListRow } from 'src/components/ListRow';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useCurrentTime, useSession } from 'src/hooks/useAppState';
import { SPACING } from 'src/theme/tokens';
import { getPlanSummary } from './planSummary';

export function AccountCard(): ReactElement {
  const navigation = useAppNavigation();
  const { account, entitlement, revokedAccount } = useSession();
  const { description, badge } = getPlanSummary(entitlement, useCurrentTime());

  if (account) {
    return (
      <Card isPadded={false}>
        <ListRow
          leading={<IconTile icon="user" isRound />}
          title={account.email}
          subtitle={description}
          trailing={<Badge {...badge} />}
        />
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
