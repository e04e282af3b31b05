import { useState } from 'react';
import { getUserMessage, hasErrorCode } from 'src/domain/errors';
import { getNothingToRestoreMessage } from 'src/domain/storeDetails';
import { useServices } from 'src/hooks/useServices';
import { useSignInGate } from 'src/hooks/useSignInGate';
import { isPremium } from 'src/store/createStores';
import type { PlanId } from 'src/types/billing';

export type CheckoutState =
  | {
      status:
        | 'idle'
        | 'purchasing'
        | 'purchased'
        | 'pending'
        | 'unverified'
        | 'restoring'
        | 'restored'
        | 'cancelled';
    }
  | { status: 'failed'; title: string; message: string };

export interface Checkout {
  state: CheckoutState;
  purchasePlan(planId: PlanId): void;
  restorePurchases(): void;
  dismissFailure(): void;
}

/** Runs a purchase or a restore, after sign-in when there is no account. */
export function useCheckout(): Checkout {
  const { adapters, stores, subscription } = useServices();
  const runSignedIn = useSignInGate();
  const [state, setState] = useState<CheckoutState>({ status: 'idle' });

  function showFailure(title: string, message: string): void {
    setState({ status: 'failed', title, message });
  }

  async function purchasePlan(planId: PlanId): Promise<void> {
    if (isPremium(stores)) {
      return;
    }
    setState({ status: 'purchasing' });
    try {
      setState({ status: await subscription.purchase(planId) });
    } catch (error) {
      if (hasErrorCode(error, 'payment_unverified')) {
        setState({ status: 'unverified' });
      } else {
        showFailure('Purchase not completed', getUserMessage(error));
      }
    }
  }

  async function restorePurchases(): Promise<void> {
    if (isPremium(stores)) {
      return;
    }
    setState({ status: 'restoring' });
    try {
      const status = await subscription.restore();
      if (status === 'not_found') {
        const message = getNothingToRestoreMessage(adapters.system.platform);
        showFailure('Nothing to restore', message);
      } else {
        setState({ status });
      }
    } catch (error) {
      showFailure('Purchases not restored', getUserMessage(error));
    }
  }

  return {
    state,
    purchasePlan: planId =>
      runSignedIn('create_account', () => purchasePlan(planId)),
    restorePurchases: () => runSignedIn('sign_in', restorePurchases),
    dismissFailure: () => setState({ status: 'idle' }),
  };
}
