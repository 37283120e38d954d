import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useSavedVenues } from '@/features/venues/useSavedVenues';
import { VenueList } from '@/features/venues/VenueList';
import type { StackScreenProps } from '@/navigation/routes';

export function SavedVenuesScreen({ navigation }: StackScreenProps<'SavedVenues'>): ReactNode {
  const venues = useSavedVenues();
  const isEmpty = venues.length === 0;

  return (
    <Screen title="Saved places" onBack={navigation.goBack} layout={isEmpty ? 'scroll' : 'bleed'}>
      {isEmpty ? (
        <EmptyState
          icon="heart-outline"
          title="No saved places yet"
          message="Save a place to keep its hours and phone number here, even without a connection."
          action={{ label: 'Find a place', onPress: navigation.goBack }}
        />
      ) : (
        <VenueList venues={venues} />
      )}
    </Screen>
  );
}
