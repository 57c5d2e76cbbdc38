import { randomInt, randomUUID } from 'node:crypto';

import type { AuthSession, Directory, NewPackage, NotificationPrefs, Package, User } from '@/apis/generated';

export type FakeAccount = { user: User; password: string; prefs: NotificationPrefs; packages: Package[] };
export type FakeSession = { account: FakeAccount; pushToken?: string | null; unverifiedPhone?: string };
export type SentMessage = { channel: 'push' | 'email' | 'sms'; recipient: string; body: string; packageId?: string };

export type FakeServerState = {
  directory: Directory;
  accounts: Set<FakeAccount>;
  sessionsByToken: Map<string, FakeSession>;
  /** The unused verification code of each email address or phone number. */
  codesByRecipient: Map<string, string>;
  messages: SentMessage[];
};

export const DEFAULT_PASSWORD = 'correct-horse-battery';

export function createState(directory: Directory): FakeServerState {
  return { directory, accounts: new Set(), sessionsByToken: new Map(), codesByRecipient: new Map(), messages: [] };
}

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function createAccount(
  state: FakeServerState,
  fields: Partial<User> = {},
  password = DEFAULT_PASSWORD,
): FakeAccount {
  const user: User = {
    id: randomUUID(),
    customerId: 'K7M2Q9XD',
    name: 'Maya Tremblay',
    email: `shopper${state.accounts.size + 1}@example.com`,
    phone: null,
    phoneVerified: false,
    country: 'US',
    defaultLocationId: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  const prefs = { push: false, email: true, sms: false, pushAvailable: true, smsAvailable: true };
  const account = { user, password, prefs, packages: [] };
  state.accounts.add(account);
  return account;
}

export function createSession(state: FakeServerState, account: FakeAccount): AuthSession {
  const token = randomUUID();
  state.sessionsByToken.set(token, { account });
  return { token, user: account.user };
}

export function createPackage(account: FakeAccount, fields: NewPackage): Package {
  const id = randomUUID();
  const now = new Date().toISOString();
  const savedPackage: Package = {
    ...fields,
    id,
    userId: account.user.id,
    nickname: fields.nickname ?? null,
    status: 'expected',
    pickupCode: null,
    currency: null,
    feeDue: null,
    sizeFee: null,
    storageFee: null,
    dailyStorageFee: null,
    feeDate: null,
    freeStorageEndDate: null,
    holdEndDate: null,
    arrivedAt: null,
    pickedUpAt: null,
    createdAt: now,
    updatedAt: now,
    events: [{ id: randomUUID(), packageId: id, status: 'expected', at: now, note: null }],
  };
  account.packages.push(savedPackage);
  return savedPackage;
}
