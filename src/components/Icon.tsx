import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactElement } from 'react';
import type { ColorName } from 'src/theme/colors';
import { useTheme } from 'src/theme/theme';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({
  name,
  size = 16,
  color = 'foreground',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome6
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
