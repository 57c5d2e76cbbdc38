import type { EmailChangeRequest, NotificationPrefsUpdate, ProfileUpdate } from '@/apis/generated';

import {
  createErrorResponse,
  createFieldError,
  defineSessionRoute,
  type FakeResponse,
  type Routes,
  sendCode,
  verifyCode,
} from './routing';
import type { FakeAccount } from './state';

function updateUser(account: FakeAccount, fields: Partial<FakeAccount['user']>): FakeResponse {
  return { status: 200, data: Object.assign(account.user, fields) };
}

export const accountRoutes: Routes = {
  'GET /me': defineSessionRoute(({ account }) => ({ status: 200, data: account.user })),

  'PATCH /me': defineSessionRoute<ProfileUpdate>(({ account }, { body }) => updateUser(account, body)),

  'PUT /me/email': defineSessionRoute<EmailChangeRequest>(({ account }, { state, body }) => {
    if (body.password !== account.password) return createFieldError('password', 'That password is wrong.');
    return verifyCode(state, body.email, body.verificationCode, () => updateUser(account, { email: body.email }));
  }),

  'DELETE /me': defineSessionRoute(({ account }, { state }) => {
    state.accounts.delete(account);
    state.sessionsByToken = new Map([...state.sessionsByToken].filter(([, session]) => session.account !== account));
    return { status: 204 };
  }),

  'GET /prefs': defineSessionRoute(({ account }) => ({ status: 200, data: account.prefs })),

  'PUT /prefs': defineSessionRoute<NotificationPrefsUpdate>((session, { state, body }) => {
    const { pushToken = session.pushToken, pushPlatform, ...channels } = body;
    if (channels.sms && !session.account.user.phoneVerified) {
      return createErrorResponse(409, 'phone_not_verified', 'Verify your mobile number first.');
    }
    for (const otherSession of state.sessionsByToken.values()) {
      if (otherSession.pushToken === pushToken) otherSession.pushToken = null;
    }
    session.pushToken = pushToken;
    return { status: 200, data: Object.assign(session.account.prefs, channels) };
  }),

  'POST /phone/code': defineSessionRoute<{ phone: string }>((session, { state, body }) => {
    const nationalNumber = /^1?(\d{10})$/.exec(body.phone.replace(/\D/g, ''))?.[1];
    if (!nationalNumber) return createFieldError('phone', 'Enter a US or Canadian mobile number.');
    session.unverifiedPhone = `+1${nationalNumber}`;
    sendCode(state, 'sms', session.unverifiedPhone);
    return { status: 200, data: { phone: session.unverifiedPhone } };
  }),

  'POST /phone/verify': defineSessionRoute<{ verificationCode: string }>(
    ({ account, unverifiedPhone = '' }, { state, body }) =>
      verifyCode(state, unverifiedPhone, body.verificationCode, () =>
        updateUser(account, { phone: unverifiedPhone, phoneVerified: true }),
      ),
  ),
};
