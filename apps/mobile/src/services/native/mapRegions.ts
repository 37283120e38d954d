import type { Region } from 'react-native-maps';
import type { MapRegion } from '../map';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '../mapScale';

export function toNativeRegion({ lat, lon, radiusMeters }: MapRegion): Region {
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: (2 * radiusMeters) / METERS_PER_LATITUDE_DEGREE,
    longitudeDelta: (2 * radiusMeters) / getMetersPerLongitudeDegree(lat),
  };
}

export function fromNativeRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  const heightMeters = latitudeDelta * METERS_PER_LATITUDE_DEGREE;
  // Android reports a negative delta for a region that crosses the antimeridian.
  const widthDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const widthMeters = widthDegrees * getMetersPerLongitudeDegree(latitude);
  return { lat: latitude, lon: longitude, radiusMeters: Math.min(heightMeters, widthMeters) / 2 };
}
