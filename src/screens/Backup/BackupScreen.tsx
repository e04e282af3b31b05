import { useEffect, type ReactElement } from 'react';
import { ActionBar } from 'src/components/ActionBar';
import { Button } from 'src/components/Button';
import { Header } from 'src/components/Header';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { useIsPremium } from 'src/hooks/useAppState';
import { useBackupStatus } from 'src/hooks/useBackupStatus';
import { useServices } from 'src/hooks/useServices';
import type { ScreenProps } from 'src/types/navigation';
import { BackupBanners } from './BackupBanners';
import { BackupBenefitSection } from './BackupBenefitSection';
import { BackupSummaryCard } from './BackupSummaryCard';
import { PhotoCoverageSection } from './PhotoCoverageSection';
import { SystemBackupSection } from './SystemBackupSection';

export function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactElement {
  const { adapters, backup } = useServices();
  const isPremium = useIsPremium();
  const status = useBackupStatus();
  const isFreePlan = status.state === 'premium_required';
  const coverage =
    isPremium && adapters.system.platform === 'ios'
      ? status.info?.coverageWithOriginals
      : status.info?.coverage;

  // The figures must include the edits of the last few seconds.
  useEffect(() => {
    if (isPremium) {
      backup.flushScheduledBackup();
    }
  }, [backup, isPremium]);

  return (
    <Screen>
      <Header title="Backup" onBack={navigation.goBack} />
      <ScrollContent>
        <BackupSummaryCard status={status} coverage={coverage} />
        {isFreePlan ? (
          <BackupBenefitSection />
        ) : (
          <>
            <BackupBanners status={status} />
            {coverage && (
              <PhotoCoverageSection photoCounts={coverage.photoCounts} />
            )}
            <SystemBackupSection />
          </>
        )}
      </ScrollContent>
      <ActionBar>
        {isPremium ? (
          <Button
            label={status.state === 'failed' ? 'Try again' : 'Prepare now'}
            icon="rotate-right"
            variant={status.state === 'failed' ? 'primary' : 'secondary'}
            isExpanded
            isLoading={status.isPreparing}
            onPress={backup.prepareBackup}
          />
        ) : (
          <Button
            label={isFreePlan ? 'Get premium' : 'Renew premium'}
            icon="crown"
            isExpanded
            onPress={() => navigation.navigate('Paywall', { reason: 'backup' })}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
