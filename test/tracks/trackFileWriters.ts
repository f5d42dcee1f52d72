/** Writes fixes in the layouts of other apps and of avionics, with their placeholders and padding. */
import type { GpsFix } from '@chockmark/core/geo/fix';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';
import { MS_PER_HOUR } from '@chockmark/core/time/units';

function formatAltitudeFt({ altitudeM }: GpsFix): string {
  return altitudeM === null ? '' : (altitudeM / METERS_PER_FOOT).toFixed(1);
}

function formatSpeedKt({ speedMps }: GpsFix): string {
  return speedMps === null ? '-1' : (speedMps / MPS_PER_KT).toFixed(2);
}

function writeKml(fixes: readonly GpsFix[], extendedData: string): string {
  const points = fixes.map(({ timestamp, lat, lon, altitudeM }) => {
    const time = new Date(timestamp).toISOString().replace('Z', '000123Z');
    return `<when>${time}</when><gx:coord>${lon.toFixed(6)} ${lat.toFixed(6)} ${altitudeM?.toFixed(1) ?? -100_000}</gx:coord>`;
  });
  return `<?xml version="1.0" encoding="utf-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>
<Placemark><name>Start</name><Point><coordinates>1,2,3</coordinates></Point></Placemark>
<Placemark><gx:Track>${points.join('\n')}</gx:Track></Placemark>${extendedData}</Document></kml>`;
}

export function writeSkyDemonKml(fixes: readonly GpsFix[]): string {
  return writeKml(fixes, '');
}

export function writeForeFlightKml(fixes: readonly GpsFix[], tailNumber = ''): string {
  const speeds = fixes.map((fix) => `<gx:value>${formatSpeedKt(fix)}</gx:value>`).join('\n');
  return writeKml(
    fixes,
    `<ExtendedData><SchemaData><gx:SimpleArrayData name="speed_kts">${speeds}</gx:SimpleArrayData></SchemaData>
<Data name="tailNumber"><value>${tailNumber}</value></Data></ExtendedData>`,
  );
}

export function writeForeFlightTrackCsv(fixes: readonly GpsFix[], tailNumber = ''): string {
  return [
    'Pilot,Tail Number,Derived Origin,Start Latitude,Start Longitude',
    `"Doe, Jo","${tailNumber}","EDMA",48.4,10.9`,
    'Timestamp,Latitude,Longitude,Altitude,Course,Speed,Bank,Pitch',
    ...fixes.map((fix) =>
      [fix.timestamp / 1000, fix.lat, fix.lon, formatAltitudeFt(fix), -1, formatSpeedKt(fix), 0, 0].join(),
    ),
  ].join('\n');
}

/** The avionics are set to UTC-7. */
export function writeGarminTrackCsv(fixes: readonly GpsFix[], tailNumber = ''): string {
  const rows = fixes.map((fix) => {
    const [date, time] = new Date(fix.timestamp - 7 * MS_PER_HOUR).toISOString().split(/[T.]/);
    const position = [fix.lat.toFixed(7), fix.lon.toFixed(7)];
    return [date, time, '-07:00', ...position, formatAltitudeFt(fix), formatSpeedKt(fix), 9999].join(',   ');
  });
  return [
    `#airframe_info, log_version="1.00", aircraft_ident="${tailNumber}", mode=NORMAL,`,
    '#yyy-mm-dd, hh:mm:ss, hh:mm, degrees, degrees, ft msl, kt, ft wgs',
    '  Lcl Date, Lcl Time, UTCOfst, Latitude, Longitude, AltMSL, GndSpd, AltGPS',
    '          ,         ,        ,         ,          ,       ,       ,',
    ...rows,
  ].join('\r\n');
}
