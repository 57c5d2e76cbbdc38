import { and, eq } from 'drizzle-orm';

import { authenticateByPassword } from '../auth/credentials.ts';
import { consumeVerificationCode, createInvalidCodeError, deleteVerificationCodes } from '../auth/verificationCodes.ts';
import { runTransaction, type Database } from '../db/client.ts';
import { packages, users, type UserRow } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { createFieldError } from '../http/errors.ts';
import { locations } from '../locations/table.ts';
import { enqueueEmailChangeNotice } from '../notifications/enqueueAccountMessages.ts';
import { removeUnsentNotifications } from '../notifications/jobs.ts';
import { assertLocationIsActive } from '../packages/destination.ts';
import { getUser, lockUser, reserveEmail, updateUser } from './queries.ts';
import type { EmailChangeRequest, ProfileUpdate } from './schemas.ts';

export async function updateProfile(database: Database, userId: string, update: ProfileUpdate): Promise<UserRow> {
  if (Object.keys(update).length === 0) return getUser(database, userId);
  return runTransaction(database, async (transaction) => {
    const { defaultLocationId } = update;
    if (defaultLocationId) {
      // An import that deactivates the location waits for this lock, and then clears the new default too.
      await transaction
        .select({ id: locations.id })
        .from(locations)
        .where(eq(locations.id, defaultLocationId))
        .for('share');
      await assertLocationIsActive(transaction, defaultLocationId, 'defaultLocationId');
    }
    return updateUser(transaction, userId, update);
  });
}

export async function changeEmail(
  dependencies: Dependencies,
  userId: string,
  request: EmailChangeRequest,
): Promise<UserRow> {
  const { database, secretKey } = dependencies;
  const { email: newEmail, password, verificationCode } = request;
  const { email: previousEmail } = await getUser(database, userId);
  // The password is checked first, so that a typo in it does not use up the code.
  if (!(await authenticateByPassword(dependencies, previousEmail, password))) {
    throw createFieldError('password', 'That password isn’t right.');
  }
  await consumeVerificationCode(database, secretKey, { subject: newEmail, purpose: 'email_change' }, verificationCode);

  return runTransaction(database, async (transaction) => {
    if (!(await reserveEmail(transaction, newEmail))) throw createInvalidCodeError();
    const user = await updateUser(transaction, userId, { email: newEmail });
    await deleteVerificationCodes(transaction, [previousEmail]);
    await enqueueEmailChangeNotice(transaction, { userId, previousEmail, newEmail });
    return user;
  });
}

/** Sessions and preferences are deleted by cascade. Packages that have arrived stay, under the customer ID alone. */
export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const belongsToUser = eq(packages.userId, userId);

    await transaction.delete(packages).where(and(belongsToUser, eq(packages.status, 'expected')));
    // Staff need the name to hand over a package that is still at the location.
    await transaction
      .update(packages)
      .set({ recipientName: user.name })
      .where(and(belongsToUser, eq(packages.status, 'arrived')));
    await transaction.update(packages).set({ userId: null, nickname: null }).where(belongsToUser);

    await deleteVerificationCodes(transaction, [user.email, user.id]);
    await removeUnsentNotifications(transaction, user);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
