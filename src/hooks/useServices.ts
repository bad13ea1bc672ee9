import { createContext, use } from 'react';

import type { Adapters } from '@/adapters/types';
import type { ServiceContext } from '@/services/context';

export const AdaptersContext = createContext<Adapters | null>(null);
export const ServicesContext = createContext<ServiceContext | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}

export function useServices(): ServiceContext {
  const context = use(ServicesContext);
  if (!context) throw new Error('useServices was called outside ServicesContext');
  return context;
}
