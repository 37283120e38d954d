import type { City } from '@platesift/domain/contracts/venues';
import { type Coordinates, isCityBestMatch } from '@platesift/domain/venues';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { SkeletonList } from '@/components/feedback/SkeletonList';
import { Column } from '@/components/layout/Column';
import { SectionHeading } from '@/components/text/SectionHeading';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { DataCredit } from '@/features/venues/DataCredit';
import { VenueList } from '@/features/venues/VenueList';
import { CityList } from './CityList';
import { useTextSearch } from './useTextSearch';

interface TextSearchResultsProps {
  text: string;
  /** After the return key, a city that is the best match is selected without a press. */
  isSubmitted: boolean;
  center: Coordinates | null;
  onSelectCity: (city: City, matchingCities: City[]) => void;
}

export function TextSearchResults({
  text,
  isSubmitted,
  center,
  onSelectCity,
}: TextSearchResultsProps): ReactNode {
  const { exactCity, cities, venues, isLoading, error, retrySearch } = useTextSearch(text, center);
  const hasVenues = venues.length > 0;
  const hasCities = cities.length > 0;
  const isComplete = !isLoading && !error;

  function selectCity(city: City): void {
    onSelectCity(city, exactCity ? cities : []);
  }

  const submittedCity =
    isSubmitted && isComplete && exactCity && isCityBestMatch(text, exactCity, venues)
      ? exactCity
      : null;
  const selectSubmittedCity = useEffectEvent(selectCity);
  useEffect(() => {
    if (submittedCity) selectSubmittedCity(submittedCity);
  }, [submittedCity]);

  return (
    <VenueList
      venues={venues}
      header={
        <Column>
          {error && (
            <Notice
              tone="accent"
              icon="alert-circle-outline"
              message={getErrorMessage(error)}
              action={{ label: 'Try again', onPress: retrySearch }}
              isAlert
            />
          )}
          {hasCities && (
            <>
              <SectionHeading title={exactCity || hasVenues ? 'Cities' : 'Did you mean'} />
              <CityList cities={cities} onSelect={selectCity} />
            </>
          )}
          {hasVenues && <SectionHeading title="Places" />}
        </Column>
      }
      emptyContent={
        <Column>
          {isLoading && <SkeletonList />}
          {hasCities && <DataCredit />}
          {isComplete && !hasCities && (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title={center ? 'No city or nearby place matches' : 'No city matches'}
              message="Check the spelling. To find a place further away, search for its city first."
            />
          )}
        </Column>
      }
    />
  );
}
