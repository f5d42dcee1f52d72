import type { Airfield } from '@chockmark/core/airfields/airfield';
import { createAirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { packAirfields } from '@chockmark/core/airfields/packAirfields';
import { DEFAULT_DETECTION_SETTINGS } from '@chockmark/core/detection/detectionSettings';
import type { DetectionContext } from '@chockmark/core/detection/transition';
import type { GroundPosition } from '@chockmark/core/logbook/flight';

/** Returns default settings and an airfield database that holds only `positionsByIdent`, as small airfields. */
export function createScenarioContext(positionsByIdent: Record<string, GroundPosition>): DetectionContext {
  const airfields = Object.entries(positionsByIdent).map(([ident, position]): Airfield => ({
    ...position,
    id: ident,
    ident,
    name: ident,
    town: '',
    country: '',
    size: 'small',
    userAdded: false,
  }));
  return {
    findNearestAirfields: createAirfieldIndex(packAirfields(airfields), []).findNearest,
    settings: DEFAULT_DETECTION_SETTINGS,
  };
}
