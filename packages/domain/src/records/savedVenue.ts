import { z } from 'zod';
import { timestampSchema } from './common';

export const MAX_VENUE_NAME_LENGTH = 255;
export const MAX_VENUE_TEXT_LENGTH = 1000;

export const venueCategorySchema = z.enum(['restaurant', 'cafe', 'bakery', 'other']);
export type VenueCategory = z.infer<typeof venueCategorySchema>;

export const glutenFreeStatusSchema = z.enum(['only', 'yes', 'limited', 'no', 'unknown']);
export type GlutenFreeStatus = z.infer<typeof glutenFreeStatusSchema>;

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
  glutenFreeStatus: glutenFreeStatusSchema,
  /** When a contributor last verified `glutenFreeStatus`. Null when the source has no date. */
  glutenFreeCheckedAt: timestampSchema.nullable(),
  importedAt: timestampSchema,
});
export type Venue = z.infer<typeof venueSchema>;

export const savedVenueFieldsSchema = venueSchema.extend({ savedAt: timestampSchema });
export type SavedVenueFields = z.infer<typeof savedVenueFieldsSchema>;
