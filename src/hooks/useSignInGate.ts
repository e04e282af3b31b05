import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { RootStackParams } from 'src/types/navigation';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

type RunSignedIn = (
  mode: RootStackParams['SignIn']['mode'],
  action: () => void,
) => void;

/**
 * Runs an action at once when an account is signed in. Otherwise it opens the
 * sign-in screen, and runs the action when the user returns signed in.
 */
export function useSignInGate(): RunSignedIn {
  const { session } = useServices().stores;
  const navigation = useAppNavigation();
  const interruptedAction = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const action = interruptedAction.current;
      interruptedAction.current = null;
      if (session.getState().account) {
        action?.();
      }
    }, [session]),
  );

  return (mode, action) => {
    if (session.getState().account) {
      action();
    } else {
      interruptedAction.current = action;
      navigation.navigate('SignIn', { mode });
    }
  };
}
