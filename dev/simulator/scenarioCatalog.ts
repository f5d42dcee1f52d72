import type { Scenario } from '@chockmark/test/scenarios/FlightBuilder';
import {
  createCircuitScenario,
  createCrossCountryScenario,
  createGoAroundScenario,
  type ScenarioOptions,
} from '@chockmark/test/scenarios/scenarios';

import type { ScenarioName } from './simulatorApi';

export const SCENARIOS: Record<
  ScenarioName,
  { label: string; createScenario(options: ScenarioOptions): Scenario }
> = {
  'cross-country': { label: 'Cross-country', createScenario: createCrossCountryScenario },
  circuits: { label: 'Circuits', createScenario: createCircuitScenario },
  'go-around': { label: 'Go-around', createScenario: createGoAroundScenario },
};
