import { InputError } from '@chockmark/core/errors';
import { getGeoidHeightM } from '@chockmark/core/geo/geoid';
import { writeGpx } from '@chockmark/core/tracks/gpx';
import { createDeparture } from '@chockmark/test/scenarios/scenarios';
import {
  writeForeFlightKml,
  writeForeFlightTrackCsv,
  writeGarminTrackCsv,
  writeSkyDemonKml,
} from '@chockmark/test/tracks/trackFileWriters';
import fc from 'fast-check';
import { zipSync } from 'fflate';

import { isTrackFile, MAX_TRACK_BYTE_COUNT, readTrackFile } from './readTrackFile';

const START_MS = Date.UTC(2026, 4, 2, 6, 59);
const { fixes: FIXES } = createDeparture({ startTimeMs: START_MS });
const FILES = {
  GPX: writeGpx('Flight', FIXES),
  'SkyDemon KML': writeSkyDemonKml(FIXES),
  'ForeFlight KML': writeForeFlightKml(FIXES, 'N123AB'),
  'ForeFlight CSV': writeForeFlightTrackCsv(FIXES, 'N123AB'),
  'Garmin CSV': writeGarminTrackCsv(FIXES, 'N123AB'),
};

const encodeText = (text: string) => new TextEncoder().encode(text);
const readFixes = async (text: string) => (await readTrackFile(encodeText(text))).fixes;
const createGpx = (...points: string[]) =>
  `<gpx><trk><trkseg>${points.map((point) => `<trkpt lat='48' lon='11'>${point}</trkpt>`).join('')}</trkseg></trk></gpx>`;

describe.each(Object.entries(FILES))('%s', (formatName, text) => {
  it('gives the written fixes and tail number', async () => {
    const { fixes, tailNumber } = await readTrackFile(encodeText(text));

    expect(isTrackFile(encodeText(text).subarray(0, 2000))).toBe(true);
    expect(tailNumber).toBe(/ForeFlight|Garmin/.test(formatName) ? 'N123AB' : null);
    expect(fixes).toMatchObject(
      FIXES.map((fix) => ({
        timestamp: fix.timestamp,
        lat: expect.closeTo(fix.lat, 4),
        lon: expect.closeTo(fix.lon, 4),
        altitudeM: expect.closeTo(fix.altitudeM!, 0),
        speedMps: formatName === 'SkyDemon KML' ? null : expect.closeTo(fix.speedMps!, 0),
        courseDegTrue: null,
      })),
    );
  });

  it('gives only complete positions when it is cut off at any byte', async () => {
    const readPositions = async (length: number) =>
      (await readFixes(text.slice(0, length))).map(({ speedMps, ...position }) => position);
    const allPositions = await readPositions(text.length);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1500, max: text.length }), async (length) => {
        const positions = await readPositions(length);
        expect(positions.at(-1)).toEqual(allPositions[positions.length - 1]);
      }),
      { numRuns: 30 },
    );
  });

  it('gives valid fixes or an InputError when any part is replaced', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(1500), fc.nat(50), fc.string(), async (offset, length, replacement) => {
        const fixes = await readFixes(
          text.slice(0, offset) + replacement + text.slice(offset + length, 3000),
        ).catch((error) => (error instanceof InputError ? [] : Promise.reject(error)));
        expect(fixes.filter(({ timestamp, lat, lon }) => !Number.isFinite(timestamp + lat + lon))).toEqual(
          [],
        );
      }),
    );
  });
});

describe('XML', () => {
  it('orders the points, reads any offset, and takes a time without one as UTC', async () => {
    const times = ['2026-05-02T09:00:02.5+02:00', '2026-05-02T07:00:01', '2026-05-02 00:00:00-0700'];
    const fixes = await readFixes(createGpx(...times.map((time) => `<ele>0</ele><time>${time}</time>`)));

    expect(fixes.map(({ timestamp }) => timestamp - Date.UTC(2026, 4, 2, 7))).toEqual([0, 1000, 2500]);
    expect(fixes.map(({ altitudeM }) => altitudeM)).toEqual([null, null, null]);
  });

  it.each([0, 1.94, 3.6])('discards speeds that are %d times what the positions show', async (factor) => {
    const fixes = await readFixes(
      writeGpx(
        '',
        FIXES.map((fix) => ({ ...fix, speedMps: fix.speedMps! * factor })),
      ),
    );
    expect(new Set(fixes.map(({ speedMps }) => speedMps))).toEqual(new Set([null]));
  });

  it('expands no entity', async () => {
    const declaration = '<!DOCTYPE gpx [<!ENTITY day "2026-05-02">]>';
    const gpx = createGpx('<time>&day;T07:00:00Z</time>', '<time>&day;T07:00:01Z</time>');
    await expect(readFixes(declaration + gpx)).rejects.toThrow('no positions with times');
  });

  it('reads placemarks with time stamps', async () => {
    const placemarks = [0, 5].map(
      (second) =>
        `<Placemark><Point><coordinates>11,48,${500 + second}</coordinates></Point><TimeStamp><when>2026-05-02T06:59:0${second}Z</when></TimeStamp></Placemark>`,
    );
    expect(await readFixes(`<kml>${placemarks.join('')}</kml>`)).toMatchObject([
      { timestamp: START_MS, lat: 48, lon: 11, altitudeM: 500 },
      { timestamp: START_MS + 5000, altitudeM: 505 },
    ]);
  });

  it('reads a KMZ archive', async () => {
    const { fixes } = await readTrackFile(zipSync({ 'doc.kml': encodeText(FILES['SkyDemon KML']) }));
    expect(fixes).toHaveLength(FIXES.length);
  });
});

describe('CSV', () => {
  it('reads UTC columns, and the dates and times of a spreadsheet', async () => {
    const fixes = await readFixes(
      'My flight\n;;;\nUTC Date;UTC Time;Latitude;Longitude;AltGPS;GndSpd\n02.05.2026;6:59:00 AM;48,5;11;1.000,0\n02.05.2026;12:59:00 PM;48,5;11;\n',
    );
    expect(fixes).toMatchObject([
      { timestamp: START_MS, lat: 48.5, altitudeM: 304.8 },
      { timestamp: Date.UTC(2026, 4, 2, 12, 59), altitudeM: null },
    ]);
  });

  it('keeps the order and the faults of a table of fixes', async () => {
    expect(await readFixes('LON,Lat,Timestamp,speedMps\n,,500,\n0,0,2000,-1\n-11.5,48,1000,')).toMatchObject([
      { timestamp: 2000, lat: 0, speedMps: -1 },
      { timestamp: 1000, lon: -11.5, speedMps: null, altitudeM: null },
    ]);
  });

  it('converts ellipsoidal heights to mean sea level', async () => {
    const bytes = encodeText('timestamp,lat,lon,altitudeM\n1,48,11,500\n2,48,11,');
    const { fixes } = await readTrackFile(bytes, { altitudeDatum: 'ellipsoidal' });
    expect(fixes.map(({ altitudeM }) => altitudeM)).toEqual([
      500 - getGeoidHeightM({ lat: 48, lon: 11 }),
      null,
    ]);
  });
});

it.each([
  ['an empty file', '', 'This file is empty.'],
  ['a logbook', 'Date,From,To\n2026-05-02,EDMA,EDML', 'This file is not a track.'],
  [
    'a logger with hemisphere columns',
    'UTC DATE,UTC TIME,LATITUDE,N/S,LONGITUDE,E/W\n',
    'This file is not a track.',
  ],
  ['an unset clock', createGpx('<time>1970-01-01T00:00:05Z</time>'), 'not real dates'],
  ['a PDF', '%PDF-1.7', 'This file is a PDF, not a track.'],
  [
    'a route',
    '<gpx><rte><rtept lat="48" lon="11"/><rtept lat="49" lon="11"/></rte></gpx>',
    'A planned route',
  ],
  [
    'a line',
    '<kml><Placemark><LineString><coordinates>11,48 11,49</coordinates></LineString></Placemark></kml>',
    'no positions with times',
  ],
  [
    'rounded times',
    'Timestamp,Latitude,Longitude,Altitude,Course,Speed\n1.63E+09,48,11\n1.63E+09,48.1,11',
    'rounded away',
  ],
  [
    'an ambiguous date',
    'UTC Date,UTC Time,Latitude,Longitude,GndSpd\n5/2/2026,07:00:00,48,11',
    '“5/2/2026 07:00:00”',
  ],
  ['endless nesting', `<kml>${'<Folder>'.repeat(1000)}`, 'nest more than 100 deep'],
])('names the cause for %s', async (_description, text, message) => {
  await expect(readFixes(text)).rejects.toThrow(message);
});

it('states the size limit', async () => {
  await expect(readTrackFile(new Uint8Array(MAX_TRACK_BYTE_COUNT + 1))).rejects.toThrow(
    'The limit is 40 MB.',
  );
});
