import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '@application/app-services';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices() requires a ServicesContext provider');
  return services;
}

export function useIsOnline(): boolean {
  return useStore(useServices().isOnline);
}
