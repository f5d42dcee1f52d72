import { writeGpx } from './gpx';

const START_MS = Date.UTC(2026, 4, 1, 9);

describe('writeGpx', () => {
  it('writes position, elevation and time, and starts a segment after a gap', () => {
    const gpx = writeGpx('Flight', [
      { timestamp: START_MS, lat: 48.4253, lon: 10.9317, altitudeM: 462 },
      { timestamp: START_MS + 5000, lat: 48.4254, lon: 10.9319, altitudeM: 463 },
      { timestamp: START_MS + 600_000, lat: -16.5, lon: 180, altitudeM: null },
    ]);
    expect(gpx).toContain(
      '<trkpt lat="48.42530" lon="10.93170"><ele>462</ele><time>2026-05-01T09:00:00.000Z</time></trkpt>',
    );
    expect(gpx).toContain('<trkpt lat="-16.50000" lon="-180.00000"><time>');
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  });

  it('keeps the name as text', () => {
    expect(writeGpx('Tom & <Föhn>\u0000\ud800🛩', [])).toContain('<name>Tom &amp; &lt;Föhn&gt;  🛩</name>');
  });
});
