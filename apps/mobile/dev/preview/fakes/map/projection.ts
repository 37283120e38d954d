import type { Coordinates } from '@platesift/domain/venues';

const METERS_PER_DEGREE = 111_195;

/** Meters east and south of a center. */
interface Offset {
  x: number;
  y: number;
}

export function getOffsetMeters(center: Coordinates, point: Coordinates): Offset {
  return {
    x: (point.lon - center.lon) * getMetersPerLongitudeDegree(center),
    y: (center.lat - point.lat) * METERS_PER_DEGREE,
  };
}

export function addOffsetMeters(center: Coordinates, { x, y }: Offset): Coordinates {
  return {
    lat: center.lat - y / METERS_PER_DEGREE,
    lon: center.lon + x / getMetersPerLongitudeDegree(center),
  };
}

function getMetersPerLongitudeDegree({ lat }: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}
