import type { Unsubscribe } from 'src/types/common';
import type { Stores } from './createStores';
import type { Workspace } from './workspace';

export function combineSubscriptions(
  subscriptions: Unsubscribe[],
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Calls `subscribe` for the active workspace, now and after each switch. */
export function subscribeInActiveWorkspace(
  { workspaces }: Stores,
  subscribe: (workspace: Workspace) => Unsubscribe,
): Unsubscribe {
  let unsubscribe = subscribe(workspaces.getActive());
  return combineSubscriptions([
    workspaces.subscribe(({ active }) => {
      unsubscribe();
      unsubscribe = subscribe(active);
    }),
    () => unsubscribe(),
  ]);
}
