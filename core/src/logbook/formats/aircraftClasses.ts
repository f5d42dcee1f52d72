import type { AircraftClass } from '@chockmark/core/aircraft/aircraft';

export function isMultiEngine(aircraftClass: StatedAircraftClass): boolean {
  return aircraftClass === 'multi-engine-piston' || aircraftClass === 'multi-engine-turbine';
}

export function isTurbine(aircraftClass: AircraftClass | null): boolean {
  return aircraftClass === 'single-engine-turbine' || aircraftClass === 'multi-engine-turbine';
}

/** `unsupported` is a class that the app does not model, such as a glider or seaplane. Null is not stated. */
export type StatedAircraftClass = AircraftClass | 'unsupported' | null;

/** Maps an FAA category and class (`ASEL`, `airplane_multi_engine_land`) and an engine type to a class. */
export function parseFaaClass(classText: string, engineText: string): StatedAircraftClass {
  if (classText === '') return null;
  const engineKind = /turb|jet/i.test(engineText) ? 'turbine' : 'piston';
  if (/^asel\b|single.engine.land/i.test(classText)) return `single-engine-${engineKind}`;
  if (/^amel\b|multi.?engine.land/i.test(classText)) return `multi-engine-${engineKind}`;
  return 'unsupported';
}
