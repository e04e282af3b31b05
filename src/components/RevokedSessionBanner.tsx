import type { ReactElement } from 'react';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useSession } from 'src/hooks/useAppState';
import { Banner } from './Banner';

/** Explains why an account's groups are hidden after the server signed it out. */
export function RevokedSessionBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const { account, revokedAccount } = useSession();
  if (account || !revokedAccount) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="user-lock"
      title="You have been signed out"
      message="Your work is safe on this device."
      action={{
        label: 'Get it back',
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
