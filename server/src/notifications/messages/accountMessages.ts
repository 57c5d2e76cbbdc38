import type { EmailCodePurpose } from '../../auth/schemas.ts';
import { CODE_LIFETIME_MINUTES } from '../../auth/verificationCodes.ts';
import type { JobPayloads } from '../jobs.ts';
import { renderEmail, type RenderedEmail } from './emailContent.ts';

const PURPOSE_TEXTS: Record<EmailCodePurpose, { subject: string; heading: string; action: string }> = {
  sign_up: {
    subject: 'Confirm your email for Holdpoint',
    heading: 'Confirm your email',
    action: 'create your account',
  },
  sign_in: { subject: 'Your Holdpoint sign-in code', heading: 'Your sign-in code', action: 'sign in' },
  password_reset: {
    subject: 'Reset your Holdpoint password',
    heading: 'Reset your password',
    action: 'choose a new password',
  },
  email_change: {
    subject: 'Confirm your new email for Holdpoint',
    heading: 'Confirm your new email',
    action: 'switch your account to this address',
  },
  account_deletion: {
    subject: 'Confirm deleting your Holdpoint account',
    heading: 'Delete your account',
    action: 'delete your account for good',
  },
};

const UNREQUESTED_FOOTER = 'If you didn’t ask for this, you can ignore this email. Nothing has changed.';

export function composeCodeEmail(purpose: EmailCodePurpose, code: string): RenderedEmail {
  const { subject, heading, action } = PURPOSE_TEXTS[purpose];
  return renderEmail({
    subject,
    heading,
    summary: `Enter this code in Holdpoint to ${action}. Don’t share it with anyone, not even store staff.`,
    code: {
      kind: 'verification',
      label: 'Your code',
      value: code,
      hint: `It expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    },
    footer: UNREQUESTED_FOOTER,
  });
}

/** Phones offer the digits for autofill when they stand next to the word "code". */
export function composeCodeSms(code: string): string {
  return `Your Holdpoint verification code is ${code}. It expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`;
}

export function composeAccountNotice({ notice, purpose }: Omit<JobPayloads['account_notice'], 'email'>): RenderedEmail {
  if (notice === 'no_account') {
    return renderEmail({
      subject: 'No Holdpoint account uses this address',
      heading: 'No account uses this address',
      summary:
        'You asked for a code, but there is no Holdpoint account with this email address. ' +
        'If you signed up with another address, ask for a code with that one.',
      footer: UNREQUESTED_FOOTER,
    });
  }
  return renderEmail({
    subject: 'You already have a Holdpoint account',
    heading: 'You already have an account',
    summary:
      purpose === 'email_change'
        ? 'This email address already has a Holdpoint account, so another account can’t switch to it. ' +
          'Choose a different address, or sign in with this one.'
        : 'This email address already has a Holdpoint account. Open the app and choose Sign in. ' +
          'If you forgot your password, you can sign in with an emailed code or reset it there.',
    footer: UNREQUESTED_FOOTER,
  });
}

export function composeEmailChangeNotice(newEmail: string): RenderedEmail {
  return renderEmail({
    subject: 'Your Holdpoint email address was changed',
    heading: 'Your email was changed',
    summary: `Your Holdpoint account now uses ${newEmail}. Sign-in codes and package alerts no longer come here.`,
    footer: 'If you didn’t make this change, someone else knows your password. Reply to this email right away.',
  });
}
