import type { Plan, PlanId } from 'src/types/billing';
import { formatMonthlyEquivalent, getYearlySavingPercent } from './plans';

function createPlan(id: PlanId, price: number, currencyCode = 'GBP'): Plan {
  return { id, price, currencyCode, displayPrice: String(price) };
}

it.each([
  { yearly: 39.99, monthly: 4.99, expected: 33 },
  { yearly: 49.99, monthly: 4.99, expected: 16 },
  { yearly: 47.52, monthly: 4.95, expected: 20 },
  { yearly: 59.88, monthly: 4.99, expected: 0 },
  { yearly: 70, monthly: 4.99, expected: 0 },
])(
  'saves $expected percent at $yearly a year against $monthly a month',
  ({ yearly, monthly, expected }) => {
    const plans = [
      createPlan('yearly', yearly),
      createPlan('monthly', monthly),
    ];

    expect(getYearlySavingPercent(plans)).toBe(expected);
  },
);

it('claims no saving without a monthly plan', () => {
  expect(getYearlySavingPercent([createPlan('yearly', 39.99)])).toBe(0);
});

it.each([
  [39.99, 'GBP', /^\D*3[.,]33\D*$/],
  [5800, 'JPY', /^\D*483\D*$/],
])(
  'formats a twelfth of %s %s with the digits of the currency',
  (price, currencyCode, expectedPattern) => {
    const plan = createPlan('yearly', price, currencyCode);

    expect(formatMonthlyEquivalent(plan)).toMatch(expectedPattern);
  },
);
