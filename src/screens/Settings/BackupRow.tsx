import type { ReactElement } from 'react';
import { ListRow } from 'src/components/ListRow';
import { joinDetails } from 'src/domain/text';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useBackupStatus, type BackupState } from 'src/hooks/useBackupStatus';
import type { ColorName } from 'src/theme/colors';

const ICON_COLORS: Record<BackupState, ColorName> = {
  on: 'primary',
  failed: 'error',
  paused: 'warning',
  premium_required: 'mutedForeground',
};

export function BackupRow(): ReactElement {
  const navigation = useAppNavigation();
  const { state, progressText } = useBackupStatus();
  const subtitles: Record<BackupState, string> = {
    on: joinDetails(['On', progressText]),
    failed: 'Needs attention',
    paused: joinDetails(['Paused', progressText]),
    premium_required: 'Off · your work is on this device only',
  };
  return (
    <ListRow
      icon="cloud-arrow-up"
      iconColor={ICON_COLORS[state]}
      title="Automatic backup"
      subtitle={subtitles[state]}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
