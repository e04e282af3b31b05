import { Portal } from '@gorhom/portal';
import {
  useContext,
  useEffect,
  useId,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from 'src/hooks/useBackButton';
import { createStylesHook } from 'src/theme/theme';
import { DURATIONS_MS, SPACING } from 'src/theme/tokens';
import { OverlayIdsContext } from './Screen';

interface OverlayProps {
  position: 'bottom' | 'center';
  onClose(): void;
  children: ReactNode;
}

/**
 * Covers the enclosing Screen while it is mounted. It is not a native modal,
 * so toasts show above it, gestures work inside it, and iOS can present a
 * picker or a share sheet while it closes.
 */
export function Overlay({
  position,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  const id = useId();
  const [overlayIds, setOverlayIds] = useContext(OverlayIdsContext);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds(ids => [...ids, id]);
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Animated.View
        key={id}
        aria-hidden={overlayIds.slice(0, -1).includes(id)}
        entering={FadeIn.duration(DURATIONS_MS.fast)}
        exiting={FadeOut.duration(DURATIONS_MS.fast)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles[position], { paddingTop }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { backgroundColor: colors.scrim, overflow: 'hidden' },
  bottom: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
