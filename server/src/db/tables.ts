import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { countryEnum, currencyEnum, locations } from '../locations/table.ts';
import { PACKAGE_SIZES } from '../packages/size.ts';
import { PACKAGE_STATUSES } from '../packages/status.ts';
import type { StaffEventResult } from '../staff/schemas.ts';
import { CARRIERS } from '../tracking/carrier.ts';

const INSTANT = { withTimezone: true, precision: 3 } as const;
const PACKAGE_FEE_PRECISION = { precision: 14, scale: 2 } as const;

export const packageStatusEnum = pgEnum('package_status', PACKAGE_STATUSES);
export const packageSizeEnum = pgEnum('package_size', PACKAGE_SIZES);
export const carrierEnum = pgEnum('carrier', CARRIERS);
export const pushPlatformEnum = pgEnum('push_platform', ['ios', 'android']);

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    customerId: text('customer_id').notNull().unique(),
    name: text('name').notNull(),
    email: text('email').notNull().unique(),
    passwordHash: text('password_hash').notNull(),
    /** E.164. A number is stored only once it is verified. */
    phone: text('phone'),
    country: countryEnum('country').notNull(),
    defaultLocationId: text('default_location_id').references(() => locations.id),
    createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
  },
  (table) => [index().on(table.defaultLocationId)],
);

export const notificationPrefs = pgTable('notification_prefs', {
  userId: uuid('user_id')
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  push: boolean('push').notNull().default(false),
  email: boolean('email').notNull().default(true),
  sms: boolean('sms').notNull().default(false),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    tokenHash: text('token_hash').notNull().unique(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Unique, so that a device receives the notifications of one account at a time. */
    pushToken: text('push_token').unique(),
    pushPlatform: pushPlatformEnum('push_platform'),
    expiresAt: timestamp('expires_at', INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const verificationCodes = pgTable(
  'verification_codes',
  {
    /** The email address that received the code, or the user's ID for a texted code. */
    subject: text('subject').notNull(),
    purpose: text('purpose').notNull(),
    /** The email address or phone number that received the code. */
    destination: text('destination').notNull(),
    codeHash: text('code_hash').notNull(),
    attemptCount: integer('attempt_count').notNull().default(0),
    expiresAt: timestamp('expires_at', INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.purpose] })],
);

/** rate-limiter-flexible requires these columns, in this order. `expire` is in epoch milliseconds. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});

export const packages = pgTable(
  'packages',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Null once the account is deleted. */
    userId: uuid('user_id').references(() => users.id),
    customerId: text('customer_id').notNull(),
    /** Set only while the package of a deleted account awaits pickup. */
    recipientName: text('recipient_name'),
    trackingNumber: text('tracking_number').notNull(),
    /** `getCanonicalNumber(trackingNumber)`. Staff events, lookups and the duplicate check match on it. */
    canonicalNumber: text('canonical_number').notNull(),
    carrier: carrierEnum('carrier').notNull(),
    nickname: text('nickname'),
    locationId: text('location_id')
      .notNull()
      .references(() => locations.id),
    status: packageStatusEnum('status').notNull().default('expected'),
    pickupCode: text('pickup_code'),
    wrongCodeCount: integer('wrong_code_count').notNull().default(0),
    codeLockedUntil: timestamp('code_locked_until', INSTANT),

    // The location's terms on the day of arrival. A later directory import does not change them.
    packageSize: packageSizeEnum('package_size'),
    timezone: text('timezone'),
    currency: currencyEnum('currency'),
    sizeFee: numeric('size_fee', PACKAGE_FEE_PRECISION),
    dailyStorageFee: numeric('daily_storage_fee', PACKAGE_FEE_PRECISION),
    freeStorageEndDate: date('free_storage_end_date'),
    holdEndDate: date('hold_end_date'),

    storageFeeAtPickup: numeric('storage_fee_at_pickup', PACKAGE_FEE_PRECISION),
    arrivedAt: timestamp('arrived_at', INSTANT),
    pickedUpAt: timestamp('picked_up_at', INSTANT),
    createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
    updatedAt: timestamp('updated_at', INSTANT).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId),
    unique().on(table.customerId, table.canonicalNumber),
    index().on(table.canonicalNumber),
    index()
      .on(table.locationId, table.id)
      .where(sql`${table.status} in ('expected', 'arrived')`),
  ],
);

export const statusEvents = pgTable(
  'status_events',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    packageId: uuid('package_id')
      .notNull()
      .references(() => packages.id, { onDelete: 'cascade' }),
    status: packageStatusEnum('status').notNull(),
    /** Where staff recorded the event; null for `expected`. A redelivery can change the package's own location. */
    locationId: text('location_id'),
    /** Orders the timeline. `at` cannot: staff may backdate an arrival to before the package was saved. */
    sequence: bigint('sequence', { mode: 'number' }).generatedAlwaysAsIdentity(),
    at: timestamp('at', INSTANT).notNull().defaultNow(),
    note: text('note'),
  },
  (table) => [index().on(table.packageId, table.sequence)],
);

export const staffKeys = pgTable('staff_keys', {
  /** The first characters of the key. They identify it in listings and logs and grant no access. */
  id: text('id').primaryKey(),
  keyHash: text('key_hash').notNull().unique(),
  /** Null for a key that is valid at every location. */
  locationId: text('location_id').references(() => locations.id),
  createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
  revokedAt: timestamp('revoked_at', INSTANT),
});

/** Accepted staff events: the idempotency record and the audit trail. */
export const staffEvents = pgTable(
  'staff_events',
  {
    locationId: text('location_id').notNull(),
    eventId: text('event_id').notNull(),
    staffKeyId: text('staff_key_id')
      .notNull()
      .references(() => staffKeys.id),
    requestHash: text('request_hash').notNull(),
    result: json('result').$type<StaffEventResult>().notNull(),
    createdAt: timestamp('created_at', INSTANT).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.locationId, table.eventId] })],
);

export type UserRow = typeof users.$inferSelect;
export type PackageRow = typeof packages.$inferSelect;
