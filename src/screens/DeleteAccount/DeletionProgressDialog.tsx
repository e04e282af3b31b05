import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from 'src/components/Card';
import { Overlay } from 'src/components/Overlay';
import { Spinner } from 'src/components/Spinner';
import { Typography } from 'src/components/Typography';
import { useAnnouncement } from 'src/hooks/useAnnouncement';
import type { DeletionStep } from 'src/services/account/accountDeletion';
import { RADII, SPACING } from 'src/theme/tokens';

const STEP_LABELS: Record<DeletionStep, string> = {
  authenticating: 'Checking your password…',
  downloading: 'Downloading your groups…',
  copying: 'Saving your groups…',
  deleting: 'Deleting your account…',
};

/** The user cannot close it. */
export function DeletionProgressDialog({
  step,
}: {
  step: DeletionStep;
}): ReactElement {
  useAnnouncement(STEP_LABELS[step]);
  return (
    <Overlay position="center" onClose={noop}>
      <Card style={styles.dialog}>
        <Spinner size="large" />
        <Typography
          role="status"
          aria-live="polite"
          variant="heading"
          isCentered
        >
          {STEP_LABELS[step]}
        </Typography>
        <Typography color="mutedForeground" isCentered>
          Keep the app open.
        </Typography>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
  },
});
