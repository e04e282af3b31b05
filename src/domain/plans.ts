import { round } from 'es-toolkit';
import type { Plan, PlanId } from 'src/types/billing';

const MONTHS_PER_YEAR = 12;

/** In display order. */
export const PLAN_IDS: PlanId[] = ['yearly', 'monthly'];

/** Both stores sell the plans under these ids. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'premium_yearly',
  monthly: 'premium_monthly',
};

export function findPlanId(productId: string): PlanId | undefined {
  return PLAN_IDS.find(planId => PRODUCT_IDS[planId] === productId);
}

/**
 * Returns what the yearly plan saves against twelve monthly payments. It rounds
 * down, so that it never overstates, and is 0 when either plan is missing.
 */
export function getYearlySavingPercent(plans: Plan[]): number {
  const yearly = plans.find(plan => plan.id === 'yearly');
  const monthly = plans.find(plan => plan.id === 'monthly');
  if (!yearly || !monthly) {
    return 0;
  }
  const fullPrice = monthly.price * MONTHS_PER_YEAR;
  const percent = ((fullPrice - yearly.price) / fullPrice) * 100;
  // Floating-point error would otherwise turn an exact 20% into 19%.
  return Math.max(0, Math.floor(round(percent, 6)));
}

export function formatMonthlyEquivalent(yearlyPlan: Plan): string {
  return (yearlyPlan.price / MONTHS_PER_YEAR).toLocaleString(undefined, {
    style: 'currency',
    currency: yearlyPlan.currencyCode,
  });
}

/** "£39.99 a year" */
export function formatPlanPrice({ id, displayPrice }: Plan): string {
  return `${displayPrice} a ${id === 'yearly' ? 'year' : 'month'}`;
}
