import type { City } from '@platesift/domain/contracts/venues';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';

interface CityListProps {
  cities: City[];
  onSelect: (city: City) => void;
}

export function CityList({ cities, onSelect }: CityListProps): ReactNode {
  return (
    <ListGroup>
      {cities.map((city) => {
        const regionName = compact([city.subdivision, city.country]).join(', ');
        return (
          <ListRow
            key={city.id}
            icon="city-variant-outline"
            tone="neutral"
            title={city.name}
            subtitle={regionName}
            accessibilityLabel={`${city.name}, ${regionName}`}
            onPress={() => onSelect(city)}
          />
        );
      })}
    </ListGroup>
  );
}
