import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import axios from 'axios';

import type { AuthSession, NewPackage, Package, SignUpRequest } from '@/apis/generated';
import type { SentMessage } from '@/dev/fakeServer/state';

import { API_URL } from './environment';

export const PASSWORD = 'correct-horse-battery';
export const TRACKING_NUMBER = '1Z999AA10123456784';
export const STANDARD_LOCATION = { id: 'NY-0001', name: 'Chelsea Print & Copy' };
export const BORDER_LOCATION = { id: 'WA-0002', name: 'Peace Arch Hardware' };

/** `route` is a method and a path, such as "GET /me". Throws unless the status is 2xx. */
export async function callApi<Data>(route: string, data?: object, token?: string) {
  const [method, url] = route.split(' ');
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await axios.request<Data>({ baseURL: API_URL, proxy: false, method, url, data, headers })).data;
}

export function generateEmail() {
  return `maya.${randomUUID().slice(0, 8)}@example.com`;
}

export async function listMessages() {
  return (await callApi<{ messages: SentMessage[] }>('GET /dev/messages')).messages;
}

/** Runs `requestCode` and returns the verification code that it makes the server send to `recipient`. */
export async function receiveCode(recipient: string, requestCode: () => Promise<unknown>) {
  const listCodes = async () =>
    (await listMessages())
      .filter((message) => message.recipient === recipient && !message.packageId)
      .flatMap(({ body }) => /\b\d{6}\b/.exec(body)?.[0] ?? []);

  const previousCount = (await listCodes()).length;
  await requestCode();
  await expect.poll(listCodes).toHaveLength(previousCount + 1);
  return String((await listCodes()).at(-1));
}

export async function createUser(fields: Partial<SignUpRequest> = {}) {
  const { email = generateEmail() } = fields;
  const verificationCode = await receiveCode(email, () => callApi('POST /auth/code', { email, purpose: 'sign_up' }));
  const defaults = { name: 'Maya Tremblay', email, password: PASSWORD, country: 'US', verificationCode };
  return callApi<AuthSession>('POST /auth/sign-up', { ...defaults, ...fields });
}

export function createPackage({ token }: AuthSession, fields: Partial<NewPackage> = {}) {
  const defaults = { trackingNumber: TRACKING_NUMBER, carrier: 'UPS', locationId: STANDARD_LOCATION.id };
  return callApi<Package>('POST /packages', { ...defaults, ...fields }, token);
}

const STAFF_EVENT_DEFAULTS = { arrived: { packageSize: 'medium' }, picked_up: { identityChecked: true }, returned: {} };

export function sendStaffEvent(
  { user: { customerId } }: Pick<AuthSession, 'user'>,
  { trackingNumber, locationId }: Pick<Package, 'trackingNumber' | 'locationId'>,
  status: keyof typeof STAFF_EVENT_DEFAULTS,
  fields: object = {},
) {
  const event = { eventId: randomUUID(), status, customerId, trackingNumber, locationId };
  return callApi('POST /staff/events', { ...event, ...STAFF_EVENT_DEFAULTS[status], ...fields }, process.env.STAFF_KEY);
}
