import { MAX_RADIUS_METERS, type NearbyVenuesResponse } from '@platesift/domain/contracts/venues';
import { clamp } from 'es-toolkit';

const MIN_RADIUS_METERS = 100;
/** A map region's radius spans its shorter side, and the search must also cover the longer one. */
const MAP_ASPECT_RATIO = 1.6;

export const RADIUS_OPTIONS_METERS = [500, 1000, 2000, 5000, MAX_RADIUS_METERS];

/** Returns undefined at the maximum radius. */
export function getWiderRadius(radiusMeters: number): number | undefined {
  return RADIUS_OPTIONS_METERS.find((option) => option > radiusMeters);
}

/** In a city center, a truncated `response` can cover only a fraction of `radiusMeters`. */
export function getResultRadius(radiusMeters: number, response?: NearbyVenuesResponse): number {
  if (!response?.isTruncated) return radiusMeters;
  const maxDistanceMeters = Math.max(...response.venues.map((venue) => venue.distanceMeters));
  return Math.min(getWiderRadius(maxDistanceMeters) ?? radiusMeters, radiusMeters);
}

export function toMapRadius(searchRadiusMeters: number): number {
  return searchRadiusMeters / MAP_ASPECT_RATIO;
}

export function toSearchRadius(mapRadiusMeters: number): number {
  return clamp(
    Math.round(mapRadiusMeters * MAP_ASPECT_RATIO),
    MIN_RADIUS_METERS,
    MAX_RADIUS_METERS,
  );
}
