import { CODE_LIFETIME_MINUTES } from '../auth/verificationCodes.ts';
import { decryptText } from '../crypto.ts';
import { MINUTE_MS } from '../time.ts';
import type { CodeJobPayload, JobHandlers } from './jobs.ts';
import {
  composeAccountNotice,
  composeCodeEmail,
  composeCodeSms,
  composeEmailChangeNotice,
} from './messages/accountMessages.ts';
import { PermanentDeliveryError, requireSender, type Senders } from './senders.ts';

type AccountHandlers = Pick<JobHandlers, 'code_email' | 'code_sms' | 'account_notice' | 'email_change_notice'>;

function readCode(secretKey: string, { encryptedCode, issuedAt }: CodeJobPayload): string {
  if (Date.now() - issuedAt > CODE_LIFETIME_MINUTES * MINUTE_MS) {
    throw new PermanentDeliveryError('The verification code expired before it could be sent');
  }
  return decryptText(secretKey, encryptedCode);
}

export function createAccountHandlers(secretKey: string, senders: Senders): AccountHandlers {
  return {
    code_email: async (payload) => {
      const email = composeCodeEmail(payload.purpose, readCode(secretKey, payload));
      await senders.email.send({ recipient: payload.email, ...email });
    },
    code_sms: async (payload) => {
      const body = composeCodeSms(readCode(secretKey, payload));
      await requireSender(senders, 'sms').send({ recipient: payload.phone, body });
    },
    account_notice: async (payload) => {
      await senders.email.send({ recipient: payload.email, ...composeAccountNotice(payload) });
    },
    email_change_notice: async ({ previousEmail, newEmail }) => {
      await senders.email.send({ recipient: previousEmail, ...composeEmailChangeNotice(newEmail) });
    },
  };
}
