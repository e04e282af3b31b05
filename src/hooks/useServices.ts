import { createContext, useContext } from 'react';
import type { Services } from 'src/services/createServices';
import type { Adapters } from 'src/types/adapters';

export type AppServices = Services<Adapters>;

export const ServicesContext = createContext<AppServices | null>(null);

/** Returns the adapters, stores, actions and services of this app instance. */
export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
