import { z } from '@hono/zod-openapi';

export const COUNTRIES = ['US', 'CA'] as const;
export const CURRENCIES = ['USD', 'CAD'] as const;
export const LOCATION_KINDS = ['standard', 'border'] as const;

export const LOCATION_ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/;

export const countrySchema = z.enum(COUNTRIES).openapi('Country');
export const currencySchema = z.enum(CURRENCIES).openapi('Currency');
export const moneySchema = z.string().openapi({ description: 'A decimal amount with two decimals.', example: '4.50' });

const hoursIntervalSchema = z
  .object({
    open: z.string().openapi({ example: '09:00' }),
    close: z.string().openapi({ example: '18:00' }),
  })
  .openapi('HoursInterval', {
    description: 'Local HH:mm times. A `close` that is not after `open` is on the next day; 00:00–24:00 is all day.',
  });

const weeklyHoursSchema = z
  .object({
    timezone: z.string().openapi({ example: 'America/New_York' }),
    days: z.array(z.array(hoursIntervalSchema)).openapi({ description: 'Seven entries; index 0 is Sunday.' }),
  })
  .openapi('WeeklyHours');

const priceRowSchema = z
  .object({
    kind: z.enum(['small', 'medium', 'large', 'storage_per_day']),
    label: z.string(),
    amount: moneySchema,
    currency: currencySchema,
  })
  .openapi('PriceRow');

export const locationSchema = z
  .object({
    id: z.string().openapi({ description: "The operator's own ID; URL-safe." }),
    name: z.string(),
    kind: z.enum(LOCATION_KINDS),
    street: z.string(),
    city: z.string(),
    region: z.string().openapi({ description: 'The two-letter state, province or territory code.' }),
    postalCode: z.string(),
    country: countrySchema,
    lat: z.number(),
    lon: z.number(),
    phone: z.string().openapi({ description: 'E.164.' }),
    hours: weeklyHoursSchema,
    closedDates: z.array(z.iso.date()),
    prices: z.array(priceRowSchema),
    freeStorageDays: z.int(),
    holdDays: z.int(),
    active: z.boolean(),
  })
  .openapi('Location');

const timezoneOffsetSchema = z
  .object({
    startsAt: z.iso.datetime(),
    offsetMinutes: z.int().openapi({ description: 'Minutes east of UTC.', example: -300 }),
  })
  .openapi('TimezoneOffset');

export const timezoneOffsetsSchema = z.record(z.string(), z.array(timezoneOffsetSchema)).openapi('TimezoneOffsets', {
  description: 'UTC offsets by time zone, in ascending `startsAt` order, for at least the past year and the next two.',
});

export const directorySchema = z
  .object({ locations: z.array(locationSchema), timezoneOffsets: timezoneOffsetsSchema })
  .openapi('Directory');

export type Country = z.infer<typeof countrySchema>;
export type Currency = z.infer<typeof currencySchema>;
export type HoursInterval = z.infer<typeof hoursIntervalSchema>;
export type PriceRow = z.infer<typeof priceRowSchema>;
export type Location = z.infer<typeof locationSchema>;
export type TimezoneOffset = z.infer<typeof timezoneOffsetSchema>;
export type Directory = z.infer<typeof directorySchema>;
