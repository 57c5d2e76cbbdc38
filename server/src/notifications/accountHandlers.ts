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
import { PermanentDeliveryError, type EmailSender, type SmsSender } from './senders.ts';

type AccountEmailHandlers = Pick<JobHandlers, 'code_email' | 'account_notice' | 'email_change_notice'>;

function readCode(secretKey: string, { encryptedCode, issuedAt }: CodeJobPayload): string {
  if (Date.now() - issuedAt > CODE_LIFETIME_MINUTES * MINUTE_MS) {
    throw new PermanentDeliveryError('The verification code expired before it could be sent');
  }
  return decryptText(secretKey, encryptedCode);
}

export function createAccountEmailHandlers(secretKey: string, sender: EmailSender): AccountEmailHandlers {
  return {
    code_email: async (payload) => {
      const email = composeCodeEmail(payload.purpose, readCode(secretKey, payload));
      await sender.send({ recipient: payload.email, ...email });
    },
    account_notice: async (payload) => {
      await sender.send({ recipient: payload.email, ...composeAccountNotice(payload) });
    },
    email_change_notice: async ({ previousEmail, newEmail }) => {
      await sender.send({ recipient: previousEmail, ...composeEmailChangeNotice(newEmail) });
    },
  };
}

export function createCodeSmsHandler(secretKey: string, sender: SmsSender): JobHandlers['code_sms'] {
  return async (payload) => {
    await sender.send({ recipient: payload.phone, body: composeCodeSms(readCode(secretKey, payload)) });
  };
}
