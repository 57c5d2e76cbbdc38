import { z } from '@hono/zod-openapi';

import { locationIdSchema, sixDigitCodeSchema, textLineSchema } from '../http/fields.ts';
import { packageSchema, trackingNumberSchema } from '../packages/schemas.ts';
import { PACKAGE_SIZES } from '../packages/size.ts';
import { normalizeCustomerId } from '../users/customerId.ts';

const MAX_NOTE_LENGTH = 280;

const packageSizeSchema = z.enum(PACKAGE_SIZES).openapi('PackageSize');

const customerIdSchema = z
  .string('customerId is required.')
  .transform(normalizeCustomerId)
  .pipe(z.string('customerId must be 8 letters and digits.'));

const occurredAtSchema = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
  'occurredAt must be an ISO 8601 date and time with Z or a UTC offset.',
);

const commonEventFields = {
  eventId: z
    .string('eventId must be 1 to 128 printable ASCII characters.')
    .regex(/^[ -~]{1,128}$/)
    .openapi({ description: 'The idempotency key; unique within the location.' }),
  locationId: locationIdSchema,
  customerId: customerIdSchema,
  trackingNumber: trackingNumberSchema,
  occurredAt: occurredAtSchema.optional(),
  note: textLineSchema.max(MAX_NOTE_LENGTH, `note must have at most ${MAX_NOTE_LENGTH} characters.`).optional(),
};

const arrivalEventSchema = z.strictObject({
  ...commonEventFields,
  status: z.literal('arrived'),
  packageSize: packageSizeSchema,
});

const pickupEventSchema = z
  .strictObject({
    ...commonEventFields,
    status: z.literal('picked_up'),
    pickupCode: sixDigitCodeSchema.optional(),
    identityChecked: z.boolean().optional().openapi({ description: 'When true, `pickupCode` is not compared.' }),
  })
  .refine((event) => event.pickupCode !== undefined || event.identityChecked === true, {
    path: ['pickupCode'],
    error: 'pickupCode is required unless identityChecked is true.',
  });

const returnEventSchema = z.strictObject({ ...commonEventFields, status: z.literal('returned') });

/** Many JSON serializers write an unset field as null. */
function omitNullFields(body: unknown): unknown {
  if (typeof body !== 'object' || body === null) return body;
  return Object.fromEntries(Object.entries(body).filter(([, value]) => value !== null));
}

export const staffEventSchema = z
  .preprocess(
    omitNullFields,
    z.discriminatedUnion('status', [arrivalEventSchema, pickupEventSchema, returnEventSchema], {
      error: 'status must be arrived, picked_up or returned.',
    }),
  )
  .openapi('StaffEvent', { description: 'A field whose value is null counts as omitted.' });

const packageSummarySchema = z.object({
  packageId: z.uuid(),
  customerId: z.string(),
  packageSize: packageSizeSchema.or(z.null()),
  ...packageSchema.pick({
    trackingNumber: true,
    carrier: true,
    locationId: true,
    status: true,
    currency: true,
    feeDue: true,
    arrivedAt: true,
    holdEndDate: true,
  }).shape,
});

/** Stored for replay and kept after an account is deleted, so it must hold no personal data. */
export const staffEventResultSchema = packageSummarySchema.extend({ eventId: z.string() }).openapi('StaffEventResult');

const staffPackageSchema = packageSummarySchema
  .extend({ recipientName: z.string().nullable(), overdue: z.boolean() })
  .openapi('StaffPackage');

export const staffPackageQuerySchema = z.strictObject({
  locationId: locationIdSchema.optional().openapi({ description: "Defaults to the key's location." }),
  trackingNumber: trackingNumberSchema.optional(),
  customerId: customerIdSchema.optional(),
  overdue: z.stringbool('overdue must be true or false.').optional(),
  cursor: z.uuid('cursor must be the nextCursor of the previous page.').optional(),
});

export const staffPackageListSchema = z
  .object({ packages: z.array(staffPackageSchema), nextCursor: z.string().nullable() })
  .openapi('StaffPackageList');

export type StaffEvent = z.infer<typeof staffEventSchema>;
export type PackageSummary = z.infer<typeof packageSummarySchema>;
export type StaffEventResult = z.infer<typeof staffEventResultSchema>;
export type StaffPackageQuery = z.infer<typeof staffPackageQuerySchema>;
export type StaffPackageList = z.infer<typeof staffPackageListSchema>;
