import { and, eq, gt, sql } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client.ts';
import { sessions } from '../db/tables.ts';
import type { JobHandlers } from './jobs.ts';
import { composePackageEmail } from './messages/packageEmail.ts';
import { composePackagePush } from './messages/packagePush.ts';
import { composePackageSms } from './messages/packageSms.ts';
import { loadDelivery } from './packageDelivery.ts';
import { DeadPushTokenError, requireSender, type PushMessage, type Senders } from './senders.ts';

type PackageHandlers = Pick<JobHandlers, 'package_push' | 'package_email' | 'package_sms'>;

const selectDevice = defineStatement('select_notification_device', (executor) =>
  executor
    .select({ token: sessions.pushToken, platform: sessions.pushPlatform })
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), gt(sessions.expiresAt, sql`now()`))),
);

/** Each attempt reads the current state, so a retry honours a disabled channel, a sign-out and a deleted account. */
export function createPackageHandlers(database: Database, senders: Senders): PackageHandlers {
  async function sendPush(message: PushMessage): Promise<void> {
    try {
      await requireSender(senders, 'push').send(message);
    } catch (error) {
      if (!(error instanceof DeadPushTokenError)) throw error;
      await database
        .update(sessions)
        .set({ pushToken: null, pushPlatform: null })
        .where(eq(sessions.pushToken, message.recipient));
    }
  }

  return {
    package_email: async (payload) => {
      const delivery = await loadDelivery(database, payload);
      if (!delivery?.prefs.email) return;
      const email = composePackageEmail(delivery.notification);
      await senders.email.send({ recipient: delivery.user.email, ...email, ...delivery.identifiers });
    },
    package_sms: async (payload) => {
      const delivery = await loadDelivery(database, payload);
      if (!delivery?.prefs.sms || !delivery.user.phone) return;
      const body = composePackageSms(delivery.notification);
      await requireSender(senders, 'sms').send({ recipient: delivery.user.phone, body, ...delivery.identifiers });
    },
    package_push: async (payload) => {
      const [delivery, [device]] = await Promise.all([
        loadDelivery(database, payload),
        selectDevice(database, { sessionId: payload.sessionId }),
      ]);
      if (!delivery?.prefs.push || !device?.token || !device.platform) return;
      const content = composePackagePush(delivery.notification);
      await sendPush({ recipient: device.token, platform: device.platform, ...content, ...delivery.identifiers });
    },
  };
}
