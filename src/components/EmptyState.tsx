import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from 'src/theme/colors';
import { SPACING } from 'src/theme/tokens';
import { HouseIllustration } from './HouseIllustration';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the house illustration. */
  icon?: IconName;
  tone?: Tone;
  /** What the user can do next. */
  children?: ReactNode;
}

/** Fills and centres itself in a ScrollContent. Also used for failures. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {icon ? (
        <IconTile icon={icon} tone={tone} size={112} isRound />
      ) : (
        <HouseIllustration />
      )}
      <View style={styles.texts}>
        <Typography
          role="heading"
          variant="title"
          isCentered
          style={styles.title}
        >
          {title}
        </Typography>
        <Typography color="mutedForeground" isCentered>
          {message}
        </Typography>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: 56,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xl },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm },
});
