import { and, eq, gt, sql } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client.ts';
import { sessions } from '../db/tables.ts';
import type { JobHandlers } from './jobs.ts';
import { composePackageEmail } from './messages/packageEmail.ts';
import { composePackagePush } from './messages/packagePush.ts';
import { composePackageSms } from './messages/packageSms.ts';
import { loadDelivery } from './packageDelivery.ts';
import { DeadPushTokenError, type EmailSender, type PushSender, type SmsSender } from './senders.ts';

const selectDevice = defineStatement('select_notification_device', (executor) =>
  executor
    .select({ token: sessions.pushToken, platform: sessions.pushPlatform })
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), gt(sessions.expiresAt, sql`now()`))),
);

export function createPackageEmailHandler(database: Database, sender: EmailSender): JobHandlers['package_email'] {
  return async (payload) => {
    const delivery = await loadDelivery(database, payload);
    if (!delivery?.prefs.email) return;
    const email = composePackageEmail(delivery.notification);
    await sender.send({ recipient: delivery.user.email, ...email, ...delivery.identifiers });
  };
}

export function createPackageSmsHandler(database: Database, sender: SmsSender): JobHandlers['package_sms'] {
  return async (payload) => {
    const delivery = await loadDelivery(database, payload);
    if (!delivery?.prefs.sms || !delivery.user.phone) return;
    const body = composePackageSms(delivery.notification);
    await sender.send({ recipient: delivery.user.phone, body, ...delivery.identifiers });
  };
}

export function createPackagePushHandler(database: Database, sender: PushSender): JobHandlers['package_push'] {
  return async (payload) => {
    const [delivery, [device]] = await Promise.all([
      loadDelivery(database, payload),
      selectDevice(database, { sessionId: payload.sessionId }),
    ]);
    if (!delivery?.prefs.push || !device?.token || !device.platform) return;
    const content = composePackagePush(delivery.notification);
    try {
      await sender.send({ recipient: device.token, platform: device.platform, ...content, ...delivery.identifiers });
    } catch (error) {
      if (!(error instanceof DeadPushTokenError)) throw error;
      await database
        .update(sessions)
        .set({ pushToken: null, pushPlatform: null })
        .where(eq(sessions.pushToken, device.token));
    }
  };
}
