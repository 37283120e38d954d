export interface Coordinates {
  lat: number;
  lon: number;
}

/** `west` is greater than `east` when the box crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps a longitude between -540 and 540 degrees to the range from -180 to 180. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) > 180 ? lon - Math.sign(lon) * 360 : lon;
}

/** Returns the great-circle (haversine) distance, rounded to a meter. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(lonDelta / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

/** Returns the smallest box that contains the circle of `radiusMeters` around `center`. */
export function getBoundingBox(center: Coordinates, radiusMeters: number): BoundingBox {
  const angularRadius = radiusMeters / EARTH_RADIUS_METERS;
  const south = Math.max(-90, center.lat - angularRadius / RADIANS_PER_DEGREE);
  const north = Math.min(90, center.lat + angularRadius / RADIANS_PER_DEGREE);

  const lonDeltaSine = Math.sin(angularRadius) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const containsPole = lonDeltaSine >= 1;
  if (containsPole) return { south, north, west: -180, east: 180 };

  const lonDelta = Math.asin(lonDeltaSine) / RADIANS_PER_DEGREE;
  return {
    south,
    north,
    west: wrapLongitude(center.lon - lonDelta),
    east: wrapLongitude(center.lon + lonDelta),
  };
}
