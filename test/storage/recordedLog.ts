import type { Flight, RunwayEvent } from '@chockmark/core/logbook/flight';
import { encodeTrackPoints } from '@chockmark/core/tracks/trackPoints';
import { createSampleLog } from '@chockmark/test/logbook/sampleLog';

const POINT_INTERVAL_MS = 5000;

function createUuid(index: number): string {
  return `3f2b8c1e-7a4d-4e9b-9c55-${String(index).padStart(12, '0')}`;
}

function createEvents({ depIdent, arrIdent, takeOff, landing, landingCount }: Flight): RunwayEvent[] {
  const touchAndGo: RunwayEvent = {
    type: 'touch-and-go',
    time: landing,
    ident: arrIdent,
    needsReview: false,
  };
  return [
    { type: 'take-off', time: takeOff, ident: depIdent, needsReview: false },
    ...Array.from({ length: landingCount - 1 }, () => touchAndGo),
    { ...touchAndGo, type: 'full-stop' },
  ];
}

/** Returns the sample log with the additional fields of recorded entries: UUIDs, events and a track path. */
export function createRecordedLog(flightCount: number): Flight[] {
  return createSampleLog(flightCount).map((flight, index) => ({
    ...flight,
    id: createUuid(index),
    aircraftId: createUuid(index % 3),
    utcOffsetMinutes: 120,
    distanceNm: Math.sqrt(1000 + index),
    events: createEvents(flight),
    trackPath: `tracks/${createUuid(index)}.track`,
  }));
}

/** Returns a curved track with one point per 5 s between the block times of each flight, by path. */
export function createTrackFiles(flights: readonly Flight[]): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  for (const { trackPath, blockOff, blockOn } of flights) {
    if (!trackPath || !blockOff || !blockOn) continue;
    const startMs = Date.parse(blockOff);
    const points = Array.from(
      { length: (Date.parse(blockOn) - startMs) / POINT_INTERVAL_MS },
      (_, index) => ({
        timestamp: startMs + index * POINT_INTERVAL_MS,
        lat: 48.35 + Math.sin(index / 211) / 3,
        lon: 11.78 + Math.sin(index / 97) / 4,
        altitudeM: 900 + 400 * Math.sin(index / 53),
      }),
    );
    files.set(trackPath, encodeTrackPoints(points));
  }
  return files;
}
