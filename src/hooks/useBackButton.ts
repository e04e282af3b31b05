import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button while the screen has focus. The handler that
 * was enabled last runs, so the top sheet closes first.
 */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const navigation = useContext(NavigationContext);
  const handlePress = useEffectEvent((): boolean => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) {
      onPress();
    }
    return isFocused;
  });

  useEffect(() => {
    if (isEnabled && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handlePress(),
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
