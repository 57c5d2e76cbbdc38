import { SEND_TIMEOUT_MS, type SmsMessage, type SmsSender } from '../senders.ts';
import { postJson } from './postJson.ts';

interface SmsGatewayOptions {
  url: string;
  token?: string;
  timeoutMs?: number;
}

export function createSmsGatewaySender({ url, token, timeoutMs = SEND_TIMEOUT_MS }: SmsGatewayOptions): SmsSender {
  return {
    async send({ recipient, body, deduplicationKey }: SmsMessage): Promise<void> {
      const headers = deduplicationKey ? { 'Idempotency-Key': deduplicationKey } : undefined;
      await postJson({ url, token, headers, body: { recipient, body }, timeoutMs });
    },
  };
}
