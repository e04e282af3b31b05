import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { isPremium } from 'src/store/createStores';
import { isLimitReached, type LimitScope } from 'src/store/freeLimits';
import { getGroup } from 'src/store/queries';
import type { PaywallReason, PremiumFeature } from 'src/types/navigation';
import { useAppNavigation, type AppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

export interface PremiumGate {
  runWithinLimit(scope: LimitScope, action: () => void): void;
  /** `groupId` names the group on which `action` works, if there is one. */
  runWithPremium(
    scope: { kind: PremiumFeature; groupId?: string },
    action: () => void,
  ): void;
}

// Keyed by screen, because the calling component unmounts while its group
// moves to the account's workspace.
const interruptedActions = new WeakMap<
  AppNavigation,
  { groupId?: string; action(): void }
>();

/**
 * Runs an action at once when the plan allows it. Otherwise it opens the
 * paywall, and runs the action when the user returns with premium.
 */
export function usePremiumGate(): PremiumGate {
  const { stores } = useServices();
  const navigation = useAppNavigation();

  useFocusEffect(
    useCallback(() => {
      const { groupId, action } = interruptedActions.get(navigation) ?? {};
      interruptedActions.delete(navigation);
      // A purchase can activate a workspace into which the group was not moved.
      const isGroupVisible =
        !groupId || getGroup(stores.workspaces.getActive(), groupId);
      if (isPremium(stores) && isGroupVisible) {
        action?.();
      }
    }, [navigation, stores]),
  );

  function runUnlessBlocked(
    isBlocked: boolean,
    scope: { kind: PaywallReason; groupId?: string },
    action: () => void,
  ): void {
    if (isBlocked) {
      interruptedActions.set(navigation, { groupId: scope.groupId, action });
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
