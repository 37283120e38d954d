import {
  glutenFreeStatusSchema,
  type OpeningInterval,
  venueCategorySchema,
} from '@platesift/domain/records';
import {
  double,
  index,
  mysqlEnum,
  mysqlTable,
  smallint,
  text,
  varchar,
} from 'drizzle-orm/mysql-core';
import { asciiString, epochMs, jsonValue } from '../columns';

export const MAX_REGION_LENGTH = 255;

export const venues = mysqlTable(
  'venues',
  {
    providerId: asciiString({ length: 64 }).primaryKey(),
    region: varchar({ length: MAX_REGION_LENGTH }).notNull(),
    name: text().notNull(),
    category: mysqlEnum(venueCategorySchema.enum).notNull(),
    lat: double().notNull(),
    lon: double().notNull(),
    /** `lat` in whole hundredths of a degree. An area is one range of `lon` in each of its bands. */
    latBand: smallint().notNull(),
    address: text(),
    phone: text(),
    website: text(),
    openingHours: text(),
    weeklyHours: jsonValue<OpeningInterval[]>(),
    /** An IANA name, such as "Europe/London". */
    timeZone: text().notNull(),
    glutenFreeStatus: mysqlEnum(glutenFreeStatusSchema.enum).notNull(),
    glutenFreeCheckedAt: epochMs(),
    /** The start of the last import that contained the venue. It also identifies that import. */
    importedAt: epochMs().notNull(),
  },
  (table) => [
    index('venues_area').on(table.latBand, table.lon, table.glutenFreeStatus),
    index('venues_region').on(table.region),
  ],
);
