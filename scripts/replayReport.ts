import type { FlightPhase } from '@chockmark/core/detection/detectorState';
import { type DetectedFlight, needsReview } from '@chockmark/core/logbook/flight';
import type { PromptEvent } from '@chockmark/core/recording/promptEvents';
import type { ReplayResult } from '@chockmark/core/recording/replayFixes';

/** Without a go-around checklist, a go-around brings up the before-landing checklist again. */
const IMPLIED_PHASES: Partial<Record<PromptEvent['type'], FlightPhase>> = {
  'go-around': 'approach',
  'full-stop': 'ground',
  'take-off-retracted': 'ground',
};

function getPhaseChanges({ events }: ReplayResult): { phase: FlightPhase; time: string }[] {
  return events.flatMap((event) => {
    const phase = event.type === 'phase-offered' ? event.phase : IMPLIED_PHASES[event.type];
    return phase ? { phase, time: new Date(event.timeMs).toISOString() } : [];
  });
}

function getStopTime({ stoppedAtMs }: ReplayResult): string | null {
  return stoppedAtMs === null ? null : new Date(stoppedAtMs).toISOString();
}

/** Returns one line of JSON. */
export function formatReplayJson(file: string, result: ReplayResult): string {
  const flights = result.flights.map((flight) => ({ ...flight, needsReview: needsReview(flight) }));
  return JSON.stringify({
    file,
    stoppedAt: getStopTime(result),
    flights,
    phaseChanges: getPhaseChanges(result),
  });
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
    ...(result.stoppedAtMs === null ? [] : [formatTimedLine(getStopTime(result), 'automatic stop')]),
    '',
  ].join('\n');
}
