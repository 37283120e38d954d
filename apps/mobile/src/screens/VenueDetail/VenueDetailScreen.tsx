import { VENUE_DISCLAIMER, VENUE_TIPS } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { IconTile } from '@/components/media/IconTile';
import { Disclaimer } from '@/components/text/Disclaimer';
import { IconText } from '@/components/text/IconText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { DataCredit } from '@/features/venues/DataCredit';
import { DiningCardLink } from '@/features/venues/DiningCardLink';
import { useCachedVenue } from '@/features/venues/openedVenue';
import { OpeningStatusText } from '@/features/venues/OpeningStatusText';
import { useOpeningStatus } from '@/features/venues/useOpeningStatus';
import { useUserLocation } from '@/features/venues/useUserLocation';
import { describeVenue, getVenueAppearance } from '@/features/venues/venueDisplays';
import type { StackScreenProps } from '@/navigation/routes';
import { ContactDetails } from './ContactDetails';
import { GlutenFreeStatusCard } from './GlutenFreeStatusCard';
import { OpeningHours } from './OpeningHours';
import { VenueActions } from './VenueActions';

export function VenueDetailScreen({
  route,
  navigation,
}: StackScreenProps<'VenueDetail'>): ReactNode {
  const venue = useCachedVenue(route.params.providerId);
  const openingStatus = useOpeningStatus(venue);
  const { position } = useUserLocation();
  const { icon, tone } = getVenueAppearance(venue);

  return (
    <Screen onBack={navigation.goBack}>
      <Column gap="lg">
        <Row>
          <IconTile icon={icon} tone={tone} size={72} />
          <Column gap="none" isFlexible>
            <Text variant="headline" role="heading">
              {venue.name}
            </Text>
            <Text variant="detail" color="mutedText">
              {describeVenue(venue, position)}
            </Text>
            <OpeningStatusText {...openingStatus} />
          </Column>
        </Row>
        <VenueActions venue={venue} />
      </Column>
      <GlutenFreeStatusCard venue={venue} />
      <Disclaimer>{VENUE_DISCLAIMER}</Disclaimer>
      <ContactDetails venue={venue} />
      <SectionHeading title="Before you order" />
      <Card>
        {VENUE_TIPS[venue.category].map((tip) => (
          <IconText key={tip} icon="chat-question-outline" title={tip} />
        ))}
      </Card>
      <DiningCardLink />
      <OpeningHours venue={venue} />
      <DataCredit />
    </Screen>
  );
}
