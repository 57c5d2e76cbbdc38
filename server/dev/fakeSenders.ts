import type { Channel, Senders } from '../src/notifications/senders.ts';

export interface SentMessage {
  channel: Channel;
  /** The email address, phone number or device token. */
  recipient: string;
  /** An email's subject or a push's title. */
  title?: string;
  body: string;
  packageId?: string;
}

/** Senders that deliver nothing and pass each message to `onMessage`. */
export function createFakeSenders(onMessage: (message: SentMessage) => void): Required<Senders> {
  function recordMessage(message: SentMessage): Promise<void> {
    onMessage(message);
    return Promise.resolve();
  }

  return {
    email: {
      send: ({ recipient, subject, text, packageId }) =>
        recordMessage({ channel: 'email', recipient, title: subject, body: text, packageId }),
    },
    push: {
      send: ({ recipient, title, body, packageId }) =>
        recordMessage({ channel: 'push', recipient, title, body, packageId }),
    },
    sms: {
      send: ({ recipient, body, packageId }) => recordMessage({ channel: 'sms', recipient, body, packageId }),
    },
  };
}
