import type { FlightPhase } from '@chockmark/core/detection/detectorState';
import type { ReplayResult } from '@chockmark/core/detection/replayFixes';
import { type DetectedFlight, needsReview } from '@chockmark/core/logbook/flight';

function getPhaseChanges({ events }: ReplayResult): { phase: FlightPhase; time: string }[] {
  return events
    .filter((event) => event.type === 'phase-offered')
    .map(({ phase, timeMs }) => ({ phase, time: new Date(timeMs).toISOString() }));
}

/** Returns one line of JSON. */
export function formatReplayJson(file: string, result: ReplayResult): string {
  const flights = result.flights.map((flight) => ({ ...flight, needsReview: needsReview(flight) }));
  return JSON.stringify({ file, flights, phaseChanges: getPhaseChanges(result) });
}

function formatTimedLine(time: string | null, description: string): string {
  return `    ${time?.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDThh:mm:ss'.length) ?? '--:--:--'}  ${description}`;
}

function formatFlightLines(flight: DetectedFlight): string[] {
  const route = [flight.depIdent, ...flight.viaIdents, flight.arrIdent]
    .map((ident) => ident ?? '?')
    .join(' → ');
  const counts = `landings ${flight.landingCount}, go-arounds ${flight.goAroundCount}`;
  return [
    `  ${flight.date}  ${route}  ${counts}, ${flight.distanceNm.toFixed(1)} nm`,
    formatTimedLine(flight.blockOff, 'block-off'),
    ...flight.events.map((event) =>
      formatTimedLine(
        event.time,
        `${event.type} ${event.ident ?? '?'}${event.needsReview ? ' (doubtful)' : ''}`,
      ),
    ),
    formatTimedLine(flight.blockOn, 'block-on'),
    ...(needsReview(flight) ? [`    Needs review: ${flight.reviewReasons.join(', ')}`] : []),
  ];
}

export function formatReplayText(file: string, result: ReplayResult): string {
  if (result.flights.length === 0) return `${file}\n  No flight\n`;
  const phaseLines = getPhaseChanges(result).map(({ phase, time }) => formatTimedLine(time, phase));
  return [
    `${file} (times in UTC)`,
    ...result.flights.flatMap(formatFlightLines),
    '  Phases',
    ...phaseLines,
    '',
  ].join('\n');
}
