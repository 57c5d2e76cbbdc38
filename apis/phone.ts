import { sendSessionRequest } from './client';
import type { ApiResult } from './failure';
import type { RequestPhoneCodeResponse, User } from './generated';

/** `phone` is the text as typed. The response has it in E.164. */
export function postPhoneCode(phone: string): Promise<ApiResult<RequestPhoneCodeResponse>> {
  return sendSessionRequest({ method: 'POST', url: '/phone/code', data: { phone } });
}

export function postPhoneVerification(verificationCode: string): Promise<ApiResult<User>> {
  return sendSessionRequest({ method: 'POST', url: '/phone/verify', data: { verificationCode } });
}
