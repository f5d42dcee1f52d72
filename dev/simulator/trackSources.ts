import type { GpsFix } from '@chockmark/core/geo/fix';

import type { AltitudeDatum, ScenarioName } from './simulatorApi';

function throwNotImplemented(): never {
  throw new Error('Scenarios and track files are not implemented yet; use loadFixes');
}

export const SCENARIOS: Record<ScenarioName, { label: string; createFixes(): GpsFix[] }> = {
  'cross-country': { label: 'Cross-country', createFixes: throwNotImplemented },
  circuits: { label: 'Circuits', createFixes: throwNotImplemented },
  'go-around': { label: 'Go-around', createFixes: throwNotImplemented },
};

export const readTrackFixes: (text: string, altitudeDatum: AltitudeDatum) => GpsFix[] = throwNotImplemented;
