import type { Services } from '@saidso/core/services';
import { createContext, use } from 'react';

import type { ServiceHost } from './service-host';

export const ServicesContext = createContext<Services | null>(null);
export const ServiceHostContext = createContext<ServiceHost | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}

export function useServiceHost(): ServiceHost {
  const host = use(ServiceHostContext);
  if (!host) throw new Error('useServiceHost must be called inside ServiceHostContext');
  return host;
}
