import dayjs from 'dayjs';
import type { ServiceContext } from 'src/services/serviceContext';

/** Sets the cached entitlement to active or to lapsed, without an account. */
export function setCachedPremium(
  { stores, adapters }: ServiceContext,
  isPremium: boolean,
): void {
  const now = dayjs(adapters.clock.now());
  const expiresAt = isPremium ? now.add(1, 'year') : now.subtract(1, 'day');
  stores.session.update({
    entitlement: {
      premium: isPremium,
      plan: isPremium ? 'yearly' : 'none',
      expiresAt: expiresAt.valueOf(),
      willRenew: isPremium,
      checkedAt: now.valueOf(),
    },
  });
}
