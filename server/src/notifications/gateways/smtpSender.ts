import { createTransport, type NodemailerError } from 'nodemailer';
import {
  PermanentDeliveryError,
  SEND_CONCURRENCY,
  SEND_TIMEOUT_MS,
  type EmailMessage,
  type EmailSender,
} from '../senders.ts';

interface SmtpOptions {
  /** `smtp://` or `smtps://`, with credentials where the server needs them. */
  url: string;
  from: string;
  timeoutMs?: number;
}

export interface SmtpSender extends EmailSender {
  /** Closes the pooled connections. */
  close(): void;
}

/**
 * A 5xx reply to the greeting, AUTH or MAIL FROM refuses the operator's account and not this message, which can
 * succeed once the account is repaired.
 */
function isMessageRejection(error: NodemailerError): boolean {
  return error.permanent === true && (error.command === 'RCPT TO' || error.command === 'DATA');
}

export function createSmtpSender({ url, from, timeoutMs = SEND_TIMEOUT_MS }: SmtpOptions): SmtpSender {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: SEND_CONCURRENCY,
    // The job queue is the only place that retries.
    maxRequeues: 0,
    // Credentials are sent only over TLS.
    requireTLS: new URL(url).username !== '',
  });

  return {
    async send({ recipient, subject, text, html, deduplicationKey }: EmailMessage): Promise<void> {
      try {
        await transport.sendMail({
          from,
          // The object form is one address; a string would be parsed as a list.
          to: { name: '', address: recipient },
          subject,
          text,
          html,
          textEncoding: 'quoted-printable',
          messageId: deduplicationKey && `<${deduplicationKey}@notifications.holdpoint>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal: AbortSignal.timeout(timeoutMs),
        });
      } catch (error) {
        if (error instanceof Error && isMessageRejection(error)) throw new PermanentDeliveryError(error.message);
        throw error;
      }
    },
    close(): void {
      transport.close();
    },
  };
}
