import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate } from '@chockmark/core/time/calendarDate';

import type { ClassRecency, RecencyStatus } from './recency';

export function describeRecencyClass({ aircraftClass, tailwheel }: ClassRecency): string {
  return AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].label + (tailwheel ? ', tailwheel' : '');
}

/** Returns `Current until 10 Apr 2026`, or what is missing: `Needs 1 take-off and 2 landings`. */
export function describeRecencyStatus(status: RecencyStatus): string {
  if (status.validUntil !== null) return `Current until ${formatDate(status.validUntil)}`;
  const missingParts: string[] = [];
  if (status.missingTakeOffCount > 0) missingParts.push(formatCount(status.missingTakeOffCount, 'take-off'));
  if (status.missingLandingCount > 0) {
    missingParts.push(
      formatCount(status.missingLandingCount, status.requiresFullStop ? 'full-stop landing' : 'landing'),
    );
  }
  if (missingParts.length === 0) return 'Needs day recency first';
  return `Needs ${missingParts.join(' and ')}${status.requiresNight ? ' at night' : ''}`;
}
