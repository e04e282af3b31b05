import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SHADOWS } from 'src/theme/tokens';
import { Button, type ButtonProps } from './Button';

/** Use it with `hasFloatingButton` on the screen's ScrollContent. */
export function FloatingButton(
  props: Omit<ButtonProps, 'style'>,
): ReactElement {
  const bottom = useSafeAreaInsets().bottom + GUTTER;
  return <Button {...props} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: GUTTER, boxShadow: SHADOWS.floating },
});
