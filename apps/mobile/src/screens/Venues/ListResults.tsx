import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SkeletonList } from '@/components/feedback/SkeletonList';
import { Column } from '@/components/layout/Column';
import { Disclaimer } from '@/components/text/Disclaimer';
import { DataCredit } from '@/features/venues/DataCredit';
import { VenueList } from '@/features/venues/VenueList';
import { GUTTER } from '@/theme/tokens';
import { getEmptyResult } from './getEmptyResult';
import { LocateButton } from './LocateButton';
import { SearchSummary } from './SearchSummary';
import type { VenueSearch } from './useVenueSearch';

const TRUNCATION_NOTE =
  'Every place that lists gluten-free food is shown, with only the nearest of the others.';

interface ListResultsProps {
  search: VenueSearch;
  /** Absent when the device cannot show a map. */
  onShowMap?: () => void;
}

export function ListResults({ search, onShowMap }: ListResultsProps): ReactNode {
  const emptyResult = getEmptyResult(search);

  return (
    <Column isFlexible>
      <VenueList
        // A new key scrolls to the top.
        key={JSON.stringify([search.center?.label, search.radiusMeters, search.filters])}
        venues={search.venues}
        header={
          <Column gap="xs">
            <SearchSummary
              search={search}
              trailing={<LocateButton onLocated={() => search.setCenter(null)} />}
            />
            {!emptyResult && <DataCredit />}
          </Column>
        }
        emptyContent={emptyResult ? <EmptyState {...emptyResult} /> : <SkeletonList rowCount={5} />}
        footer={search.isTruncated && <Disclaimer>{TRUNCATION_NOTE}</Disclaimer>}
      />
      {onShowMap && (
        <View style={styles.toggle}>
          <Button
            icon="map-outline"
            label="Map"
            accessibilityLabel="Show map"
            isCompact
            onPress={onShowMap}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', right: GUTTER, bottom: GUTTER },
});
