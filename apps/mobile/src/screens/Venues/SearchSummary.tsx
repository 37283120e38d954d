import { hasGlutenFreeSignal } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { formatCount } from '@/format/numbers';
import { CityAlternatives } from './CityAlternatives';
import type { VenueSearch } from './useVenueSearch';

interface SearchSummaryProps {
  search: VenueSearch;
  trailing?: ReactNode;
}

export function SearchSummary({ search, trailing }: SearchSummaryProps): ReactNode {
  const resultText = describeResult(search);

  return (
    <Column gap="none">
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="bodyStrong" role="heading" numberOfLines={2}>
            {search.center?.label}
          </Text>
          {resultText !== null && (
            <Text variant="detail" color="mutedText" aria-live="polite">
              {resultText}
            </Text>
          )}
        </Column>
        {trailing}
      </Row>
      <CityAlternatives search={search} />
    </Column>
  );
}

function describeResult({ venues, isLoading }: VenueSearch): string | null {
  if (isLoading) return 'Looking for places…';
  if (venues.length === 0) return null;
  const signalCount = venues.filter(hasGlutenFreeSignal).length;
  if (signalCount === 0) return 'No gluten-free listings yet';
  return formatCount(signalCount, 'gluten-free listing');
}
