import type { ComponentType, ReactElement } from 'react';

import { AppRoot } from './AppRoot';
import { createRuntime } from './runtime/runtime';
import { RuntimeContext } from './runtime/RuntimeContext';
import type { AppServices } from './services/appServices';

/** Starts the runtime at once, because a headless start never mounts the returned root component. */
export function createApp(services: AppServices): ComponentType {
  const runtime = createRuntime(services);
  return function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <AppRoot />
      </RuntimeContext>
    );
  };
}
