import { z } from 'zod';

import { zCarrier } from '@/apis/generated/zod.gen';

const packageDraftSchema = z.object({
  trackingNumber: z.string(),
  carrier: zCarrier,
  nickname: z.string().nullable(),
  locationId: z.string(),
});

/** What the user enters in the tracking form. */
export type PackageDraft = z.infer<typeof packageDraftSchema>;

export const pendingPackageSchema = packageDraftSchema.extend({
  status: z.enum(['pending', 'rejected']),
  rejectionReason: z.string().nullable(),
  updatedAt: z.iso.datetime(),
  /** True once a request has started, after which the server may hold the package. */
  wasSent: z.boolean(),
});

/** A draft in the sync queue. Its tracking number identifies it. */
export type PendingPackage = z.infer<typeof pendingPackageSchema>;
