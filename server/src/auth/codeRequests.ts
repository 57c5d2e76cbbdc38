import { runTransaction } from '../db/client.ts';
import type { Dependencies } from '../dependencies.ts';
import { enqueueAccountNotice, enqueueCodeEmail } from '../notifications/enqueueAccountMessages.ts';
import { findUserByEmail } from '../users/queries.ts';
import type { RateLimiter } from './rateLimiter.ts';
import type { EmailCodePurpose } from './schemas.ts';
import { issueVerificationCode } from './verificationCodes.ts';

const UNREGISTERED_EMAIL_PURPOSES: EmailCodePurpose[] = ['sign_up', 'email_change'];

export async function limitCodeRequests(
  rateLimiter: RateLimiter,
  destination: string,
  clientAddress: string,
): Promise<void> {
  await rateLimiter.consume('codesPerAddress', clientAddress);
  await rateLimiter.consume('codesPerDestination', destination);
  await rateLimiter.consume('dailyCodesPerDestination', destination);
}

/**
 * Stores a code and queues one email whether or not `email` has an account, so that neither this request nor a later
 * attempt at the code reveals which. Where `purpose` does not apply to the address, the email says so and has no code.
 */
export async function requestEmailCode(
  { database, rateLimiter, secretKey }: Dependencies,
  { email, purpose }: { email: string; purpose: EmailCodePurpose },
  clientAddress: string,
): Promise<void> {
  await limitCodeRequests(rateLimiter, email, clientAddress);
  await runTransaction(database, async (transaction) => {
    const hasAccount = (await findUserByEmail(transaction, email)) !== undefined;
    const requiresAccount = !UNREGISTERED_EMAIL_PURPOSES.includes(purpose);
    const code = await issueVerificationCode(transaction, secretKey, { subject: email, purpose }, email);
    if (hasAccount === requiresAccount) {
      await enqueueCodeEmail(transaction, secretKey, { email, purpose, code });
    } else {
      await enqueueAccountNotice(transaction, { email, purpose, notice: hasAccount ? 'account_exists' : 'no_account' });
    }
  });
}
