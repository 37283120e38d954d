import { type Coordinates, wrapLongitude } from '@platesift/domain/venues';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { useUserLocation } from '@/features/venues/useUserLocation';
import { VenueCard } from '@/features/venues/VenueCard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { MapHandle, MapRegion } from '@/services/map';
import { useServices } from '@/services/servicesContext';
import { createPins } from './createPins';
import { getEmptyResult } from './getEmptyResult';
import { MapControls } from './MapControls';
import { MapPanel } from './MapPanel';
import { toMapRadius, toSearchRadius } from './searchRadius';
import { SearchSummary } from './SearchSummary';
import { useMovedRegion } from './useMovedRegion';
import type { VenueSearch } from './useVenueSearch';

interface MapResultsProps {
  search: VenueSearch;
  center: Coordinates;
  onShowList: () => void;
}

export function MapResults({ search, center, onShowList }: MapResultsProps): ReactNode {
  const { MapView } = useServices();
  const { position } = useUserLocation();
  const isShortWindow = useIsShortWindow();
  const mapRef = useRef<MapHandle>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const region = {
    lat: center.lat,
    lon: center.lon,
    radiusMeters: toMapRadius(search.resultRadiusMeters),
  };
  const [movedRegion, setMovedRegion] = useMovedRegion(region);

  const selectedVenue = search.venues.find(({ providerId }) => providerId === selectedId);
  const emptyResult = getEmptyResult(search);
  useAndroidBack(() => setSelectedId(null), useIsFocused() && selectedVenue !== undefined);

  function selectPin(pinId: string | null): void {
    Keyboard.dismiss();
    setSelectedId(pinId);
  }

  function searchRegion({ lat, lon, radiusMeters }: MapRegion): void {
    search.setCenter({ lat, lon: wrapLongitude(lon), label: 'In this area' });
    search.setRadiusMeters(toSearchRadius(radiusMeters));
    setMovedRegion(null);
    setSelectedId(null);
  }

  function centerOnUser(): void {
    search.setCenter(null);
    setMovedRegion(null);
    mapRef.current?.resetRegion();
  }

  return (
    <Column isFlexible>
      <MapView
        ref={mapRef}
        region={region}
        pins={createPins(search.venues, (movedRegion ?? region).radiusMeters, selectedId)}
        selectedPinId={selectedId}
        userLocation={position}
        insets={{ top: 0, bottom: panelHeight }}
        onSelectPin={selectPin}
        onUserMove={setMovedRegion}
      />
      <MapControls
        onSearchArea={movedRegion ? () => searchRegion(movedRegion) : undefined}
        onLocated={centerOnUser}
      />
      <MapPanel onHeightChange={setPanelHeight}>
        {selectedVenue && <VenueCard venue={selectedVenue} userPosition={position} />}
        {!(selectedVenue && isShortWindow) && (
          <SearchSummary
            search={search}
            trailing={
              <Button
                icon="format-list-bulleted"
                label="List"
                accessibilityLabel="Show list"
                variant="secondary"
                isCompact
                onPress={onShowList}
              />
            }
          />
        )}
        {emptyResult && <Notice {...emptyResult} isAlert />}
      </MapPanel>
    </Column>
  );
}
