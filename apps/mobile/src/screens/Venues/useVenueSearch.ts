import {
  type City,
  DEFAULT_RADIUS_METERS,
  type NearbyVenue,
} from '@platesift/domain/contracts/venues';
import { type Coordinates, filterVenues, type VenueFilters } from '@platesift/domain/venues';
import { useState } from 'react';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { useNearbyVenues } from '@/features/venues/venueQueries';
import { getResultRadius } from './searchRadius';

export const NO_FILTERS: VenueFilters = { categories: [], openNow: false, name: '' };

interface SearchCenter extends Coordinates {
  label: string;
  /** All cities with the name of the selected city, including it. */
  matchingCities?: City[];
}

export interface VenueSearch {
  /** Null until the user is located or selects a city. */
  center: SearchCenter | null;
  radiusMeters: number;
  filters: VenueFilters;
  venues: NearbyVenue[];
  /** The latest non-empty result, which outlives a change of position while offline. */
  recentVenues: NearbyVenue[];
  /** The part of `radiusMeters` that contains `venues`. */
  resultRadiusMeters: number;
  isTruncated: boolean;
  isLoading: boolean;
  /** Null after a failed refetch, which keeps the earlier venues. */
  error: Error | null;
  /** Null follows the user's position. */
  setCenter: (center: SearchCenter | null) => void;
  selectCity: (city: City, matchingCities: City[]) => void;
  setRadiusMeters: (radiusMeters: number) => void;
  setFilters: (filters: VenueFilters) => void;
  refetchVenues: () => void;
}

export function useVenueSearch(userPosition: Coordinates | null): VenueSearch {
  const [selectedCenter, setCenter] = useState<SearchCenter | null>(null);
  const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [recentVenues, setRecentVenues] = useState<NearbyVenue[]>([]);
  const nowMs = useCurrentMinuteMs();

  const center = selectedCenter ?? (userPosition && { ...userPosition, label: 'Near you' });
  const { data, error, isLoading, isPlaceholderData, refetch } = useNearbyVenues(
    center && { lat: center.lat, lon: center.lon, radius: radiusMeters, ...filters },
  );
  if (data?.venues.length && data.venues !== recentVenues) setRecentVenues(data.venues);

  function selectCity(
    { name, subdivision, country, lat, lon }: City,
    matchingCities: City[],
  ): void {
    setCenter({ lat, lon, label: `${name}, ${subdivision ?? country}`, matchingCities });
    setRadiusMeters(DEFAULT_RADIUS_METERS);
  }

  return {
    center,
    radiusMeters,
    filters,
    // Filtering again applies a new filter at once, and removes the venues that have since closed.
    venues: filterVenues(data?.venues ?? [], filters, nowMs),
    recentVenues,
    resultRadiusMeters: getResultRadius(radiusMeters, data),
    isTruncated: data?.isTruncated ?? false,
    isLoading: isLoading || isPlaceholderData,
    error: data ? null : error,
    setCenter,
    selectCity,
    setRadiusMeters,
    setFilters,
    refetchVenues: () => void refetch(),
  };
}
