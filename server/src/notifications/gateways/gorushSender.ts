import { z } from 'zod';

import { MINUTE_MS } from '../../time.ts';
import {
  DeadPushTokenError,
  PermanentDeliveryError,
  RetryAfterError,
  SEND_TIMEOUT_MS,
  type PushMessage,
  type PushSender,
} from '../senders.ts';
import { postJson } from './postJson.ts';

const GORUSH_PLATFORM = { ios: 1, android: 2 };

/** The notification channel that the app creates before it requests a token. */
const ANDROID_CHANNEL_ID = 'packages';

// gorush forwards APNs's `reason` and the text of FCM's error, without the HTTP status of either.
const DEAD_TOKEN_REASON =
  /^(Unregistered|ExpiredToken|NotRegistered)$|Requested entity was not found|not a valid FCM registration token/i;
const PERMANENT_REASON =
  /^(BadDeviceToken|DeviceTokenNotForTopic|PayloadTooLarge)$|sender.?id.mismatch|invalid.argument|too big/i;
const APNS_SERVER_ERROR_REASON = /^(InternalServerError|ServiceUnavailable|Shutdown)$/;
const FCM_QUOTA_REASON = /quota/i;

const gorushResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })),
});

interface GorushOptions {
  /** Base URL of gorush, with or without `/api/push`. */
  url: string;
  token?: string;
  bundleId: string;
  timeoutMs?: number;
}

/** expo-notifications exposes `data.body` as the notification's data on both platforms. */
function buildNotification(message: PushMessage, bundleId: string): Record<string, unknown> {
  const { recipient, platform, title, body, deduplicationKey, packageId } = message;
  const commonFields = { tokens: [recipient], platform: GORUSH_PLATFORM[platform], title, message: body };
  if (platform === 'ios') {
    return {
      ...commonFields,
      topic: bundleId,
      push_type: 'alert',
      sound: 'default',
      collapse_id: deduplicationKey,
      data: { body: { packageId } },
    };
  }
  return {
    ...commonFields,
    // A tap while the app is in the background exposes only `data`, so the text is repeated there.
    data: { title, message: body, body: { packageId }, tag: deduplicationKey },
    android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID, tag: deduplicationKey } },
  };
}

function classifyFailure(reason: string): Error {
  const message = `Push service rejected the notification: ${reason}`;
  if (DEAD_TOKEN_REASON.test(reason)) return new DeadPushTokenError(message);
  if (PERMANENT_REASON.test(reason)) return new PermanentDeliveryError(message);
  // gorush does not forward Retry-After, so these are the delays that Apple and Google document.
  if (APNS_SERVER_ERROR_REASON.test(reason)) return new RetryAfterError(message, 15 * MINUTE_MS);
  if (FCM_QUOTA_REASON.test(reason)) return new RetryAfterError(message, MINUTE_MS);
  return new Error(message);
}

/** gorush must run with `core.sync: true`; otherwise its response lists no failures. */
export function createGorushSender({ url, token, bundleId, timeoutMs = SEND_TIMEOUT_MS }: GorushOptions): PushSender {
  const pushUrl = url.replace(/(\/api\/push)?\/?$/, '/api/push');
  return {
    async send(message: PushMessage): Promise<void> {
      const body = { notifications: [buildNotification(message, bundleId)] };
      const responseBody = await postJson({ url: pushUrl, token, body, timeoutMs });
      const { counts, logs } = gorushResponseSchema.parse(JSON.parse(responseBody));

      const failure = logs.find((entry) => entry.type === 'failed-push');
      if (failure) throw classifyFailure(failure.error);
      if (counts === 0) throw new PermanentDeliveryError(`gorush has platform ${message.platform} disabled`);
    },
  };
}
