import { createRoute, z } from '@hono/zod-openapi';

import { describeBody, describeErrors, describeResponse, SESSION_SECURITY } from '../http/contract.ts';
import { sixDigitCodeSchema } from '../http/fields.ts';
import { userSchema } from '../users/schemas.ts';
import { normalizeMobileNumber } from './phoneNumber.ts';

const mobileNumberSchema = z
  .string('Enter your mobile number.')
  .transform(normalizeMobileNumber)
  .pipe(z.string('Enter a US or Canadian mobile number, with its area code.'));

export const requestPhoneCodeRoute = createRoute({
  method: 'post',
  path: '/phone/code',
  operationId: 'requestPhoneCode',
  security: SESSION_SECURITY,
  request: { body: describeBody(z.object({ phone: mobileNumberSchema })) },
  responses: {
    200: describeResponse(
      z.object({ phone: z.string() }),
      'A code is queued for this E.164 number. The current number stays in force until the new one is verified.',
    ),
    default: describeErrors('unauthorized', 'channel_unavailable', 'rate_limited'),
  },
});

export const verifyPhoneRoute = createRoute({
  method: 'post',
  path: '/phone/verify',
  operationId: 'verifyPhone',
  security: SESSION_SECURITY,
  request: { body: describeBody(z.object({ verificationCode: sixDigitCodeSchema })) },
  responses: {
    200: describeResponse(userSchema, 'The user with the verified number. The `sms` preference is unchanged.'),
    default: describeErrors('invalid_code', 'unauthorized'),
  },
});
