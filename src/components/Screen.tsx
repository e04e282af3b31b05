import { PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from 'src/theme/theme';

/** The ids of the screen's open overlays, from bottom to top. */
export const OverlayIdsContext = createContext<
  [string[], Dispatch<SetStateAction<string[]>>]
>([[], () => {}]);

interface ScreenFrameProps {
  children: ReactNode;
  isSwipeBackEnabled?: boolean;
}

/**
 * The root of every screen. It keeps content clear of the top and side insets
 * and hosts the screen's sheets and dialogs. ActionBar and ScrollContent apply
 * the bottom inset.
 */
export function Screen({
  children,
  isSwipeBackEnabled = true,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const overlayIdsState = useState<string[]>([]);
  const hasOverlay = overlayIdsState[0].length > 0;

  useEffect(() => {
    navigation?.setOptions({
      gestureEnabled: isSwipeBackEnabled && !hasOverlay,
    });
  }, [navigation, isSwipeBackEnabled, hasOverlay]);

  const insetStyle = { marginTop: top, marginLeft: left, marginRight: right };
  return (
    <View style={styles.screen}>
      <OverlayIdsContext value={overlayIdsState}>
        <PortalProvider>
          <View
            aria-hidden={hasOverlay}
            collapsable={false}
            style={[styles.content, insetStyle]}
          >
            {children}
          </View>
        </PortalProvider>
      </OverlayIdsContext>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
