import { capitalize } from 'es-toolkit';
import type { BadgeProps } from 'src/components/Badge';
import { formatDate } from 'src/domain/dates';
import { FREE_LIMITS } from 'src/domain/limits';
import { joinDetails } from 'src/domain/text';
import type { EntitlementStatus } from 'src/types/billing';
import type { Timestamp } from 'src/types/common';

interface PlanSummary {
  description: string;
  badge: BadgeProps;
}

export function getPlanSummary(
  { premium, plan, expiresAt, willRenew }: EntitlementStatus,
  now: Timestamp,
): PlanSummary {
  if (expiresAt === null) {
    return {
      description: `Up to ${FREE_LIMITS.projects} projects`,
      badge: { label: 'Free plan' },
    };
  }
  const date = formatDate(expiresAt);
  const isPastExpiry = expiresAt <= now;
  if (!premium) {
    return {
      // A refund ends the subscription before `expiresAt`.
      description: isPastExpiry ? `Premium ended ${date}` : 'Premium has ended',
      badge: { label: 'Expired', icon: 'clock', tone: 'warning' },
    };
  }
  const term = `${willRenew ? 'renews' : 'ends'} ${date}`;
  return {
    description: joinDetails([
      capitalize(plan),
      isPastExpiry ? 'checking renewal' : term,
    ]),
    badge: { label: 'Premium', icon: 'crown', tone: 'primary' },
  };
}
