import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/text/SectionHeading';
import { DiningCardLink } from '@/features/venues/DiningCardLink';
import { useSavedVenues } from '@/features/venues/useSavedVenues';
import { VenueList } from '@/features/venues/VenueList';

export function OfflineScreen({ onRetry }: { onRetry?: () => void }): ReactNode {
  const venues = useSavedVenues();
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
            <Notice {...messageProps} message="Your saved places still open." />
            <DiningCardLink />
            <SectionHeading title="Saved places" />
          </Column>
        }
      />
    </Screen>
  );
}
