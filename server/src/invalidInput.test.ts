import { describe, expect, it } from 'vitest';

import { countStatuses } from '../tests/apiClient.ts';
import {
  ARRIVAL,
  createLocation,
  createPackage,
  createTrackingNumber,
  postEvent,
  postPackage,
} from '../tests/packageFixtures.ts';
import { startTestServer } from '../tests/testServer.ts';
import { createUser, PASSWORD } from '../tests/userFixtures.ts';

const server = await startTestServer();

const INVALID_STRINGS = [
  '',
  ' ',
  'a\u0000b',
  '\uD800',
  '12345678\u0000',
  "'; --",
  '%',
  '\\u0000',
  '__proto__',
  'é'.repeat(3000),
  '+275760-09-13T00:00:00Z',
];
const INVALID_VALUES = [...INVALID_STRINGS, undefined, null, true, -1, 1e308, [], ['a'], { toString: 1 }];

const CODE = { verificationCode: '123456' };
const ACCOUNT = { email: 'ana@example.com', password: PASSWORD };

/** Sends each invalid value in each of `fields` and returns the combinations that gave a 5xx status. */
async function listServerErrors(fields: string[], sendRequest: (invalidField: object) => Promise<{ status: number }>) {
  const failures = [];
  for (const invalidField of fields.flatMap((field) => INVALID_VALUES.map((value) => ({ [field]: value })))) {
    if ((await sendRequest(invalidField)).status >= 500) failures.push(invalidField);
  }
  return failures;
}

describe('no value in a body field gives a server error', () => {
  it.each([
    ['post', '/auth/code', { email: ACCOUNT.email, purpose: 'sign_in' }],
    ['post', '/auth/sign-up', { ...ACCOUNT, ...CODE, name: 'Ana', country: 'US' }],
    ['post', '/auth/sign-in', ACCOUNT],
    ['post', '/auth/sign-in', { email: ACCOUNT.email, ...CODE }],
    ['post', '/auth/password-reset', { ...ACCOUNT, ...CODE }],
    ['patch', '/me', { name: 'Ana', country: 'US', defaultLocationId: null }],
    ['put', '/me/email', { ...ACCOUNT, ...CODE }],
    ['put', '/prefs', { push: true, email: true, sms: false, pushToken: 'token', pushPlatform: 'ios' }],
    ['post', '/phone/code', { phone: '6135550142' }],
    ['post', '/phone/verify', CODE],
  ] as const)('%s %s', async (method, path, validBody) => {
    const failures = await listServerErrors(Object.keys(validBody), async (invalidField) => {
      const user = await createUser(server);
      return user.client[method](path, { ...validBody, ...invalidField });
    });

    expect(failures).toEqual([]);
  });

  it('post /packages', async () => {
    const user = await createUser(server);
    const { id: locationId } = await createLocation(server);

    const failures = await listServerErrors(['trackingNumber', 'carrier', 'locationId', 'nickname'], (invalidField) =>
      postPackage(user, { locationId, ...invalidField }),
    );

    expect(failures).toEqual([]);
  });

  it('patch /packages/:id', async () => {
    const user = await createUser(server);
    const { id } = await createPackage(user);

    const failures = await listServerErrors(['carrier', 'locationId', 'nickname'], (invalidField) =>
      user.client.patch(`/packages/${id}`, invalidField),
    );

    expect(failures).toEqual([]);
  });

  it('post /staff/events', async () => {
    const user = await createUser(server);
    const { id: locationId } = await createLocation(server);
    const fields = [
      'eventId',
      'status',
      'locationId',
      'customerId',
      'trackingNumber',
      'occurredAt',
      'note',
      'packageSize',
    ];

    const failures = await listServerErrors(fields, (invalidField) =>
      postEvent(user, { locationId, trackingNumber: createTrackingNumber() }, { ...ARRIVAL, ...invalidField }),
    );

    expect(failures).toEqual([]);
  });
});

describe('an invalid staff query parameter', () => {
  it.each(['locationId', 'trackingNumber', 'customerId', 'overdue', 'cursor'])('%s is a 400', async (name) => {
    const values = ['', '%00', '%ED%A0%80', '%E0%A4%A', 'a'.repeat(3000), `1&${name}=2`];

    const counts = await countStatuses(values.length, (index) =>
      server.staffClient.get(`/staff/packages?${name}=${values[index]}`),
    );

    expect(counts).toEqual({ 400: values.length });
  });
});
