import type { CodeRequest, PasswordResetRequest, SignInRequest, SignUpRequest } from '@/apis/generated';

import {
  createErrorResponse,
  definePublicRoute,
  defineSessionRoute,
  type FakeResponse,
  type Routes,
  sendCode,
  verifyCode,
} from './routing';
import { createAccount, createSession, type FakeAccount, type FakeServerState } from './state';

function findAccount(state: FakeServerState, email: string): FakeAccount | undefined {
  return [...state.accounts].find(({ user }) => user.email === email);
}

function signIn(state: FakeServerState, account: FakeAccount | undefined): FakeResponse {
  if (!account) return createErrorResponse(401, 'invalid_credentials', 'That email and password don’t match.');
  return { status: 200, data: createSession(state, account) };
}

export const authRoutes: Routes = {
  'POST /auth/code': definePublicRoute<CodeRequest>(({ state, body }) => {
    sendCode(state, 'email', body.email);
    return { status: 204 };
  }),

  'POST /auth/sign-up': definePublicRoute<SignUpRequest>(({ state, body: { verificationCode, password, ...fields } }) =>
    verifyCode(state, fields.email, verificationCode, () => signIn(state, createAccount(state, fields, password))),
  ),

  'POST /auth/sign-in': definePublicRoute<SignInRequest>(({ state, body: { email, password, verificationCode } }) => {
    const account = findAccount(state, email);
    if (verificationCode) return verifyCode(state, email, verificationCode, () => signIn(state, account));
    return signIn(state, account?.password === password ? account : undefined);
  }),

  'POST /auth/password-reset': definePublicRoute<PasswordResetRequest>(({ state, body }) =>
    verifyCode(state, body.email, body.verificationCode, () => {
      const account = findAccount(state, body.email);
      if (account) account.password = body.password;
      return signIn(state, account);
    }),
  ),

  'POST /auth/sign-out': defineSessionRoute((_session, { state, token }) => {
    state.sessionsByToken.delete(token);
    return { status: 204 };
  }),
};
