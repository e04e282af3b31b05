import { AppState } from 'react-native';
import type { Lifecycle } from 'src/types/device';

// iOS is `inactive` under a system prompt, while the app is still visible.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: Lifecycle = {
  isForeground,
  subscribe: listener => {
    let reportedIsForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== reportedIsForeground) {
        reportedIsForeground = isForeground();
        listener(reportedIsForeground);
      }
    });
    return () => subscription.remove();
  },
};
