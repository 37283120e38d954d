import type { Coordinates } from '@platesift/domain/venues';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useServices } from '@/services/servicesContext';
import { usePermission } from '@/services/usePermission';

/** Each new position recenters the map, so a short phone call must not cause a new reading. */
const POSITION_MAX_AGE_MS = 5 * millisecondsInMinute;

interface UserLocation {
  /** Null without the permission, and when the device finds no position. */
  position: Coordinates | null;
  isLocating: boolean;
  /** Requires the permission. */
  refreshPosition: () => Promise<Coordinates | null>;
}

/** Reads the position only while the screen is focused, and never prompts for the permission. */
export function useUserLocation(): UserLocation {
  const { location } = useServices();
  const { status } = usePermission('location');
  const isFocused = useIsFocused();
  const isGranted = status === 'granted';
  const {
    data = null,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['userPosition'],
    queryFn: () => location.getCurrentPosition(),
    enabled: isGranted && isFocused,
    staleTime: POSITION_MAX_AGE_MS,
    refetchOnMount: false,
  });

  return {
    position: isGranted ? data : null,
    isLocating: status === 'loading' || isFetching,
    refreshPosition: async () => (await refetch({ cancelRefetch: false })).data ?? null,
  };
}
