import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodePolyline, encodePolyline } from './polyline';

test("it writes the format's published example, scaled to precision 6", () => {
  const points = [
    { lat: 3.85, lng: -12.02 },
    { lat: 4.07, lng: -12.095 },
    { lat: 4.3252, lng: -12.6453 },
  ];
  expect(encodePolyline(points)).toBe('_p~iF~ps|U_ulLnnqC_mqNvxq`@');
});

test('any line comes back as it went in', () => {
  const degrees = (limit: number) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((e6) => e6 / 1e6);
  const lines = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }));
  fc.assert(
    fc.property(lines, (points) => void expect(decodePolyline(encodePolyline(points))).toEqual(points)),
    { seed: 1 },
  );
});
