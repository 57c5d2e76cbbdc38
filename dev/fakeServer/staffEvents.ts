import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { Package } from '@/apis/generated';

import { type FakeAccount, type FakeServerState, generateCode, type SentMessage } from './state';

export type StaffStatus = 'arrived' | 'picked_up' | 'returned';

/** The fake has no fee rules, so a test passes the fees and dates that it needs. */
export type StaffEventDetails = Partial<Package> & { note?: string };

function getDateAfter(dayCount: number): string {
  return addDays(new Date(), dayCount).toISOString().slice(0, 10);
}

function getStatusFields(status: StaffStatus, at: string): Partial<Package> {
  switch (status) {
    case 'arrived':
      return {
        arrivedAt: at,
        pickupCode: generateCode(),
        currency: 'USD',
        feeDue: '7.00',
        sizeFee: '7.00',
        storageFee: '0.00',
        dailyStorageFee: '1.00',
        feeDate: getDateAfter(0),
        freeStorageEndDate: getDateAfter(14),
        holdEndDate: getDateAfter(30),
      };
    case 'picked_up':
      return { pickedUpAt: at, pickupCode: null, feeDate: null };
    case 'returned':
      return { feeDue: '0.00', pickupCode: null, feeDate: null };
  }
}

function listRecipients(state: FakeServerState, account: FakeAccount): Pick<SentMessage, 'channel' | 'recipient'>[] {
  const { user, prefs } = account;
  const pushTokens = [...state.sessionsByToken.values()].flatMap((session) =>
    session.account === account ? (session.pushToken ?? []) : [],
  );
  const recipients: Pick<SentMessage, 'channel' | 'recipient'>[] = [
    ...pushTokens.map((recipient) => ({ channel: 'push' as const, recipient })),
    { channel: 'email', recipient: user.email },
    { channel: 'sms', recipient: user.phone ?? '' },
  ];
  return recipients.filter(({ channel }) => prefs[channel]);
}

export function emitStaffEvent(
  state: FakeServerState,
  savedPackage: Package,
  status: StaffStatus,
  { note, ...fields }: StaffEventDetails = {},
): Package {
  const account = [...state.accounts].find(({ user }) => user.id === savedPackage.userId);
  const at = new Date().toISOString();

  savedPackage.events.push({ id: randomUUID(), packageId: savedPackage.id, status, at, note: note ?? null });
  for (const recipient of account ? listRecipients(state, account) : []) {
    state.messages.push({ ...recipient, body: `Package ${status}`, packageId: savedPackage.id });
  }
  return Object.assign(savedPackage, { status, updatedAt: at }, getStatusFields(status, at), fields);
}
