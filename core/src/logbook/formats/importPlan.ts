import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Airfield } from '@chockmark/core/airfields/airfield';
import type { AirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import type { Flight, GroundPosition } from '@chockmark/core/logbook/flight';
import { type LogbookDetails, NO_MANUAL_NIGHT } from '@chockmark/core/logbook/logbookDetails';
import {
  getNightValues,
  getPilotFullStopCount,
  getPilotTakeOffCount,
} from '@chockmark/core/logbook/logbookDetailsValues';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getFlightTotals, type StartingTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import { type ReportProgress, forEachInBatches } from '@chockmark/core/progress';

import { createLaterLegPredicate, matchFlights } from './duplicates';
import { type AircraftContext, createAircraftResolver } from './importAircraft';
import type { LogbookFile } from './readLogbook';

const RESETS: readonly Partial<LogbookDetails>[] = [
  { manualNight: NO_MANUAL_NIGHT },
  { manualTakeOffCount: null },
  { manualFullStopCount: null },
];

function serializeEffectiveValues(flight: Flight): string {
  return [
    getPilotTakeOffCount(flight),
    getPilotFullStopCount(flight),
    ...Object.values(getNightValues(flight)),
  ].join();
}

/** Clears imported values that the flight yields by itself, so that they follow later edits of times and landings. */
function removeRedundantOverrides(flight: Flight): Flight {
  const expectedValues = serializeEffectiveValues(flight);
  return RESETS.reduce((current, reset) => {
    const candidate = { ...current, details: { ...current.details, ...reset } };
    return serializeEffectiveValues(candidate) === expectedValues ? candidate : current;
  }, flight);
}

export interface ImportContext extends AircraftContext {
  existingFlights: readonly Flight[];
  findByIdent: AirfieldIndex['findByIdent'];
}

export interface LogbookImportPlan extends Omit<LogbookFile, 'rows'> {
  /** Complete flights, to be stored together with `newAircraft` in one transaction. */
  newFlights: Flight[];
  newAircraft: Aircraft[];
  /** Rows that the log already has. */
  duplicateLineNumbers: number[];
  /** Totals of `newFlights`. */
  totals: Totals;
}

function getGroundPosition(airfield: Airfield | null): GroundPosition | null {
  return airfield && { lat: airfield.lat, lon: airfield.lon, elevationFt: airfield.elevationFt };
}

/** Codes are not unique worldwide, so each end of the flight selects the nearest match for the other. */
function locateAirfields(
  { depIdent, arrIdent }: Flight,
  findByIdent: ImportContext['findByIdent'],
): Pick<Flight, 'depPosition' | 'arrPosition'> {
  const findAirfield = (ident: string | null, near: Airfield | null): Airfield | null =>
    ident === null ? null : findByIdent(ident, near ?? undefined);
  const departure = findAirfield(depIdent, findAirfield(arrIdent, null));
  return {
    depPosition: getGroundPosition(departure),
    arrPosition: getGroundPosition(findAirfield(arrIdent, departure)),
  };
}

/** Determines what importing `file` would add. It changes nothing, so the plan is also the preview. */
export async function planLogbookImport(
  { format, rows, skippedRows }: LogbookFile,
  context: ImportContext,
  reportProgress?: ReportProgress,
): Promise<LogbookImportPlan> {
  const duplicates = await matchFlights(
    rows.map((row) => row.flight),
    context.existingFlights,
    reportProgress,
  );
  const isLaterLeg = createLaterLegPredicate(context.existingFlights);
  const { resolveAircraft, newAircraft } = createAircraftResolver(context);
  const positionsByRoute = new Map<string, ReturnType<typeof locateAirfields>>();
  const newFlights: Flight[] = [];
  const duplicateLineNumbers: number[] = [];
  await forEachInBatches(rows, reportProgress, ({ lineNumber, flight, aircraft }) => {
    if (duplicates.has(flight) || isLaterLeg(flight)) {
      duplicateLineNumbers.push(lineNumber);
      return;
    }
    const routeKey = `${flight.depIdent} ${flight.arrIdent}`;
    const positions = positionsByRoute.get(routeKey) ?? locateAirfields(flight, context.findByIdent);
    positionsByRoute.set(routeKey, positions);
    const linkedFlight = { ...flight, id: context.createId(), ...resolveAircraft(aircraft), ...positions };
    newFlights.push(removeRedundantOverrides(applyNightCalculation(linkedFlight, null)));
  });
  return {
    format,
    skippedRows,
    newFlights,
    newAircraft,
    duplicateLineNumbers,
    totals: sumTotals(newFlights.map(getFlightTotals)),
  };
}

/** If true, the pilot is asked whether the starting totals already include the imported flights. */
export function hasStartingTotals(starting: StartingTotals): boolean {
  return starting.baseFlightMinutes + starting.baseBlockMinutes + starting.baseLandingCount > 0;
}

/** Returns `starting` without the `imported` flights that it included, so that the grand totals do not change. */
export function reduceStartingTotals(starting: StartingTotals, imported: Totals): StartingTotals {
  return {
    baseFlightMinutes: Math.max(0, starting.baseFlightMinutes - imported.flightMinutes),
    baseBlockMinutes: Math.max(0, starting.baseBlockMinutes - imported.blockMinutes),
    baseLandingCount: Math.max(0, starting.baseLandingCount - imported.landingCount),
  };
}
