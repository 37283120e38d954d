import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Column';
import { CardList } from '@/components/lists/CardList';
import { spacing } from '@/theme/tokens';
import { DataCredit } from './DataCredit';
import { useUserLocation } from './useUserLocation';
import { VenueCard } from './VenueCard';
import type { ListedVenue } from './venueDisplays';

interface VenueListProps {
  venues: ListedVenue[];
  header?: ReactElement;
  emptyContent?: ReactElement;
  /** Replaces the data credit. */
  footer?: ReactNode;
}

export function VenueList({ venues, header, emptyContent, footer }: VenueListProps): ReactNode {
  const { position } = useUserLocation();

  return (
    <CardList
      data={venues}
      keyExtractor={(venue) => venue.providerId}
      renderItem={({ item }) => <VenueCard venue={item} userPosition={position} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={
        venues.length > 0 ? <Column style={styles.footer}>{footer ?? <DataCredit />}</Column> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
});
