import type { SimulatorApi } from '@chockmark/dev/simulator/simulatorApi';
import type { Page } from '@playwright/test';

/** Calls `window.simulator[method]` in `page`, for example `callSimulator(page, 'advance', 60_000)`. */
export function callSimulator<Method extends keyof SimulatorApi>(
  page: Page,
  method: Method,
  ...methodArguments: Parameters<SimulatorApi[Method]>
): Promise<Awaited<ReturnType<SimulatorApi[Method]>>> {
  return page.evaluate(`window.simulator.${method}(...${JSON.stringify(methodArguments)})`);
}
