import { createContext, useContext, type ReactNode } from 'react';

import type { DeviceServices } from '@/services/device/types';

type ServicesProviderProps = { services: DeviceServices; children: ReactNode };

const ServicesContext = createContext<DeviceServices | null>(null);

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): DeviceServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
