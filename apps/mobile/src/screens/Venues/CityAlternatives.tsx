import type { City } from '@platesift/domain/contracts/venues';
import { type ReactNode, useState } from 'react';
import { InlineButton } from '@/components/buttons/InlineButton';
import { Sheet } from '@/components/overlays/Sheet';
import { CityList } from './CityList';
import type { VenueSearch } from './useVenueSearch';

/** Renders nothing unless the selected city's name is ambiguous. */
export function CityAlternatives({ search }: { search: VenueSearch }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cities = search.center?.matchingCities ?? [];
  if (cities.length < 2) return null;

  function selectCity(city: City): void {
    setIsSheetOpen(false);
    search.selectCity(city, cities);
  }

  return (
    <>
      <InlineButton label="Other cities with this name" onPress={() => setIsSheetOpen(true)} />
      <Sheet title="Which city?" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <CityList cities={cities} onSelect={selectCity} />
      </Sheet>
    </>
  );
}
