import {createContext, use} from 'react';

import type {Services} from '../device/services';
import type {Runtime} from '../runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime is for components inside <App>');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
