import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTheme } from 'src/theme/theme';

/** Hidden from screen readers, so the text beside it must name the activity. */
export function Spinner({
  size,
}: Pick<ActivityIndicatorProps, 'size'>): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors.primary} />;
}
