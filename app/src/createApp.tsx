import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';

import { AppRoot } from './navigation/AppRoot';
import { RuntimeContext } from './runtime/hooks/useRuntime';
import { createQueryClient } from './runtime/queryClient';
import { createRuntime } from './runtime/runtime';
import type { AppServices } from './services/appServices';

/** Starts the runtime at once, because a headless start never mounts the returned root component. */
export function createApp(services: AppServices): ComponentType {
  const runtime = createRuntime(services);
  const queryClient = createQueryClient(runtime.database);
  return function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>
          <AppRoot />
        </QueryClientProvider>
      </RuntimeContext>
    );
  };
}
