import type { ReactElement } from 'react';
import { Button } from 'src/components/Button';
import { formatDayAndTime } from 'src/domain/dates';
import { tryAction } from 'src/hooks/toasts';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useSession, useToday } from 'src/hooks/useAppState';
import { useServices } from 'src/hooks/useServices';
import { useWorkspace } from 'src/hooks/useWorkspace';
import { LOCAL_WORKSPACE_ID } from 'src/store/workspace';
import type { RestoreSummary } from 'src/types/backup';
import { RestoreSummaryCard } from './RestoreSummaryCard';

/** Shows what a restore brought back, or asks for the account that holds it. */
export function RestoreNotice({
  summary,
}: {
  summary: RestoreSummary;
}): ReactElement | null {
  const { backup } = useServices();
  const navigation = useAppNavigation();
  const { account, revokedAccount } = useSession();
  const isActive = useWorkspace().id === summary.id;
  const today = useToday();

  function dismissSummary(): void {
    tryAction(() => backup.restoreSummaries.removeItem(summary.id));
  }

  if (isActive) {
    return (
      <RestoreSummaryCard
        summary={summary}
        title={
          summary.integrity === 'partial'
            ? 'Restore incomplete'
            : 'Your work is back'
        }
        subtitle={
          summary.preparedAt === null
            ? 'From your previous device'
            : `Backed up ${formatDayAndTime(summary.preparedAt, today)}`
        }
        onDismiss={dismissSummary}
      />
    );
  }
  // A revoked account has a banner of its own.
  if (
    summary.id === LOCAL_WORKSPACE_ID ||
    summary.id === revokedAccount?.userId
  ) {
    return null;
  }
  const owner =
    summary.accountEmail ?? 'the account that your previous device used';
  return (
    <RestoreSummaryCard
      summary={summary}
      title={
        account
          ? 'Your restored work is in another account'
          : 'Sign in to see your restored work'
      }
      subtitle={`It belongs to ${owner}`}
      onDismiss={account ? dismissSummary : undefined}
    >
      {!account && (
        <Button
          label="Sign in"
          onPress={() => navigation.navigate('SignIn', { mode: 'sign_in' })}
        />
      )}
    </RestoreSummaryCard>
  );
}
