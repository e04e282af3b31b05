import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'src/components/Icon';
import { ProgressBar } from 'src/components/ProgressBar';
import { Touchable } from 'src/components/Touchable';
import { Typography } from 'src/components/Typography';
import { useSyncSummary } from 'src/components/useSyncSummary';
import { SIZES, SPACING } from 'src/theme/tokens';
import type { SyncPhase } from 'src/types/sync';

const ACTION_LABELS: Partial<
  Record<SyncPhase, { text: string; name: string }>
> = {
  failed: { text: 'Retry', name: 'Retry sync' },
  paused: { text: 'Resume', name: 'Resume sync' },
};

export function SyncStatusLine(): ReactNode {
  const { phase, icon, iconColor, text, percent, requestSync } =
    useSyncSummary();
  if (phase === 'off') {
    return null;
  }
  const actionLabel = ACTION_LABELS[phase];
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <View style={styles.status}>
          <Icon name={icon} size={13} color={iconColor} />
          <Typography variant="secondary" color="mutedForeground">
            {text}
          </Typography>
        </View>
        {actionLabel && (
          <Touchable
            aria-label={actionLabel.name}
            onPress={requestSync}
            style={styles.action}
          >
            <Typography variant="label" color="primary">
              {actionLabel.text}
            </Typography>
          </Touchable>
        )}
      </View>
      {percent !== null && (
        <View style={styles.progress}>
          <ProgressBar label="Sync progress" percent={percent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  line: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  status: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
  },
  progress: { width: 240 },
});
