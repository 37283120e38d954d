import { GLUTEN_FREE_STATUS_DESCRIPTIONS, type Coordinates } from '@platesift/domain/venues';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Badge } from '@/components/chips/Badge';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { IconTile } from '@/components/media/IconTile';
import { Text } from '@/components/text/Text';
import { useOpenVenue } from './openedVenue';
import { OpeningStatusText } from './OpeningStatusText';
import { useOpeningStatus } from './useOpeningStatus';
import { useIsVenueSaved } from './useSavedVenues';
import { CATEGORY_ICONS, describeVenue, type ListedVenue, STATUS_DISPLAYS } from './venueDisplays';

interface VenueCardProps {
  venue: ListedVenue;
  userPosition: Coordinates | null;
}

export function VenueCard({ venue, userPosition }: VenueCardProps): ReactNode {
  const openVenue = useOpenVenue();
  const openingStatus = useOpeningStatus(venue);
  const isSaved = useIsVenueSaved(venue.providerId);

  const statusDisplay = STATUS_DISPLAYS[venue.glutenFreeStatus];
  const statusLabel = GLUTEN_FREE_STATUS_DESCRIPTIONS[venue.glutenFreeStatus].label;
  const description = describeVenue(venue, userPosition);
  const labelParts = [
    venue.name,
    statusLabel,
    description,
    openingStatus.label,
    openingStatus.detail,
    isSaved && 'Saved',
  ];

  return (
    <Card accessibilityLabel={compact(labelParts).join(', ')} onPress={() => openVenue(venue)}>
      <Row align="flex-start">
        <IconTile icon={CATEGORY_ICONS[venue.category]} tone={statusDisplay.tone} />
        <Column gap="sm" isFlexible>
          <Column gap="none">
            <Row gap="xs">
              <Column isFlexible>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {venue.name}
                </Text>
              </Column>
              {isSaved && <Icon name="heart" size={18} color="primary" />}
              <Icon name="chevron-right" size={20} color="mutedText" />
            </Row>
            <Text variant="detail" color="mutedText">
              {description}
            </Text>
            <OpeningStatusText {...openingStatus} />
          </Column>
          <Badge label={statusLabel} {...statusDisplay} />
        </Column>
      </Row>
    </Card>
  );
}
