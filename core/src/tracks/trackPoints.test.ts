import fc from 'fast-check';

import { decodeTrackPoints, encodeTrackPoints } from './trackPoints';

const createCoordinateArbitrary = (limit: number) =>
  fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);

const trackArbitrary = fc
  .array(
    fc.record({
      lat: createCoordinateArbitrary(90),
      lon: createCoordinateArbitrary(180),
      altitudeM: fc.option(fc.integer({ min: -4000, max: 150_000 }).map((tenths) => tenths / 10)),
      speedMps: fc.option(
        fc.nat(3000).map((tenths) => tenths / 10),
        { nil: undefined },
      ),
    }),
    { minLength: 1 },
  )
  .map((points) => points.map((point, index) => ({ ...point, timestamp: 1_780_000_000_000 + index * 5000 })));

it('decodes the encoded points', () => {
  fc.assert(
    fc.property(trackArbitrary, (points) => {
      expect(decodeTrackPoints(encodeTrackPoints(points))).toEqual(points);
    }),
  );
});

it('decodes each point once when an append is cut at any byte and then repeated', () => {
  fc.assert(
    fc.property(trackArbitrary, fc.nat(), (points, cutIndex) => {
      const bytes = encodeTrackPoints(points);
      expect(
        decodeTrackPoints(Uint8Array.from([...bytes.subarray(0, cutIndex % bytes.length), ...bytes])),
      ).toEqual(points);
    }),
  );
});
