import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from 'src/components/ListRow';
import { ProgressBar } from 'src/components/ProgressBar';
import { Spinner } from 'src/components/Spinner';
import { Typography } from 'src/components/Typography';
import { useSyncSummary } from 'src/components/useSyncSummary';
import { SPACING } from 'src/theme/tokens';
import type { SyncPhase } from 'src/types/sync';
import { RefusedChangesBanner } from './RefusedChangesBanner';

const ACTION_LABELS: Partial<Record<SyncPhase, string>> = {
  upToDate: 'Sync now',
  waiting: 'Sync now',
  offline: 'Retry',
  failed: 'Retry',
};

export function SyncRow(): ReactElement {
  const { phase, icon, iconColor, text, percent, refusedCount, requestSync } =
    useSyncSummary();
  const actionLabel = ACTION_LABELS[phase];
  return (
    <View>
      <ListRow
        title="Sync"
        subtitle={text}
        icon={phase === 'upToDate' ? 'arrows-rotate' : icon}
        iconColor={iconColor}
        hasChevron={phase === 'off' || phase === 'paused'}
        accessibilityLabel={actionLabel && `Sync, ${text}, ${actionLabel}`}
        onPress={requestSync}
        trailing={
          <>
            {phase === 'syncing' && percent === null && <Spinner />}
            {actionLabel && (
              <Typography variant="strong" color="primary">
                {actionLabel}
              </Typography>
            )}
          </>
        }
      />
      {percent !== null && (
        <View style={styles.detail}>
          <ProgressBar label="Sync progress" percent={percent} />
        </View>
      )}
      {refusedCount > 0 && phase !== 'paused' && (
        <View style={styles.detail}>
          <RefusedChangesBanner refusedCount={refusedCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
