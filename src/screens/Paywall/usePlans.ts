import { useCallback, useEffect, useState } from 'react';
import { getUserMessage } from 'src/domain/errors';
import { useServices } from 'src/hooks/useServices';
import type { Plan } from 'src/types/billing';

/** Both fields are undefined while the request is in flight. */
interface PlansResult {
  plans?: Plan[];
  errorMessage?: string;
}

export function usePlans(): PlansResult & { loadPlans(): void } {
  const { billing } = useServices().adapters;
  const [result, setResult] = useState<PlansResult>({});

  const loadPlans = useCallback(() => {
    setResult({});
    billing.getPlans().then(
      plans => setResult({ plans }),
      error => setResult({ errorMessage: getUserMessage(error) }),
    );
  }, [billing]);

  useEffect(loadPlans, [loadPlans]);
  return { ...result, loadPlans };
}
