import { createFakePurchase } from 'dev/standIns/fakePurchase';
import {
  applyExpiry,
  computeEntitlement,
  NEVER_SUBSCRIBED,
} from './entitlement';

const YEARLY = createFakePurchase('user', 'active', 'yearly');
const MONTHLY = createFakePurchase('user', 'active', 'monthly');

describe('computeEntitlement', () => {
  it('has no expiry without a purchase', () => {
    expect(computeEntitlement([])).toEqual(NEVER_SUBSCRIBED);
  });

  it('selects the entitled purchase that lasts longest', () => {
    expect(computeEntitlement([MONTHLY, YEARLY]).plan).toBe('yearly');
  });

  it('ignores a refunded purchase that would last longer', () => {
    const refunded = { ...YEARLY, isEntitled: false };

    expect(computeEntitlement([refunded, MONTHLY]).plan).toBe('monthly');
  });

  it('keeps the expiry of a lapsed purchase', () => {
    const purchase = createFakePurchase('user', 'expired');

    expect(computeEntitlement([purchase])).toEqual({
      ...NEVER_SUBSCRIBED,
      expiresAt: purchase.expiresAt,
    });
  });
});

describe('applyExpiry', () => {
  it.each([
    [-1, true],
    [0, false],
  ])('at %s ms from expiresAt gives premium=%s', (offsetMs, expected) => {
    const status = computeEntitlement([YEARLY]);

    const result = applyExpiry(status, YEARLY.expiresAt + offsetMs);

    expect(result.premium).toBe(expected);
  });
});
