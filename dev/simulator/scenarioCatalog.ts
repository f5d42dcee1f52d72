import type { Scenario } from '@chockmark/test/scenarios/flightBuilder';
import {
  createCircuitScenario,
  createCrossCountryScenario,
  createGoAroundScenario,
  type ScenarioOptions,
} from '@chockmark/test/scenarios/scenarios';

import type { ScenarioName } from './simulatorApi';
import { createTrack, type Track } from './track';

export const SCENARIOS: Record<
  ScenarioName,
  { label: string; createScenario(options: ScenarioOptions): Scenario }
> = {
  'cross-country': { label: 'Cross-country', createScenario: createCrossCountryScenario },
  circuits: { label: 'Circuits', createScenario: createCircuitScenario },
  'go-around': { label: 'Go-around', createScenario: createGoAroundScenario },
};

export function createScenarioTrack(name: ScenarioName): Track {
  const { label, createScenario } = SCENARIOS[name];
  return createTrack(label, createScenario({ startTimeMs: 0 }).fixes);
}
