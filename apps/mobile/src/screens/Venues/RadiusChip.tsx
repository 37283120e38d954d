import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/chips/Chip';
import { CheckRow } from '@/components/lists/CheckRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { formatDistance } from '@/format/numbers';
import { RADIUS_OPTIONS_METERS } from './searchRadius';

interface RadiusChipProps {
  radiusMeters: number;
  onChange: (radiusMeters: number) => void;
}

export function RadiusChip({ radiusMeters, onChange }: RadiusChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const radiusText = formatDistance(radiusMeters);

  function selectRadius(option: number): void {
    onChange(option);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        icon="map-marker-radius-outline"
        label={radiusText}
        accessibilityLabel={`Search within ${radiusText}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Search within" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {RADIUS_OPTIONS_METERS.map((option) => (
            <CheckRow
              key={option}
              role="radio"
              title={formatDistance(option)}
              isChecked={option === radiusMeters}
              onPress={() => selectRadius(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
