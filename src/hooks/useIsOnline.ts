import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  const { network } = useServices().adapters;
  return useSyncExternalStore(network.subscribe, network.isConnected);
}
