import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { findTemplate } from '@chockmark/core/checklists/templates';

import type { Flight } from './flight';

/** The fields of a flight that describe its aircraft, also after that aircraft is deleted. */
export type AircraftSnapshot = Pick<
  Flight,
  'aircraftId' | 'tailNumber' | 'aircraftType' | 'aircraftClass' | 'tailwheel'
>;

export function createAircraftSnapshot(aircraft: Aircraft): AircraftSnapshot {
  return {
    aircraftId: aircraft.id,
    tailNumber: aircraft.tailNumber,
    aircraftType: aircraft.type,
    aircraftClass: findTemplate(aircraft.category)?.aircraftClass ?? null,
    tailwheel: aircraft.tailwheel,
  };
}
