import type { Venue } from '@platesift/domain/records';
import {
  GLUTEN_FREE_STATUS_DESCRIPTIONS,
  omitOverlappingVenues,
  VENUE_CATEGORY_LABELS,
} from '@platesift/domain/venues';
import { compact, union } from 'es-toolkit';
import { getVenueAppearance } from '@/features/venues/venueDisplays';
import type { MapPin, MapRegion } from '@/services/map';

/** About this many pins fit side by side between the center of a phone's map and its edge. */
const PINS_PER_RADIUS = 5.5;

/** Omits the overlapping pins that have no gluten-free signal. Zooming in reveals them. */
export function createPins(
  venues: Venue[],
  visibleRegion: MapRegion,
  selectedVenue: Venue | undefined,
): MapPin[] {
  const spacedVenues = omitOverlappingVenues(venues, visibleRegion.radiusMeters / PINS_PER_RADIUS);
  return union(spacedVenues, compact([selectedVenue])).map((venue) => ({
    id: venue.providerId,
    lat: venue.lat,
    lon: venue.lon,
    ...getVenueAppearance(venue),
    accessibilityLabel: [
      venue.name,
      VENUE_CATEGORY_LABELS[venue.category],
      GLUTEN_FREE_STATUS_DESCRIPTIONS[venue.glutenFreeStatus].label,
    ].join(', '),
  }));
}
