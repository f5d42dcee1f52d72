import { createRecordedFlight } from '@chockmark/test/logbook/editedFlights';
import fc from 'fast-check';

import { createChartPaths, locateEvents, projectAltitudeProfile, projectGroundTrack } from './trackGeometry';

const SIZE = { width: 300, height: 100 };

describe('track charts', () => {
  it('keep every point inside the chart', () => {
    const point = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      altitudeM: fc.option(fc.integer({ min: -400, max: 9000 })),
    });
    fc.assert(
      fc.property(fc.array(point), (samples) => {
        const points = samples.map((sample, index) => ({ ...sample, timestamp: index * 5000 }));
        const projected = [...projectAltitudeProfile(points, SIZE), ...projectGroundTrack(points, SIZE)];
        expect(
          projected.filter(({ x, y }) => !(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height)),
        ).toEqual([]);
      }),
    );
  });

  it('draw a flight eastwards across 180° from left to right', () => {
    const points = [179.9, -179.9].map((lon, timestamp) => ({ timestamp, lat: -16, lon, altitudeM: null }));
    expect(projectGroundTrack(points, SIZE).map(({ x }) => Math.round(x))).toEqual([10, 290]);
  });

  it('bridge a gap with a separate line, and mark no event inside it', () => {
    const { flight, trackPoints } = createRecordedFlight('2026-05-01T09:00:00Z', [
      'go-around',
      'touch-and-go',
    ]);
    const points = projectAltitudeProfile([...trackPoints.slice(0, 9), ...trackPoints.slice(16)], SIZE);
    expect(locateEvents(flight.events, points).map(({ type }) => type)).toEqual([
      'take-off',
      'touch-and-go',
      'full-stop',
    ]);
    expect(createChartPaths(points, SIZE.height).gaps).toBe('M84.7 90.0L159.3 90.0');
  });
});
