import { type Aircraft, AIRCRAFT_DEFAULTS, normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import {
  AIRCRAFT_CLASS_DEFINITIONS,
  type AircraftClass,
  findClassOfType,
} from '@chockmark/core/aircraft/aircraftClasses';
import { findTemplate } from '@chockmark/core/checklists/templates';
import type { AircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';

import type { StatedAircraft } from './import/readAircraft';

export interface AircraftContext {
  existingAircraft: readonly Aircraft[];
  createId: () => string;
  /** ISO instant, stored as `createdAt` of new aircraft. */
  now: string;
  /** The pilot's choices for `unclassifiedTypes`. */
  classesByType?: ReadonlyMap<string, AircraftClass>;
}

export interface AircraftResolver {
  /** Returns the fields that link a flight to its aircraft, which is created if necessary. */
  resolveAircraft: (stated: StatedAircraft) => Partial<AircraftSnapshot>;
  newAircraft: Aircraft[];
  /** Types, or tail numbers where there is none, of the new aircraft whose class is unknown. */
  unclassifiedTypes: Set<string>;
}

function selectTemplateId({ aircraftClass, tailwheel, complex }: StatedAircraft): string {
  if (aircraftClass && aircraftClass !== 'unsupported' && aircraftClass !== 'single-engine-piston')
    return AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].templateId;
  if (tailwheel) return 'tailwheel';
  return complex ? 'complex-single' : 'single-engine';
}

/** Only an aircraft that the pilot already has supplies a class: the category of a new one is just a default. */
function selectAircraftClass(
  statedClass: AircraftClass | null,
  existing: Aircraft | undefined,
): AircraftClass | null {
  const existingClass = (existing && findTemplate(existing.category)?.aircraftClass) ?? null;
  // The FAA classes of other logbooks state a microlight as a single-engine aeroplane.
  return existingClass === 'microlight' ? existingClass : (statedClass ?? existingClass);
}

export function createAircraftResolver({
  existingAircraft,
  createId,
  now,
  classesByType,
}: AircraftContext): AircraftResolver {
  const existingByKey = new Map(
    existingAircraft.map((aircraft) => [normalizeTailNumber(aircraft.tailNumber), aircraft]),
  );
  const createdByKey = new Map<string, Aircraft>();
  const newAircraft: Aircraft[] = [];
  const unclassifiedTypes = new Set<string>();

  function inferClass(type: string, tailNumber: string): AircraftClass | null {
    const aircraftClass = findClassOfType(type);
    if (aircraftClass !== null) return aircraftClass;
    const typeKey = type || tailNumber.toUpperCase();
    unclassifiedTypes.add(typeKey);
    return classesByType?.get(typeKey) ?? null;
  }

  function createAircraft(key: string, stated: StatedAircraft): Aircraft {
    const aircraft: Aircraft = {
      id: createId(),
      tailNumber: stated.tailNumber.toUpperCase(),
      type: stated.type,
      category: selectTemplateId(stated),
      ...AIRCRAFT_DEFAULTS,
      tailwheel: stated.tailwheel,
      notes: stated.notes,
      createdAt: now,
    };
    createdByKey.set(key, aircraft);
    newAircraft.push(aircraft);
    return aircraft;
  }

  function resolveAircraft(stated: StatedAircraft): Partial<AircraftSnapshot> {
    const key = normalizeTailNumber(stated.tailNumber);
    // Every category is a powered landplane, so a glider would get wrong checklists and count for wrong recency.
    if (key === '' || stated.aircraftClass === 'unsupported') return {};
    const existing = existingByKey.get(key);
    const linked = existing ?? createdByKey.get(key);
    const aircraftType = stated.type || (linked?.type ?? '');
    const aircraftClass =
      selectAircraftClass(stated.aircraftClass, existing) ??
      inferClass(aircraftType, (linked ?? stated).tailNumber);
    const aircraft = linked ?? createAircraft(key, { ...stated, aircraftClass });
    return {
      aircraftId: aircraft.id,
      tailNumber: aircraft.tailNumber,
      aircraftType,
      aircraftClass,
      tailwheel: stated.tailwheel || aircraft.tailwheel,
    };
  }

  return { resolveAircraft, newAircraft, unclassifiedTypes };
}
