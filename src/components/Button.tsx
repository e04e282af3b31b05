import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from 'src/theme/colors';
import { createStylesHook, useTheme } from 'src/theme/theme';
import { RADII, SIZES, SPACING } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'foreground',
  destructive: 'onError',
  text: 'primary',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes the remaining width of a row. */
  isExpanded?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isLoading,
  isExpanded,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isExpanded && styles.expanded,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={15} color={color} />}
      <Typography variant="strong" color={color} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const TEXT_BUTTON_STYLE = {
  minHeight: SIZES.touchTarget,
  paddingHorizontal: SPACING.sm,
};

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: SIZES.control,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  expanded: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  destructive: { backgroundColor: colors.error },
  text: TEXT_BUTTON_STYLE,
  destructiveText: TEXT_BUTTON_STYLE,
}));
