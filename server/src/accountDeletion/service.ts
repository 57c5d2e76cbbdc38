import { and, eq } from 'drizzle-orm';

import { authenticateByCode, type CodeCredentials } from '../auth/credentials.ts';
import { issueVerificationCode } from '../auth/verificationCodes.ts';
import { packages } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { locations } from '../locations/table.ts';
import { deleteAccount } from '../users/service.ts';

const PURPOSE = 'account_deletion';

export interface HeldPackage {
  pickupCode: string | null;
  nickname: string | null;
  trackingNumber: string;
  locationName: string;
  street: string;
  city: string;
}

export interface DeletionPreview {
  /** Replaces the emailed code, which is used up. The confirmation form submits it. */
  confirmationCode: string;
  heldPackages: HeldPackage[];
}

export async function previewDeletion(
  dependencies: Dependencies,
  credentials: CodeCredentials,
): Promise<DeletionPreview> {
  const { database, secretKey } = dependencies;
  const { id: userId, email } = await authenticateByCode(dependencies, PURPOSE, credentials);
  const confirmationCode = await issueVerificationCode(
    database,
    secretKey,
    { subject: email, purpose: PURPOSE },
    email,
  );
  const heldPackages = await database
    .select({
      pickupCode: packages.pickupCode,
      nickname: packages.nickname,
      trackingNumber: packages.trackingNumber,
      locationName: locations.name,
      street: locations.street,
      city: locations.city,
    })
    .from(packages)
    .innerJoin(locations, eq(locations.id, packages.locationId))
    .where(and(eq(packages.userId, userId), eq(packages.status, 'arrived')))
    .orderBy(packages.holdEndDate);
  return { confirmationCode, heldPackages };
}

export async function confirmDeletion(dependencies: Dependencies, credentials: CodeCredentials): Promise<void> {
  const user = await authenticateByCode(dependencies, PURPOSE, credentials);
  await deleteAccount(dependencies.database, user.id);
}
