import { expect, it, onTestFinished } from 'vitest';

import { startGorushMock, type GorushNotification } from '../../../tests/gateways/gorushMock.ts';
import { startHttpServer } from '../../../tests/gateways/httpServer.ts';
import { MINUTE_MS } from '../../time.ts';
import { DeadPushTokenError, PermanentDeliveryError, type PushMessage } from '../senders.ts';
import { createGorushSender } from './gorushSender.ts';

const MESSAGE: PushMessage = {
  recipient: 'device-token',
  platform: 'ios',
  title: 'Ready for pickup',
  body: 'Boots arrived.',
  deduplicationKey: 'event-1',
  packageId: 'package-1',
};

function sendPush(url: string, message = MESSAGE, timeoutMs?: number) {
  return createGorushSender({ url, bundleId: 'com.example.app', timeoutMs }).send(message);
}

async function startGorush(failureReason: string | null = null) {
  const notifications: GorushNotification[] = [];
  const server = await startGorushMock((notification) => {
    notifications.push(notification);
    return failureReason;
  });
  onTestFinished(server.close);
  return { url: server.url, notifications };
}

it('sends an iOS notification with the bundle ID, the collapse ID and the package ID', async () => {
  const gorush = await startGorush();

  await sendPush(gorush.url);

  expect(gorush.notifications).toEqual([
    {
      tokens: ['device-token'],
      platform: 1,
      title: 'Ready for pickup',
      message: 'Boots arrived.',
      topic: 'com.example.app',
      push_type: 'alert',
      sound: 'default',
      collapse_id: 'event-1',
      data: { body: { packageId: 'package-1' } },
    },
  ]);
});

it('sends an Android notification on the packages channel, with no FCM topic', async () => {
  const gorush = await startGorush();

  await sendPush(gorush.url, { ...MESSAGE, platform: 'android' });

  const text = { title: 'Ready for pickup', message: 'Boots arrived.' };
  expect(gorush.notifications).toEqual([
    {
      tokens: ['device-token'],
      platform: 2,
      ...text,
      data: { ...text, body: { packageId: 'package-1' }, tag: 'event-1' },
      android: { priority: 'high', notification: { channel_id: 'packages', tag: 'event-1' } },
    },
  ]);
});

it.each(['/', '/api/push', '/api/push/'])('accepts a gateway URL that ends in %s', async (path) => {
  const gorush = await startGorush();

  await sendPush(gorush.url + path);

  expect(gorush.notifications).toHaveLength(1);
});

it.each([
  'Unregistered',
  'ExpiredToken',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('reports a dead token for "%s"', async (reason) => {
  const gorush = await startGorush(reason);

  await expect(sendPush(gorush.url)).rejects.toBeInstanceOf(DeadPushTokenError);
});

it.each([
  'BadDeviceToken',
  'DeviceTokenNotForTopic',
  'PayloadTooLarge',
  'SenderId mismatch',
  'Request contains an invalid argument.',
])('reports a permanent failure that keeps the token for "%s"', async (reason) => {
  const gorush = await startGorush(reason);

  await expect(sendPush(gorush.url)).rejects.toMatchObject({ name: 'PermanentDeliveryError' });
});

it.each(['TooManyRequests', 'ServiceUnavailable', 'Internal error encountered.', 'max capacity reached'])(
  'reports a transient failure for "%s"',
  async (reason) => {
    const gorush = await startGorush(reason);

    await expect(sendPush(gorush.url)).rejects.not.toBeInstanceOf(PermanentDeliveryError);
  },
);

it.each([
  [15, 'ServiceUnavailable'],
  [1, 'Quota exceeded.'],
])('reports a %i-minute retry delay for "%s"', async (minutes, reason) => {
  const gorush = await startGorush(reason);

  await expect(sendPush(gorush.url)).rejects.toMatchObject({ delayMs: minutes * MINUTE_MS });
});

it('reports a platform that gorush has disabled', async () => {
  const server = await startHttpServer(() => Response.json({ success: 'ok', counts: 0, logs: [] }));
  onTestFinished(server.close);

  await expect(sendPush(server.url)).rejects.toThrow('gorush has platform ios disabled');
});

it('aborts after timeoutMs when gorush does not answer', async () => {
  const server = await startHttpServer(() => new Promise(() => {}));
  onTestFinished(server.close);

  await expect(sendPush(server.url, MESSAGE, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});
