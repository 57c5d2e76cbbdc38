export type Channel = 'push' | 'email' | 'sms';

export interface EmailMessage {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  /** Identical on every attempt at one package notification, so that a receiver can discard a repeat. */
  deduplicationKey?: string;
  packageId?: string;
}

export interface PushMessage {
  /** APNs or FCM device token. */
  recipient: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  /** Identical on every attempt; at most 64 bytes, the limit of `apns-collapse-id`. */
  deduplicationKey: string;
  packageId: string;
}

export interface SmsMessage {
  /** E.164 phone number. */
  recipient: string;
  body: string;
  /** Identical on every attempt at one package notification, so that a gateway can discard a repeat. */
  deduplicationKey?: string;
  packageId?: string;
}

/** `send` rejects with `PermanentDeliveryError` when a retry cannot succeed. Any other rejection is retried. */
interface Sender<Message> {
  send(message: Message): Promise<void>;
}

export type EmailSender = Sender<EmailMessage>;
export type PushSender = Sender<PushMessage>;
export type SmsSender = Sender<SmsMessage>;

/** `push` and `sms` are absent when their gateway is not configured. */
export interface Senders {
  email: EmailSender;
  push?: PushSender;
  sms?: SmsSender;
}

/** Default limit on one `send` call. It must stay well below the age at which a job's lock counts as stale. */
export const SEND_TIMEOUT_MS = 15_000;

/** Limit on simultaneous `send` calls, per channel and process. */
export const SEND_CONCURRENCY = 10;

export class PermanentDeliveryError extends Error {
  override name = 'PermanentDeliveryError';
}

/** APNs or FCM reported that the device token will never be valid again. */
export class DeadPushTokenError extends PermanentDeliveryError {
  override name = 'DeadPushTokenError';
}

/** A transient failure whose next attempt must wait at least `delayMs`. */
export class RetryAfterError extends Error {
  override name = 'RetryAfterError';
  readonly delayMs: number;

  constructor(message: string, delayMs: number) {
    super(message);
    this.delayMs = delayMs;
  }
}
