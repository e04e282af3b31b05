import { toTimestamp } from 'src/domain/dates';
import type { EntitlementStatus } from 'src/types/billing';
import { getPlanSummary } from './planSummary';

const NOW = toTimestamp('2027-01-08', '12:00');
const PAST = toTimestamp('2027-01-07', '12:00');
const RENEWING: EntitlementStatus = {
  premium: true,
  plan: 'yearly',
  expiresAt: toTimestamp('2028-01-08', '12:00'),
  willRenew: true,
};

it.each<[Partial<EntitlementStatus>, string, string]>([
  [{}, 'Premium', 'Yearly · renews 8 Jan 2028'],
  [
    { plan: 'monthly', willRenew: false },
    'Premium',
    'Monthly · ends 8 Jan 2028',
  ],
  [{ expiresAt: PAST }, 'Premium', 'Yearly · checking renewal'],
  [{ premium: false, expiresAt: PAST }, 'Expired', 'Premium ended 7 Jan 2027'],
  [{ premium: false }, 'Expired', 'Premium has ended'],
  [{ premium: false, expiresAt: null }, 'Free plan', 'Up to 3 projects'],
])('summarises %j as %s: %s', (overrides, label, description) => {
  expect(getPlanSummary({ ...RENEWING, ...overrides }, NOW)).toMatchObject({
    description,
    badge: { label },
  });
});
