import type { PlatformName } from 'src/types/device';

export const STORE_DETAILS: Record<
  PlatformName,
  { name: string; subscriptionsUrl: string }
> = {
  ios: {
    name: 'App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export function getNothingToRestoreMessage(platform: PlatformName): string {
  return `Your ${STORE_DETAILS[platform].name} account has no active subscription to this app.`;
}

export function getRenewalTerms(platform: PlatformName): string {
  return `Charged to your ${STORE_DETAILS[platform].name} account. Renews unless cancelled at least 24 hours beforehand.`;
}
