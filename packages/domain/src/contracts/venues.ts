import { z } from 'zod';
import { venueCategorySchema, venueSchema } from '../records';
import { allowEmpty } from './emptyValues';

export const DEFAULT_RADIUS_METERS = 2000;
export const MAX_RADIUS_METERS = 10_000;
export const MAX_SEARCH_TEXT_LENGTH = 100;

// `z.coerce.number()` alone would read an empty parameter as 0, which is a valid coordinate.
const numberParameterSchema = z.string().trim().min(1).pipe(z.coerce.number());

const searchOptionsSchema = z.object({
  /** In meters. */
  radius: allowEmpty(
    numberParameterSchema
      .pipe(z.number().positive().max(MAX_RADIUS_METERS))
      .default(DEFAULT_RADIUS_METERS),
  ),
  /** Comma-separated. */
  categories: z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(venueCategorySchema))
    .default([]),
  openNow: allowEmpty(z.stringbool().default(false)),
  name: z.string().max(MAX_SEARCH_TEXT_LENGTH).default(''),
});

export const nearbyVenuesQuerySchema = searchOptionsSchema.extend({
  lat: numberParameterSchema.pipe(venueSchema.shape.lat),
  lon: numberParameterSchema.pipe(venueSchema.shape.lon),
});
export type NearbyVenuesQuery = z.infer<typeof nearbyVenuesQuerySchema>;

export const cityVenuesQuerySchema = searchOptionsSchema.extend({
  city: z.string().trim().min(1).max(MAX_SEARCH_TEXT_LENGTH),
});
export type CityVenuesQuery = z.infer<typeof cityVenuesQuerySchema>;

const nearbyVenueSchema = venueSchema.extend({ distanceMeters: z.int().min(0) });
export type NearbyVenue = z.infer<typeof nearbyVenueSchema>;

export const nearbyVenuesResponseSchema = z.object({
  venues: z.array(nearbyVenueSchema),
  /** True when more distant venues without a gluten-free signal were omitted. */
  isTruncated: z.boolean(),
});
export type NearbyVenuesResponse = z.infer<typeof nearbyVenuesResponseSchema>;

const citySchema = venueSchema.pick({ lat: true, lon: true }).extend({
  /** The GeoNames id. */
  id: z.int(),
  name: z.string(),
  /** The state, province or nation, in the countries where addresses name one. */
  subdivision: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
  population: z.int(),
});
export type City = z.infer<typeof citySchema>;

export const cityVenuesResponseSchema = nearbyVenuesResponseSchema.extend({
  /** Null when no city matches. */
  city: citySchema.nullable(),
  alternatives: z.array(citySchema),
});
export type CityVenuesResponse = z.infer<typeof cityVenuesResponseSchema>;
