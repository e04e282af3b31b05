import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { showToast, type ToastContent } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { createStylesHook } from 'src/theme/theme';
import { GUTTER, RADII, SHADOWS, SIZES, SPACING } from 'src/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ACTION_BAR_CLEARANCE = 92;

const TONE_ICONS: Record<ToastContent['tone'], IconName> = {
  success: 'circle-check',
  info: 'circle-info',
  error: 'circle-exclamation',
};

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

function ToastCard({ tone, text, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Icon
        name={TONE_ICONS[tone]}
        color={tone === 'error' ? 'inverseError' : 'inversePrimary'}
      />
      <Typography variant="control" color="onInverse" style={styles.text}>
        {text}
      </Typography>
      {action && (
        <Touchable
          // Otherwise the toast's swipe takes a touch that moves by 2 pt.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Typography variant="strong" color="inversePrimary">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

/** Shows the screens' toasts and the services' notices above the action bar. */
export function ToastHost(): ReactElement {
  const notice = useStore(useServices().stores.notices, state => state.latest);
  const keyboardHeight = useKeyboardState(state => state.height);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, keyboardHeight);

  useEffect(() => {
    if (notice) {
      showToast(notice);
    }
  }, [notice]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomInset + ACTION_BAR_CLEARANCE}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.inverse,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  text: { paddingVertical: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
