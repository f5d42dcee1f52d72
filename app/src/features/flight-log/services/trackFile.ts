import type { Flight } from '@chockmark/core/logbook/flight';
import { GPX_MIME_TYPE, writeGpx } from '@chockmark/core/tracks/gpx';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import { createTextFile, type OutgoingFile } from '@/services/files/fileExchange';
import { formatRouteEnds } from './entryText';

/** Returns the track as a file such as `2027-01-03-D-EFGH-EDMA-EDNY.gpx`. */
export function createGpxFile(
  flight: Flight,
  displayedDate: string,
  points: readonly TrackPoint[],
): OutgoingFile {
  const nameParts =
    [displayedDate, flight.tailNumber, flight.depIdent, flight.arrIdent].join(' ').match(/[a-z0-9]+/gi) ?? [];
  const trackName = `${displayedDate} ${flight.tailNumber} ${formatRouteEnds(flight)}`;
  return createTextFile(`${nameParts.join('-')}.gpx`, GPX_MIME_TYPE, writeGpx(trackName, points));
}
