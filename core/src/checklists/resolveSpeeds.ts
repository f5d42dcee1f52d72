import { type AircraftSpeeds, formatAircraftSpeed } from '@chockmark/core/aircraft/speeds';

import type { ChecklistContent, ItemContent } from './checklist';

/** Returns the response to show and speak: `Best glide, 68 kt`, or `Best glide` while that speed is not set. */
export function resolveResponse(
  { response, speedName }: ItemContent,
  aircraft: AircraftSpeeds | null,
): string {
  const speedText = speedName && aircraft && formatAircraftSpeed(aircraft, speedName);
  if (!speedText) return response;
  return response ? `${response}, ${speedText}` : speedText;
}

/** Returns `checklist` for display, with the speeds in its responses. Items without a speed keep their identity. */
export function resolveSpeeds<Content extends ChecklistContent>(
  checklist: Content,
  aircraft: AircraftSpeeds | null,
): Content {
  const items = checklist.items.map((item) =>
    item.speedName ? { ...item, response: resolveResponse(item, aircraft), speedName: undefined } : item,
  );
  return { ...checklist, items };
}
