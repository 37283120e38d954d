import type { Coordinates } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { useServices } from '@/services/servicesContext';
import { FilterChips } from './FilterChips';
import { ListResults } from './ListResults';
import { MapResults } from './MapResults';
import type { VenueSearch } from './useVenueSearch';

export type ViewMode = 'map' | 'list';

interface NearbyResultsProps {
  search: VenueSearch;
  center: Coordinates;
  viewMode: ViewMode;
  onViewModeChange: (viewMode: ViewMode) => void;
}

export function NearbyResults({
  search,
  center,
  viewMode,
  onViewModeChange,
}: NearbyResultsProps): ReactNode {
  const { isMapAvailable } = useServices();

  return (
    <>
      <FilterChips search={search} />
      {isMapAvailable && viewMode === 'map' ? (
        <MapResults search={search} center={center} onShowList={() => onViewModeChange('list')} />
      ) : (
        <ListResults
          search={search}
          onShowMap={isMapAvailable ? () => onViewModeChange('map') : undefined}
        />
      )}
    </>
  );
}
