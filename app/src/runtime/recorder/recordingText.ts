import type { FlightPhase, FlightState } from '@chockmark/core/detection/detectorState';
import type { RecordingCore } from '@chockmark/core/recording/recordingCore';
import { getFlightState } from '@chockmark/core/recording/recordingState';

import type { AutomaticStop } from './recordingStore';

const GROUND_LABELS: Record<Exclude<FlightState, 'airborne'>, string> = {
  idle: 'Parked',
  taxiOut: 'Taxi',
  taxiIn: 'Landed',
  closed: 'On block',
};

const AIRBORNE_LABELS: Record<FlightPhase, string> = {
  ground: 'Take-off',
  afterTakeoff: 'Airborne',
  cruise: 'Cruise',
  descent: 'Descent',
  approach: 'Approach',
  final: 'Final',
};

export const AUTOMATIC_STOP_TITLE = 'Recording stopped';

export const ROAD_NOTICE = {
  title: 'Still recording',
  message: 'Your flight is in the log. End the flight unless you will fly again.',
};

export function getPhaseLabel(recording: RecordingCore): string {
  const flightState = getFlightState(recording);
  const { airborne, phase } = recording.detector;
  // Without `airborne`, the take-off was tapped.
  return flightState === 'airborne'
    ? AIRBORNE_LABELS[airborne ? phase : 'afterTakeoff']
    : GROUND_LABELS[flightState];
}

export function describeAutomaticStop({ flights }: AutomaticStop): string {
  const cause = 'The aircraft has not moved for three hours.';
  if (flights.length === 0) return `${cause} No flight was logged.`;
  const advice = flights.some(({ unobservedInterval }) => unobservedInterval)
    ? ' Please check the times.'
    : '';
  return `${cause} ${flights.length === 1 ? 'Your flight is' : 'Your flights are'} in the log.${advice}`;
}
