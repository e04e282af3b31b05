import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from 'src/theme/colors';
import { useTheme } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={11} color={content} />}
      <Typography variant="badge" color={content}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
