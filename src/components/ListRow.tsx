import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from 'src/hooks/useLayout';
import type { ColorName } from 'src/theme/colors';
import { SPACING } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value, shown at the trailing edge. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** An avatar or a tile in place of `icon`; it makes the title bold. */
  leading?: ReactNode;
  /** Must not be a control when the row has onPress. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row one option of a set. */
  isSelected?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'primary',
  leading,
  trailing,
  hasChevron,
  isSelected,
  isDestructive,
  accessibilityLabel = compact([title, subtitle, value]).join(', '),
  onPress,
}: ListRowProps): ReactElement {
  const hasWideTitles = useIsNarrowLayout() && subtitle !== undefined;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={isDestructive ? 'error' : iconColor} />
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.titles, hasWideTitles && styles.wideTitles]}>
          <Typography
            variant={leading || isSelected ? 'strong' : 'body'}
            color={isDestructive ? 'error' : 'foreground'}
            numberOfLines={leading ? 3 : undefined}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="secondary" color="mutedForeground">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {value !== undefined && (
          <Typography variant="strong">{value}</Typography>
        )}
        {trailing}
      </View>
      {isSelected && <Icon name="check" color="primary" />}
      {hasChevron && (
        <Icon name="chevron-right" size={12} color="mutedForeground" />
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  icon: { width: 22, alignItems: 'center' },
  // With long or large text, the value wraps below the title.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // No flexShrink: Yoga ignores the flexBasis of a row's only flexible child
  // when it both grows and shrinks, and `trailing` would then never wrap.
  titles: { flexGrow: 1, flexBasis: '42%' },
  wideTitles: { flexBasis: '75%' },
});
