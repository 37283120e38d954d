import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '@/navigation/routes';
import type { ListedVenue } from './venueDisplays';

const QUERY_NAME = 'openedVenue';

/** Caches the venue for its detail screen, which then needs no request and no saved record. */
export function useOpenVenue(): (venue: ListedVenue) => void {
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();

  return (venue) => {
    Keyboard.dismiss();
    queryClient.setQueryData([QUERY_NAME, venue.providerId], venue);
    navigation.navigate('VenueDetail', { providerId: venue.providerId });
  };
}

export function useCachedVenue(providerId: string): ListedVenue {
  const { data: venue } = useQuery<ListedVenue>({
    queryKey: [QUERY_NAME, providerId],
    queryFn: skipToken,
  });
  invariant(venue, 'useCachedVenue requires a providerId that was passed to useOpenVenue');
  return venue;
}
