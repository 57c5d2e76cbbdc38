import { Hono } from 'hono';
import { z } from 'zod';

import { startHttpServer } from './httpServer.ts';

const notificationSchema = z.looseObject({
  tokens: z.tuple([z.string().min(1)]),
  platform: z.literal([1, 2]),
  title: z.string(),
  message: z.string(),
  collapse_id: z.string().max(64).optional(),
  data: z.looseObject({ tag: z.string().optional() }),
});

export type GorushNotification = z.infer<typeof notificationSchema>;

/**
 * Follows `POST /api/push` of gorush with `core.sync: true`, which answers 200 and lists failures in `logs`.
 * `deliver` plays APNs and FCM: it returns their reason for a failure, or null for a delivery.
 */
export function startGorushMock(deliver: (notification: GorushNotification) => string | null) {
  const app = new Hono().post('/api/push', async (context) => {
    const request = z.object({ notifications: z.array(notificationSchema).min(1) }).safeParse(await context.req.json());
    if (!request.success) return context.json({ code: 400, message: 'Missing notifications field.' }, 400);

    const { notifications } = request.data;
    const logs = notifications.flatMap((notification) => {
      const error = deliver(notification);
      const platform = notification.platform === 1 ? 'ios' : 'android';
      return error
        ? [{ type: 'failed-push', platform, token: '**********', message: notification.message, error }]
        : [];
    });
    return context.json({ success: 'ok', counts: notifications.length, logs });
  });
  return startHttpServer((request) => app.fetch(request));
}
