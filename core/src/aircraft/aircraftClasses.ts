export const AIRCRAFT_CLASSES = [
  'single-engine-piston',
  'multi-engine-piston',
  'single-engine-turbine',
  'multi-engine-turbine',
  'microlight',
] as const;
export type AircraftClass = (typeof AIRCRAFT_CLASSES)[number];

/** An FAA category and class, as other logbooks write it. */
interface FaaClass {
  /** MyFlightbook's spelling. */
  abbreviation: string;
  foreFlightCode: string;
  /** Matches every spelling that is imported. */
  pattern: RegExp;
}

const SINGLE_ENGINE_LAND: FaaClass = {
  abbreviation: 'ASEL',
  foreFlightCode: 'airplane_single_engine_land',
  pattern: /^asel\b|single.engine.land/i,
};

const MULTI_ENGINE_LAND: FaaClass = {
  abbreviation: 'AMEL',
  foreFlightCode: 'airplane_multi_engine_land',
  pattern: /^amel\b|multi.?engine.land/i,
};

interface AircraftClassDefinition {
  label: string;
  faaClass: FaaClass;
  engineKind: 'piston' | 'turbine';
  /** The single-pilot time column of the printed logbook. */
  printColumn: 'single-engine' | 'multi-engine';
  /** For each set of rules, the class whose passenger recency its take-offs and landings count for. */
  recencyClass: Record<'easa' | 'faa', AircraftClass>;
  /** Checklist template of an aircraft that an import creates. */
  templateId: string;
}

export const AIRCRAFT_CLASS_DEFINITIONS: Record<AircraftClass, AircraftClassDefinition> = {
  'single-engine-piston': {
    label: 'Single-engine piston',
    faaClass: SINGLE_ENGINE_LAND,
    engineKind: 'piston',
    printColumn: 'single-engine',
    recencyClass: { easa: 'single-engine-piston', faa: 'single-engine-piston' },
    templateId: 'single-engine',
  },
  'multi-engine-piston': {
    label: 'Multi-engine piston',
    faaClass: MULTI_ENGINE_LAND,
    engineKind: 'piston',
    printColumn: 'multi-engine',
    recencyClass: { easa: 'multi-engine-piston', faa: 'multi-engine-piston' },
    templateId: 'multi-engine',
  },
  'single-engine-turbine': {
    label: 'Single-engine turbine',
    faaClass: SINGLE_ENGINE_LAND,
    engineKind: 'turbine',
    printColumn: 'single-engine',
    recencyClass: { easa: 'single-engine-turbine', faa: 'single-engine-turbine' },
    templateId: 'turboprop',
  },
  'multi-engine-turbine': {
    label: 'Multi-engine turbine',
    faaClass: MULTI_ENGINE_LAND,
    engineKind: 'turbine',
    printColumn: 'multi-engine',
    recencyClass: { easa: 'multi-engine-turbine', faa: 'multi-engine-turbine' },
    templateId: 'multi-engine',
  },
  microlight: {
    label: 'Microlight',
    faaClass: SINGLE_ENGINE_LAND,
    engineKind: 'piston',
    printColumn: 'single-engine',
    recencyClass: { easa: 'microlight', faa: 'single-engine-piston' },
    templateId: 'light-sport',
  },
};

/** `unsupported` is a class that the app does not model, such as a glider or seaplane. Null is not stated. */
export type StatedAircraftClass = AircraftClass | 'unsupported' | null;

/** Returns the first class with the FAA class in `classText` and the engine kind in `engineText`. */
export function parseFaaClass(classText: string, engineText: string): StatedAircraftClass {
  if (classText === '') return null;
  const statedEngineKind = /turb|jet/i.test(engineText) ? 'turbine' : 'piston';
  const matchingClass = AIRCRAFT_CLASSES.find((aircraftClass) => {
    const { faaClass, engineKind } = AIRCRAFT_CLASS_DEFINITIONS[aircraftClass];
    return engineKind === statedEngineKind && faaClass.pattern.test(classText);
  });
  return matchingClass ?? 'unsupported';
}
