import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that goes back only while this screen is on top. A save
 * can finish after the user has left, or after a reminder has opened an issue.
 */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
