import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import { COUNTRIES, CURRENCIES, LOCATION_KINDS, type HoursInterval } from './schemas.ts';

export const countryEnum = pgEnum('country', COUNTRIES);
export const currencyEnum = pgEnum('currency', CURRENCIES);
export const locationKindEnum = pgEnum('location_kind', LOCATION_KINDS);

export const MONEY_PRECISION = { precision: 8, scale: 2 };

export const locations = pgTable(
  'locations',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    kind: locationKindEnum('kind').notNull(),
    street: text('street').notNull(),
    city: text('city').notNull(),
    region: text('region').notNull(),
    postalCode: text('postal_code').notNull(),
    country: countryEnum('country').notNull(),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    phone: text('phone').notNull(),
    timezone: text('timezone').notNull(),
    /** Seven entries; index 0 is Sunday. */
    hours: jsonb('hours').$type<HoursInterval[][]>().notNull(),
    closedDates: date('closed_dates').array().notNull(),
    currency: currencyEnum('currency').notNull(),
    smallFee: numeric('small_fee', MONEY_PRECISION).notNull(),
    mediumFee: numeric('medium_fee', MONEY_PRECISION).notNull(),
    largeFee: numeric('large_fee', MONEY_PRECISION).notNull(),
    dailyStorageFee: numeric('daily_storage_fee', MONEY_PRECISION).notNull(),
    freeStorageDays: integer('free_storage_days').notNull(),
    holdDays: integer('hold_days').notNull(),
    active: boolean('active').notNull(),
  },
  (table) => [check('locations_border_in_us', sql`${table.kind} <> 'border' or ${table.country} = 'US'`)],
);

export type LocationRow = typeof locations.$inferSelect;
