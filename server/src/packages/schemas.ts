import { z } from '@hono/zod-openapi';

import { locationIdSchema, textLineSchema } from '../http/fields.ts';
import { currencySchema, locationSchema, moneySchema, timezoneOffsetsSchema } from '../locations/schemas.ts';
import { CARRIERS } from '../tracking/carrier.ts';
import { normalizeTrackingNumber } from '../tracking/trackingNumber.ts';
import { PACKAGE_STATUSES } from './status.ts';

const MAX_NICKNAME_LENGTH = 60;

export const carrierSchema = z.enum(CARRIERS, 'Choose a carrier.').openapi('Carrier');
export const packageStatusSchema = z.enum(PACKAGE_STATUSES).openapi('PackageStatus');

export const trackingNumberSchema = z
  .string('Enter a tracking number.')
  .transform(normalizeTrackingNumber)
  .pipe(z.string('A tracking number has 8 to 40 letters and digits.'));

const nicknameSchema = textLineSchema
  .max(MAX_NICKNAME_LENGTH, `Use at most ${MAX_NICKNAME_LENGTH} characters.`)
  .openapi('Nickname');

/** Null and a blank string both mean no nickname. */
const optionalNicknameSchema = nicknameSchema
  .or(z.null())
  .transform((nickname) => nickname || null)
  .optional();

const statusEventSchema = z
  .object({
    id: z.uuid(),
    packageId: z.uuid(),
    status: packageStatusSchema,
    at: z.iso.datetime(),
    note: z.string().nullable(),
  })
  .openapi('StatusEvent');

export const packageSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    trackingNumber: z.string(),
    carrier: carrierSchema,
    nickname: z.string().nullable(),
    locationId: z.string(),
    status: packageStatusSchema,
    pickupCode: z.string().nullable().openapi({ description: 'Null unless `status` is `arrived`.' }),
    currency: currencySchema.or(z.null()),
    feeDue: moneySchema
      .nullable()
      .openapi({ description: '`sizeFee` + `storageFee`; fixed at pickup, 0.00 once returned.' }),
    sizeFee: moneySchema.nullable(),
    storageFee: moneySchema.nullable(),
    dailyStorageFee: moneySchema.nullable(),
    feeDate: z.iso
      .date()
      .nullable()
      .openapi({ description: 'The date of `feeDue`; null unless `status` is `arrived`.' }),
    freeStorageEndDate: z.iso.date().nullable().openapi({ description: 'The last day without a storage fee.' }),
    holdEndDate: z.iso.date().nullable().openapi({ description: 'The last day on which the package is held.' }),
    arrivedAt: z.iso.datetime().nullable(),
    pickedUpAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    events: z.array(statusEventSchema).openapi({ description: 'In the order in which they were recorded.' }),
  })
  .openapi('Package', {
    description: "Fees and dates are null while `status` is `expected`. Dates are in the location's time zone.",
  });

export const packageListSchema = z
  .object({
    packages: z.array(packageSchema),
    locations: z.array(locationSchema),
    timezoneOffsets: timezoneOffsetsSchema,
  })
  .openapi('PackageList');

export const newPackageSchema = z
  .object({
    trackingNumber: trackingNumberSchema,
    carrier: carrierSchema,
    locationId: locationIdSchema,
    nickname: optionalNicknameSchema,
  })
  .openapi('NewPackage');

export const packageUpdateSchema = z
  .strictObject({
    nickname: optionalNicknameSchema,
    locationId: locationIdSchema.optional(),
    carrier: carrierSchema.optional(),
  })
  .openapi('PackageUpdate');

export type Package = z.infer<typeof packageSchema>;
export type PackageList = z.infer<typeof packageListSchema>;
export type NewPackage = z.infer<typeof newPackageSchema>;
export type PackageUpdate = z.infer<typeof packageUpdateSchema>;
