import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBoundingBox, getDistanceMeters, wrapLongitude } from './distance';

describe('getDistanceMeters', () => {
  it.each([
    ['one degree of latitude', { lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 111_195],
    ['across the antimeridian', { lat: 0, lon: 179.995 }, { lat: 0, lon: -179.995 }, 1112],
    ['across the pole', { lat: 89.995, lon: 0 }, { lat: 89.995, lon: 180 }, 1112],
  ])('measures %s', (_, from, to, expected) => {
    expect(getDistanceMeters(from, to)).toBe(expected);
  });
});

describe('getBoundingBox', () => {
  it('spans all longitudes when the circle contains a pole', () => {
    expect(getBoundingBox({ lat: -89.99, lon: 20 }, 2000)).toMatchObject({
      south: -90,
      west: -180,
      east: 180,
    });
  });

  it('contains every point within the radius', () => {
    const generateDegrees = (limit: number) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
    const centers = fc.record({ lat: generateDegrees(90), lon: generateDegrees(180) });
    const offsets = fc.record({ lat: generateDegrees(0.1), lon: generateDegrees(0.5) });

    fc.assert(
      fc.property(centers, offsets, (center, offset) => {
        const lat = center.lat + offset.lat;
        const lon = wrapLongitude(center.lon + offset.lon);
        fc.pre(Math.abs(lat) <= 90 && getDistanceMeters(center, { lat, lon }) < 10_000);

        const { south, north, west, east } = getBoundingBox(center, 10_000);

        expect(lat >= south && lat <= north).toBe(true);
        expect(west <= east ? lon >= west && lon <= east : lon >= west || lon <= east).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
