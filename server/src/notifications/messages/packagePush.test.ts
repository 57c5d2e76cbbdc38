import { expect, it } from 'vitest';

import { buildNotification } from '../../../tests/packageNotification.ts';
import type { NotificationKind } from './packageNotification.ts';
import { composePackagePush } from './packagePush.ts';
import { HEADINGS } from './packageText.ts';

it('names the location, the fee and the deadline of an arrival', () => {
  expect(composePackagePush(buildNotification({ currency: 'CAD' }))).toEqual({
    title: 'Ready for pickup',
    body: 'Hiking boots arrived at Tyee Parcel Stop. Fee CA$7.00. Pick up by Feb 8.',
  });
});

it('names the last free day and the daily fee in a free storage reminder', () => {
  expect(composePackagePush(buildNotification({ kind: 'free_storage_ending' })).body).toContain(
    'Storage is free through Jan 23, then US$1.00 a day.',
  );
});

it.each([
  ['CanadaPost', 'Canada Post package ending 6784 arrived'],
  ['Other', 'Package ending 6784 arrived'],
] as const)('names a %s package without a nickname by its tracking number', (carrier, expected) => {
  expect(composePackagePush(buildNotification({ carrier, nickname: null })).body).toContain(expected);
});

it.each(Object.keys(HEADINGS) as NotificationKind[])(
  'omits the pickup code from %s, even if the note has it',
  (kind) => {
    const push = composePackagePush(buildNotification({ kind, pickupCode: '047593', note: 'Code is 047593' }));

    expect(JSON.stringify(push)).not.toContain('047593');
  },
);
