import type { Venue } from '@platesift/domain/records';
import { getOpeningStatus, type OpeningStatus } from '@platesift/domain/venues';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { formatVenueTime } from './venueDisplays';

export function useOpeningStatus(venue: Venue): OpeningStatus {
  return getOpeningStatus(venue, useCurrentMinuteMs(), formatVenueTime);
}
