import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'src/components/Icon';
import { Typography } from 'src/components/Typography';
import { SPACING } from 'src/theme/tokens';
import type { PhotoStatus } from './photoStatus';

export function OfflinePhotoStatus({
  status,
}: {
  status: PhotoStatus;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={status.icon} size={13} color={status.color} />
      <Typography
        variant="secondary"
        color={status.color === 'error' ? 'error' : 'mutedForeground'}
      >
        {status.label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
