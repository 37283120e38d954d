import type { GlutenFreeStatus } from '@platesift/domain/records';
import { GLUTEN_FREE_STATUS_DESCRIPTIONS, VENUE_DISCLAIMER } from '@platesift/domain/venues';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { PinIcon } from '@/components/media/PinIcon';
import { Sheet } from '@/components/overlays/Sheet';
import { Disclaimer } from '@/components/text/Disclaimer';
import { getVenueAppearance } from '@/features/venues/venueDisplays';

/** `only` has the same pin as `yes`. */
const LEGEND_STATUSES: GlutenFreeStatus[] = ['yes', 'limited', 'no', 'unknown'];

export function LegendButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="information-outline"
        accessibilityLabel="What the pins mean"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="What the pins mean" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {LEGEND_STATUSES.map((glutenFreeStatus) => (
            <ListRow
              key={glutenFreeStatus}
              title={GLUTEN_FREE_STATUS_DESCRIPTIONS[glutenFreeStatus].label}
              leading={
                <PinIcon
                  {...getVenueAppearance({ category: 'restaurant', glutenFreeStatus })}
                  isSelected={false}
                />
              }
            />
          ))}
        </ListGroup>
        <Disclaimer>{VENUE_DISCLAIMER}</Disclaimer>
      </Sheet>
    </>
  );
}
