import { useTransition, type ReactElement } from 'react';
import { showError, showToast } from 'src/hooks/toasts';
import { useServices } from 'src/hooks/useServices';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Typography } from './Typography';

interface VerifyEmailSheetProps {
  email: string;
  onClose(): void;
}

export function VerifyEmailSheet({
  email,
  onClose,
}: VerifyEmailSheetProps): ReactElement {
  const { account } = useServices();
  const [isChecking, startChecking] = useTransition();
  const [isSending, startSending] = useTransition();

  async function checkVerification(): Promise<void> {
    if (await account.checkEmailVerification()) {
      showToast({ tone: 'success', text: 'E-mail address verified' });
      onClose();
    } else {
      showToast({
        tone: 'info',
        text: 'Not verified yet. Open the link in the e-mail first.',
      });
    }
  }

  async function resendEmail(): Promise<void> {
    await account.sendVerificationEmail();
    showToast({ tone: 'success', text: `New link sent to ${email}` });
  }

  return (
    <BottomSheet
      title="Verify your e-mail"
      onClose={onClose}
      footer={
        <>
          <Button
            label="I’ve opened the link"
            isLoading={isChecking}
            onPress={() =>
              startChecking(() => checkVerification().catch(showError))
            }
          />
          <Button
            label="Resend e-mail"
            variant="secondary"
            isLoading={isSending}
            onPress={() => startSending(() => resendEmail().catch(showError))}
          />
        </>
      }
    >
      <Typography color="mutedForeground">
        Open the link we sent to{' '}
        <Typography variant="strong">{email}</Typography>. If you can’t find it,
        look in your junk folder.
      </Typography>
    </BottomSheet>
  );
}
