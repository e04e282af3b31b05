import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Network } from 'src/types/device';

export function createNetwork(): Network {
  // An unknown state counts as connected, so that it blocks no request.
  const connectionStore = createStore<boolean>(() => true);
  // The reachability check polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    connectionStore.setState(isConnected ?? true),
  );

  return {
    isConnected: connectionStore.getState,
    subscribe: listener =>
      connectionStore.subscribe(isConnected => listener(isConnected)),
  };
}
