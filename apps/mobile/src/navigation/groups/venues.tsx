import { DiningCardScreen } from '@/screens/DiningCard/DiningCardScreen';
import { SavedVenuesScreen } from '@/screens/SavedVenues/SavedVenuesScreen';
import { VenueDetailScreen } from '@/screens/VenueDetail/VenueDetailScreen';
import { Stack } from '../Stack';

export type VenuesTabParams = {
  Venues: undefined;
};

export type VenuesStackParams = {
  /** Navigate with `useOpenVenue`. */
  VenueDetail: { providerId: string };
  SavedVenues: undefined;
  DiningCard: undefined;
};

export const venuesGroup = (
  <Stack.Group>
    <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
    <Stack.Screen name="SavedVenues" component={SavedVenuesScreen} />
    <Stack.Screen name="DiningCard" component={DiningCardScreen} />
  </Stack.Group>
);
