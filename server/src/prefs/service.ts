import { eq, or } from 'drizzle-orm';

import type { Session } from '../auth/sessions.ts';
import { acquireAdvisoryLock, runTransaction, type Executor, type Transaction } from '../db/client.ts';
import { notificationPrefs, sessions } from '../db/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createUnauthorizedError } from '../http/errors.ts';
import { lockUser } from '../users/queries.ts';
import type { ChannelAvailability, NotificationPrefs, NotificationPrefsUpdate } from './schemas.ts';

export function assertSmsIsAvailable({ smsAvailable }: ChannelAvailability): void {
  if (!smsAvailable) throw new ApiError('channel_unavailable', 'Text alerts aren’t available right now.');
}

function assertPushIsAvailable({ pushAvailable }: ChannelAvailability): void {
  if (!pushAvailable) throw new ApiError('channel_unavailable', 'Push alerts aren’t available right now.');
}

export async function getPrefs(
  executor: Executor,
  userId: string,
  availability: ChannelAvailability,
): Promise<NotificationPrefs> {
  const [prefs] = await executor.select().from(notificationPrefs).where(eq(notificationPrefs.userId, userId));
  if (!prefs) throw createUnauthorizedError();
  return { push: prefs.push, email: prefs.email, sms: prefs.sms, ...availability };
}

/** Takes the token from any other session, so a device never receives a previous account's notifications. */
async function setPushToken(
  transaction: Transaction,
  sessionId: string,
  { pushToken, pushPlatform }: NotificationPrefsUpdate,
): Promise<void> {
  const noDevice = { pushToken: null, pushPlatform: null };
  if (pushToken) {
    await acquireAdvisoryLock(transaction, pushToken);
    // Both rows are locked in ID order, so two sessions that exchange their tokens cannot deadlock.
    await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(or(eq(sessions.id, sessionId), eq(sessions.pushToken, pushToken)))
      .orderBy(sessions.id)
      .for('update');
    await transaction.update(sessions).set(noDevice).where(eq(sessions.pushToken, pushToken));
  }
  const device = pushToken ? { pushToken, pushPlatform } : noDevice;
  await transaction.update(sessions).set(device).where(eq(sessions.id, sessionId));
}

export async function updatePrefs(
  { database, channelAvailability }: Dependencies,
  session: Session,
  update: NotificationPrefsUpdate,
): Promise<NotificationPrefs> {
  if (update.push) assertPushIsAvailable(channelAvailability);
  if (update.sms) assertSmsIsAvailable(channelAvailability);

  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, session.userId);
    if (update.sms && user.phone === null) {
      throw new ApiError('phone_not_verified', 'Verify your mobile number to turn on text alerts.');
    }
    if (update.pushToken !== undefined) await setPushToken(transaction, session.id, update);

    const { push, email, sms } = { ...(await getPrefs(transaction, user.id, channelAvailability)), ...update };
    await transaction.update(notificationPrefs).set({ push, email, sms }).where(eq(notificationPrefs.userId, user.id));
    return { push, email, sms, ...channelAvailability };
  });
}
