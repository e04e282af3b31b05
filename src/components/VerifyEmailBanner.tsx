import { useState, type ReactElement } from 'react';
import { useSession } from 'src/hooks/useAppState';
import { Banner } from './Banner';
import { VerifyEmailSheet } from './VerifyEmailSheet';

/** Renders nothing unless the signed-in account's address is unverified. */
export function VerifyEmailBanner(): ReactElement | null {
  const { account } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!account || account.isEmailVerified) {
    return null;
  }
  return (
    <>
      <Banner
        tone="info"
        icon="envelope"
        message="Verify your e-mail address to accept invitations to groups."
        action={{ label: 'Verify', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <VerifyEmailSheet
          email={account.email}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
