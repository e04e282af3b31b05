import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { AppError, getUserMessage } from 'src/domain/errors';
import type { Notice } from 'src/store/createStores';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

export interface ToastContent extends Notice {
  action?: { label: string; onPress(): void };
}

export function showToast(content: ToastContent): void {
  const isBrief = content.tone === 'success' && !content.action;
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.text);
}

export function showError(error: unknown): void {
  if (!(error instanceof AppError)) {
    console.warn(error);
  }
  showToast({ tone: 'error', text: getUserMessage(error) });
}

/** Shows the error when `action` throws. Returns true when it succeeded. */
export function tryAction(action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
