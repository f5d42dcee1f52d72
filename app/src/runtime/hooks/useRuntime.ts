import { createContext, use } from 'react';

import type { AppRuntime } from '@/runtime/runtime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called below a RuntimeContext provider');
  return runtime;
}
