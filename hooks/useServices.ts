import { createContext, use } from 'react';

import type { Backend } from '@/services/backend/types';
import type { Services } from '@/services/services';

export const ServicesProvider = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesProvider);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}

export function useBackend(): Backend {
  return useServices().backend;
}
