import { sendRequest } from './client';
import type { ApiResult } from './failure';
import type { AuthSession, CodeRequest, PasswordResetRequest, SignInRequest, SignUpRequest } from './generated';

export function postEmailCode(data: CodeRequest): Promise<ApiResult<void>> {
  return sendRequest({ method: 'POST', url: '/auth/code', data });
}

export function postSignUp(data: SignUpRequest): Promise<ApiResult<AuthSession>> {
  return sendRequest({ method: 'POST', url: '/auth/sign-up', data });
}

export function postSignIn(data: SignInRequest): Promise<ApiResult<AuthSession>> {
  return sendRequest({ method: 'POST', url: '/auth/sign-in', data });
}

export function postPasswordReset(data: PasswordResetRequest): Promise<ApiResult<AuthSession>> {
  return sendRequest({ method: 'POST', url: '/auth/password-reset', data });
}

/** Takes `token` explicitly, because it is sent after the local session has ended. */
export function postSignOut(token: string): Promise<ApiResult<void>> {
  return sendRequest({ method: 'POST', url: '/auth/sign-out' }, token);
}
