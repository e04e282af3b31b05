import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from 'src/domain/text';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import { TONE_COLORS, type Tone } from 'src/theme/colors';
import { useTheme } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'circle-info',
  primary: 'circle-check',
  info: 'circle-info',
  warning: 'triangle-exclamation',
  error: 'circle-exclamation',
};

export interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { content, container } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[container];
  useAnnouncement(tone === 'error' ? joinDetails([title, message]) : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} color={content} />
      <View style={styles.body}>
        <View style={styles.texts}>
          {title !== undefined && (
            <Typography variant="label" color={content}>
              {title}
            </Typography>
          )}
          <Typography variant="secondary" color={content}>
            {message}
          </Typography>
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Typography
              variant="label"
              color={content}
              style={styles.actionLabel}
            >
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  texts: { flexGrow: 1, flexBasis: '60%', paddingVertical: SPACING.md },
  action: {
    minHeight: 48,
    minWidth: 48,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
