import type { GlutenFreeStatus, Venue, VenueCategory } from '../records';

export const VENUE_CATEGORY_LABELS: Record<VenueCategory, string> = {
  restaurant: 'Restaurant',
  cafe: 'Café',
  bakery: 'Bakery',
  other: 'Other',
};

/** Each text reports what the source lists. None states that a venue is safe. */
export const GLUTEN_FREE_STATUS_DESCRIPTIONS: Record<
  GlutenFreeStatus,
  { label: string; explanation: string }
> = {
  only: {
    label: 'Listed as all gluten-free',
    explanation: 'Everything here is listed as gluten-free. Ask whether that is still true.',
  },
  yes: {
    label: 'Gluten-free options',
    explanation: 'Gluten-free food is listed here. That does not tell you how it is prepared.',
  },
  limited: {
    label: 'Few gluten-free options',
    explanation: 'Only a small gluten-free choice is listed here. Ask before you set out.',
  },
  no: {
    label: 'No gluten-free options',
    explanation: 'This place is listed as having no gluten-free food.',
  },
  unknown: {
    label: 'No gluten-free information',
    explanation: 'Nobody has recorded whether this place has gluten-free food. It is worth asking.',
  },
};

export const VENUE_TIPS: Record<VenueCategory, string[]> = {
  restaurant: [
    'Ask whether chips share a fryer with battered or breaded food.',
    'Sauces, gravy, stock and soy sauce often contain wheat.',
    'Gluten-free pasta needs fresh water, and pizza needs its own tray and cutter.',
  ],
  cafe: [
    'Ask whether gluten-free bread goes in a shared toaster or sandwich press.',
    'Look for cakes that are wrapped or kept apart, with their own tongs.',
    'Oat drinks and malted powders can contain gluten. Ask whether milk jugs are shared.',
  ],
  bakery: [
    'Airborne flour settles on food and surfaces. Ask whether wheat flour is used on site.',
    'Ask whether gluten-free items have their own tins, trays and slicer.',
    'Sealed, labelled items are better protected than those on an open counter.',
  ],
  other: [
    'Most beer is made from barley or wheat. Ask to see the bottle or can.',
    'Ask whether snacks share a fryer with battered or breaded food.',
    'For ice cream, ask for a clean scoop, a new tub and no cone or wafer.',
  ],
};

export const VENUE_DISCLAIMER =
  'Always ask staff about ingredients, preparation and cross-contamination. Listings can be wrong or out of date.';

/** A check date is stored as midnight UTC, which is the previous day in zones west of it. */
function formatUtcMonth(timeMs: number): string {
  return new Date(timeMs).toLocaleDateString('en-GB', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** States where the gluten-free information comes from and how old it is. */
export function describeGlutenFreeSource({
  glutenFreeCheckedAt,
  importedAt,
}: Pick<Venue, 'glutenFreeCheckedAt' | 'importedAt'>): string {
  return glutenFreeCheckedAt === null
    ? `From OpenStreetMap, copied in ${formatUtcMonth(importedAt)}. No check date is recorded.`
    : `From OpenStreetMap, last checked by a contributor in ${formatUtcMonth(glutenFreeCheckedAt)}.`;
}
