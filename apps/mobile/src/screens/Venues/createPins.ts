import type { Venue } from '@platesift/domain/records';
import {
  GLUTEN_FREE_STATUS_DESCRIPTIONS,
  hasGlutenFreeSignal,
  omitOverlappingVenues,
  VENUE_CATEGORY_LABELS,
} from '@platesift/domain/venues';
import { getVenueAppearance } from '@/features/venues/venueDisplays';
import type { MapPin } from '@/services/map';

/** About this many pins fit side by side between the center of a phone's map and its edge. */
const PINS_PER_RADIUS = 5.5;

/** An overlapped venue is minimized if it has a gluten-free signal, and omitted otherwise. */
export function createPins(
  venues: Venue[],
  visibleRadiusMeters: number,
  selectedId: string | null,
): MapPin[] {
  const spacedVenues = new Set(
    omitOverlappingVenues(venues, visibleRadiusMeters / PINS_PER_RADIUS),
  );
  return venues
    .filter(
      (venue) =>
        spacedVenues.has(venue) || hasGlutenFreeSignal(venue) || venue.providerId === selectedId,
    )
    .map((venue) => ({ ...createPin(venue), isMinimized: !spacedVenues.has(venue) }));
}

function createPin(venue: Venue): MapPin {
  const { providerId, name, category, glutenFreeStatus, lat, lon } = venue;
  const statusLabel = GLUTEN_FREE_STATUS_DESCRIPTIONS[glutenFreeStatus].label;
  return {
    ...getVenueAppearance(venue),
    id: providerId,
    lat,
    lon,
    accessibilityLabel: `${name}, ${VENUE_CATEGORY_LABELS[category]}, ${statusLabel}`,
  };
}
