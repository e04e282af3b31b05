import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from 'src/theme/theme';
import { RADII, SPACING } from 'src/theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay position="center" onClose={onCancel}>
      <View
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onCancel}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Typography role="heading" variant="title">
            {title}
          </Typography>
          <Typography color="mutedForeground" style={styles.message}>
            {message}
          </Typography>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(colors => ({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    marginBottom: SPACING.xxl,
    backgroundColor: colors.card,
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
