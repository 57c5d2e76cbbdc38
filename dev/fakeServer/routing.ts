import type { ErrorCode, ErrorResponse } from '@/apis/generated';

import { type FakeServerState, type FakeSession, generateCode } from './state';

export type FakeResponse = { status: number; data?: unknown; headers?: Record<string, string> };

type RouteContext<Body> = {
  state: FakeServerState;
  body: Body;
  token: string;
  /** The value of `:id` in the route's path. */
  id?: string;
  ifNoneMatch?: string;
};

export type RouteHandler<Body = undefined> = (context: RouteContext<Body>) => FakeResponse;

/** Keys are a method and a path, such as `PATCH /packages/:id`. */
export type Routes = Record<string, RouteHandler<never>>;

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  message: string,
  details: Partial<ErrorResponse> = {},
): FakeResponse {
  return { status, data: { code, message, requestId: 'fake', ...details } satisfies ErrorResponse };
}

export function createFieldError(field: string, message: string, code: ErrorCode = 'validation_failed'): FakeResponse {
  return createErrorResponse(400, code, message, { fieldErrors: { [field]: message } });
}

export function definePublicRoute<Body>(handler: RouteHandler<Body>): RouteHandler<Body> {
  return handler;
}

export function defineSessionRoute<Body>(
  handler: (session: FakeSession, context: RouteContext<Body>) => FakeResponse,
): RouteHandler<Body> {
  return (context) => {
    const session = context.state.sessionsByToken.get(context.token);
    return session ? handler(session, context) : createErrorResponse(401, 'unauthorized', 'Sign in to continue.');
  };
}

export function sendCode(state: FakeServerState, channel: 'email' | 'sms', recipient: string): void {
  const code = generateCode();
  state.codesByRecipient.set(recipient, code);
  state.messages.push({ channel, recipient, body: `Your code is ${code}` });
}

/** Consumes the recipient's code and calls `onValid`, or returns the `invalid_code` error. */
export function verifyCode(
  state: FakeServerState,
  recipient: string,
  verificationCode: string,
  onValid: () => FakeResponse,
): FakeResponse {
  if (state.codesByRecipient.get(recipient) !== verificationCode) {
    return createFieldError('verificationCode', 'That code is wrong or has expired.', 'invalid_code');
  }
  state.codesByRecipient.delete(recipient);
  return onValid();
}
