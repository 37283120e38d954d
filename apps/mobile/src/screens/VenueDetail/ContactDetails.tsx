import type { Venue } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { IconText } from '@/components/text/IconText';

export function ContactDetails({ venue: { address, phone } }: { venue: Venue }): ReactNode {
  return (
    <Card>
      <IconText icon="map-marker-outline" title={address ?? 'No address is listed'} />
      {phone !== null && <IconText icon="phone-outline" title={phone} />}
    </Card>
  );
}
