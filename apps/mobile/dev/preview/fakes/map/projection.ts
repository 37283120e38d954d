import type { Coordinates } from '@platesift/domain/venues';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '@/services/mapScale';

/** Meters east and south of a center. */
interface Offset {
  x: number;
  y: number;
}

export function getOffsetMeters(center: Coordinates, point: Coordinates): Offset {
  return {
    x: (point.lon - center.lon) * getMetersPerLongitudeDegree(center.lat),
    y: (center.lat - point.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function addOffsetMeters(center: Coordinates, { x, y }: Offset): Coordinates {
  return {
    lat: center.lat - y / METERS_PER_LATITUDE_DEGREE,
    lon: center.lon + x / getMetersPerLongitudeDegree(center.lat),
  };
}
