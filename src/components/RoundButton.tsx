import type { ReactElement } from 'react';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SIZES } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 44;

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `large` matches the height of a Button; `plain` has no outline. */
  variant?: 'outlined' | 'large' | 'plain';
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const isPlain = variant === 'plain';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isDimmed={isDisabled}
      hitSlop={(SIZES.touchTarget - DIAMETER) / 2}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isPlain && styles.outlined,
        variant === 'large' && styles.large,
      ]}
    >
      <Icon name={icon} color={isPlain ? 'mutedForeground' : 'foreground'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  large: { width: SIZES.control, height: SIZES.control },
}));
