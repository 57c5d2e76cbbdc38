import { sendRequest, sendSessionRequest } from './client';
import type { ApiResult } from './failure';
import type { EmailChangeRequest, ProfileUpdate, User } from './generated';

export function fetchUser(): Promise<ApiResult<User>> {
  return sendSessionRequest({ url: '/me' });
}

export function fetchUserByToken(token: string): Promise<ApiResult<User>> {
  return sendRequest({ url: '/me' }, token);
}

export function patchUser(data: ProfileUpdate): Promise<ApiResult<User>> {
  return sendSessionRequest({ method: 'PATCH', url: '/me', data });
}

export function putEmail(data: EmailChangeRequest): Promise<ApiResult<User>> {
  return sendSessionRequest({ method: 'PUT', url: '/me/email', data });
}

export function deleteUser(): Promise<ApiResult<void>> {
  return sendSessionRequest({ method: 'DELETE', url: '/me' });
}
