import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { isPremium } from 'src/store/createStores';
import { isLimitReached, type LimitScope } from 'src/store/freeLimits';
import { getGroup } from 'src/store/queries';
import type { PaywallReason, PremiumFeature } from 'src/types/navigation';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

export interface PremiumGate {
  runWithinLimit(scope: LimitScope, action: () => void): void;
  /** `groupId` names the group on which `action` works, if there is one. */
  runWithPremium(
    scope: { kind: PremiumFeature; groupId?: string },
    action: () => void,
  ): void;
}

/**
 * Runs an action at once when the plan allows it. Otherwise it opens the
 * paywall, and runs the action when the user returns with premium.
 */
export function usePremiumGate(): PremiumGate {
  const { stores } = useServices();
  const navigation = useAppNavigation();
  const interrupted = useRef<{ groupId?: string; action(): void }>(null);

  useFocusEffect(
    useCallback(() => {
      const { groupId, action } = interrupted.current ?? {};
      interrupted.current = null;
      // A purchase can activate a workspace into which the group was not moved.
      const isGroupVisible =
        !groupId || getGroup(stores.workspaces.getActive(), groupId);
      if (isPremium(stores) && isGroupVisible) {
        action?.();
      }
    }, [stores]),
  );

  function runUnlessBlocked(
    isBlocked: boolean,
    scope: { kind: PaywallReason; groupId?: string },
    action: () => void,
  ): void {
    if (isBlocked) {
      interrupted.current = { groupId: scope.groupId, action };
      navigation.navigate('Paywall', { reason: scope.kind });
    } else {
      action();
    }
  }

  return {
    runWithinLimit: (scope, action) =>
      runUnlessBlocked(isLimitReached(stores, scope), scope, action),
    runWithPremium: (scope, action) =>
      runUnlessBlocked(!isPremium(stores), scope, action),
  };
}
