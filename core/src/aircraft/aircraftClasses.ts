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
  /** Matches its label and its European abbreviations. */
  namePattern: RegExp;
  /** Matches common types that have this class in every country. */
  typePattern: RegExp | null;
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
    namePattern: /^(?:single.?engine.?piston|sep(?: ?\(?l(?:and)?\)?)?)$/i,
    typePattern:
      /^(?:(?:c|cessna)[ -]*1(?:5[02]|7[027]|82)|(?:piper )?pa[ -]?(?:18|24|28|32|38)|p28[abrt]|(?:robin )?dr[ -]?40|d[av][ -]?[24]0|(?:cirrus )?sr[ -]?2[02]|m20)/i,
    faaClass: SINGLE_ENGINE_LAND,
    engineKind: 'piston',
    printColumn: 'single-engine',
    recencyClass: { easa: 'single-engine-piston', faa: 'single-engine-piston' },
    templateId: 'single-engine',
  },
  'multi-engine-piston': {
    label: 'Multi-engine piston',
    namePattern: /^(?:multi.?engine.?piston|mep(?: ?\(?l(?:and)?\)?)?)$/i,
    typePattern: /^(?:(?:piper )?pa[ -]?(?:23|30|34|44)|da[ -]?[46]2|be[ -]?(?:5[58]|76))/i,
    faaClass: MULTI_ENGINE_LAND,
    engineKind: 'piston',
    printColumn: 'multi-engine',
    recencyClass: { easa: 'multi-engine-piston', faa: 'multi-engine-piston' },
    templateId: 'multi-engine',
  },
  'single-engine-turbine': {
    label: 'Single-engine turbine',
    namePattern: /^(?:single.?engine.?turbine|set)$/i,
    typePattern: /^(?:pc[ -]?12|tbm|c[ -]?208)/i,
    faaClass: SINGLE_ENGINE_LAND,
    engineKind: 'turbine',
    printColumn: 'single-engine',
    recencyClass: { easa: 'single-engine-turbine', faa: 'single-engine-turbine' },
    templateId: 'turboprop',
  },
  'multi-engine-turbine': {
    label: 'Multi-engine turbine',
    namePattern: /^(?:multi.?engine.?turbine|met)$/i,
    typePattern: /^(?:a3[0-8]\d|b7[0-8]\d|crj|erj|atr|dh8)/i,
    faaClass: MULTI_ENGINE_LAND,
    engineKind: 'turbine',
    printColumn: 'multi-engine',
    recencyClass: { easa: 'multi-engine-turbine', faa: 'multi-engine-turbine' },
    templateId: 'multi-engine',
  },
  microlight: {
    label: 'Microlight',
    namePattern: /^(?:microlight|ultralight|ulm?)$/i,
    typePattern: null,
    faaClass: SINGLE_ENGINE_LAND,
    engineKind: 'piston',
    printColumn: 'single-engine',
    recencyClass: { easa: 'microlight', faa: 'single-engine-piston' },
    templateId: 'light-sport',
  },
};

/** `unsupported` is a class that the app does not model, such as a glider or seaplane. Null is not stated. */
export type StatedAircraftClass = AircraftClass | 'unsupported' | null;

/** Returns the class that `classText` names, or the first one with its FAA class and the engine kind in `engineText`. */
export function parseAircraftClass(classText: string, engineText: string): StatedAircraftClass {
  if (classText === '') return null;
  const statedEngineKind = /turb|jet/i.test(engineText) ? 'turbine' : 'piston';
  const matchingClass = AIRCRAFT_CLASSES.find((aircraftClass) => {
    const { namePattern, faaClass, engineKind } = AIRCRAFT_CLASS_DEFINITIONS[aircraftClass];
    return (
      namePattern.test(classText) || (engineKind === statedEngineKind && faaClass.pattern.test(classText))
    );
  });
  return matchingClass ?? 'unsupported';
}

/** Returns the class of a common aircraft `type` such as `C172`, or null. */
export function findClassOfType(type: string): AircraftClass | null {
  return AIRCRAFT_CLASSES.find((name) => AIRCRAFT_CLASS_DEFINITIONS[name].typePattern?.test(type)) ?? null;
}
