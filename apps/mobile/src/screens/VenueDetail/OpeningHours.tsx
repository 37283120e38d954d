import type { Venue } from '@platesift/domain/records';
import { type DayHours, getWeekTimetable } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Disclaimer } from '@/components/text/Disclaimer';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { formatVenueTime } from '@/features/venues/venueDisplays';

/** Shows the source's text for hours that are not a weekly timetable. */
export function OpeningHours({ venue }: { venue: Venue }): ReactNode {
  const timetable = getWeekTimetable(venue, useCurrentMinuteMs(), formatVenueTime);
  if (venue.openingHours === null) return null;

  return (
    <>
      <SectionHeading title="Opening hours" />
      <Card gap="sm">
        {timetable.length === 0 && <Text>{venue.openingHours}</Text>}
        {timetable.map((day) => (
          <DayRow key={day.weekday} {...day} />
        ))}
      </Card>
      <Disclaimer>Times are local to this place. Hours may differ on public holidays.</Disclaimer>
    </>
  );
}

function DayRow({ weekday, hours, isToday }: DayHours): ReactNode {
  const variant = isToday ? 'bodyStrong' : 'body';
  const color = isToday ? 'text' : 'mutedText';

  return (
    <Row
      align="flex-start"
      justify="space-between"
      accessible
      aria-label={`${weekday}${isToday ? ', today' : ''}: ${hours}`}
    >
      <Text variant={variant} color={color}>
        {weekday}
      </Text>
      <Text variant={variant} color={color} align="right">
        {hours.replaceAll(', ', '\n')}
      </Text>
    </Row>
  );
}
