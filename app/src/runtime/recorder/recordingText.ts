import type { DetectorState, FlightPhase, FlightState } from '@chockmark/core/detection/detectorState';
import type { AutomaticStopReason } from '@chockmark/core/recording/recordingState';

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
  approach: 'Approach',
};

const STOP_CAUSES: Record<AutomaticStopReason, string> = {
  parked: 'The aircraft has been parked for two hours.',
  'left-by-road': 'You have left the airfield.',
  expired: 'The flight was left open without GPS.',
};

export const AUTOMATIC_STOP_TITLE = 'Recording stopped';

export function getPhaseLabel({ flightState, phase }: DetectorState): string {
  return flightState === 'airborne' ? AIRBORNE_LABELS[phase] : GROUND_LABELS[flightState];
}

export function describeAutomaticStop({ reason, flight }: AutomaticStop): string {
  if (!flight) return `${STOP_CAUSES[reason]} No flight was logged.`;
  const advice = reason === 'expired' ? ' Please check its times.' : '';
  return `${STOP_CAUSES[reason]} Your flight is in the log.${advice}`;
}
