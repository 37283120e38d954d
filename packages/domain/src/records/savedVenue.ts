import { z } from 'zod';
import { timestampSchema } from './common';

export const MAX_VENUE_NAME_LENGTH = 255;
export const MAX_VENUE_TEXT_LENGTH = 1000;
export const MAX_OPENING_INTERVAL_COUNT = 50;

export const venueCategorySchema = z.enum(['restaurant', 'cafe', 'bakery', 'other']);
export type VenueCategory = z.infer<typeof venueCategorySchema>;

export const glutenFreeStatusSchema = z.enum(['only', 'yes', 'limited', 'no', 'unknown']);
export type GlutenFreeStatus = z.infer<typeof glutenFreeStatusSchema>;

/** Minutes after Monday 00:00, venue time. `end` is exclusive and may be in the next week. */
const openingIntervalSchema = z.object({ start: z.int().min(0), end: z.int().min(0) });
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;

const utcOffsetPeriodSchema = z.object({
  /** Minutes east of UTC. */
  offsetMinutes: z.int().min(-900).max(900),
  /** Exclusive. */
  endsAt: timestampSchema,
});
export type UtcOffsetPeriod = z.infer<typeof utcOffsetPeriodSchema>;

const optionalTextSchema = z.string().max(MAX_VENUE_TEXT_LENGTH).nullable();

export const venueSchema = z.object({
  providerId: z.string().min(1).max(64),
  name: z.string().min(1).max(MAX_VENUE_NAME_LENGTH),
  category: venueCategorySchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  address: optionalTextSchema,
  phone: z.string().max(40).nullable(),
  website: z
    .string()
    .max(MAX_VENUE_TEXT_LENGTH)
    .regex(/^https?:\/\//)
    .nullable(),
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours: optionalTextSchema,
  /** Ordered by `start`. Null when `openingHours` is absent or is not the same every week. */
  weeklyHours: z.array(openingIntervalSchema).max(MAX_OPENING_INTERVAL_COUNT).nullable(),
  /** The venue's time zone as consecutive periods, because Hermes rejects some IANA names. */
  utcOffsets: z.array(utcOffsetPeriodSchema).max(20),
  glutenFreeStatus: glutenFreeStatusSchema,
  /** When a contributor last verified `glutenFreeStatus`. Null when the source has no date. */
  glutenFreeCheckedAt: timestampSchema.nullable(),
  importedAt: timestampSchema,
});
export type Venue = z.infer<typeof venueSchema>;

export const savedVenueFieldsSchema = venueSchema.extend({ savedAt: timestampSchema });
export type SavedVenueFields = z.infer<typeof savedVenueFieldsSchema>;
