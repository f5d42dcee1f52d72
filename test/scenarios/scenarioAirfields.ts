// Positions and elevations equal those of the bundled airfield database.
import type { ScenarioAirfield } from './flightBuilder';

/** Augsburg Airport */
export const EDMA: ScenarioAirfield = { lat: 48.42528, lon: 10.93167, elevationFt: 1516 };

/** Donauwörth-Genderkingen Airfield */
export const EDMQ: ScenarioAirfield = { lat: 48.70306, lon: 10.85232, elevationFt: 1312 };

/** Landshut Airfield */
export const EDML: ScenarioAirfield = { lat: 48.51202, lon: 12.03486, elevationFt: 1312 };

/** Straubing Airport */
export const EDMS: ScenarioAirfield = { lat: 48.90083, lon: 12.51667, elevationFt: 1047 };
