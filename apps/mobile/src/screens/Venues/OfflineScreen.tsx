import { unionBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/text/SectionHeading';
import { DiningCardLink } from '@/features/venues/DiningCardLink';
import { useSavedVenues } from '@/features/venues/useSavedVenues';
import type { ListedVenue } from '@/features/venues/venueDisplays';
import { VenueList } from '@/features/venues/VenueList';

interface OfflineScreenProps {
  /** Listed after the saved venues. */
  recentVenues: ListedVenue[];
  onRetry?: () => void;
}

export function OfflineScreen({ recentVenues, onRetry }: OfflineScreenProps): ReactNode {
  const venues = unionBy<ListedVenue, string>(
    useSavedVenues(),
    recentVenues,
    (venue) => venue.providerId,
  );
  const messageProps = {
    icon: 'wifi-off',
    tone: 'neutral',
    title: 'Map needs a connection',
    action: onRetry && { label: 'Try again', onPress: onRetry },
  } as const;

  if (venues.length === 0) {
    return (
      <Screen title="Places">
        <EmptyState
          {...messageProps}
          message="Places you save are kept here for when you’re offline."
        />
        <DiningCardLink />
      </Screen>
    );
  }

  return (
    <Screen title="Places" layout="bleed">
      <VenueList
        venues={venues}
        header={
          <Column>
            <Notice {...messageProps} message="You can still look at these places." />
            <DiningCardLink />
            <SectionHeading
              title={recentVenues.length > 0 ? 'Saved and recent places' : 'Saved places'}
            />
          </Column>
        }
      />
    </Screen>
  );
}
