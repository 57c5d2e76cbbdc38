import { limitCodeRequests } from '../auth/codeRequests.ts';
import { consumeVerificationCode, issueVerificationCode } from '../auth/verificationCodes.ts';
import { runTransaction } from '../db/client.ts';
import type { UserRow } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { enqueueCodeSms } from '../notifications/enqueueAccountMessages.ts';
import { assertSmsIsAvailable } from '../prefs/service.ts';
import { lockUser, updateUser } from '../users/queries.ts';

const PURPOSE = 'phone_verification';

/** The number is stored only with its code, so the user's current number stays in force until `verifyPhone`. */
export async function requestPhoneCode(
  { database, rateLimiter, secretKey, channelAvailability }: Dependencies,
  { userId, phone }: { userId: string; phone: string },
  clientAddress: string,
): Promise<void> {
  assertSmsIsAvailable(channelAvailability);
  await limitCodeRequests(rateLimiter, phone, clientAddress);
  await rateLimiter.consume('dailySmsCodesPerAccount', userId);
  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const code = await issueVerificationCode(transaction, secretKey, { subject: userId, purpose: PURPOSE }, phone);
    await enqueueCodeSms(transaction, secretKey, { userId, phone, code });
  });
}

export async function verifyPhone(
  { database, secretKey }: Dependencies,
  userId: string,
  code: string,
): Promise<UserRow> {
  const phone = await consumeVerificationCode(database, secretKey, { subject: userId, purpose: PURPOSE }, code);
  return updateUser(database, userId, { phone });
}
