import {
  type City,
  DEFAULT_RADIUS_METERS,
  type NearbyVenue,
} from '@platesift/domain/contracts/venues';
import { type Coordinates, filterVenues, type VenueFilters } from '@platesift/domain/venues';
import { useState } from 'react';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { useNearbyVenues } from '@/features/venues/venueQueries';

export const NO_FILTERS: VenueFilters = { categories: [], openNow: false, name: '' };

export interface SearchCenter extends Coordinates {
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
  const nowMs = useCurrentMinuteMs();

  const center = selectedCenter ?? (userPosition && { ...userPosition, label: 'Near you' });
  const { data, error, isLoading, refetch } = useNearbyVenues(
    center && { lat: center.lat, lon: center.lon, radius: radiusMeters, ...filters },
  );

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
    // Filtering again removes the venues that have closed since the response.
    venues: filterVenues(data?.venues ?? [], filters, nowMs),
    isTruncated: data?.isTruncated ?? false,
    isLoading,
    error: data ? null : error,
    setCenter,
    selectCity,
    setRadiusMeters,
    setFilters,
    refetchVenues: () => void refetch(),
  };
}
