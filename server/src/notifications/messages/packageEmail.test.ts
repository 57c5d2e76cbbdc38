import { describe, expect, it } from 'vitest';

import { buildNotification } from '../../../tests/packageNotification.ts';
import { composePackageEmail } from './packageEmail.ts';

describe.each(['text', 'html'] as const)('the %s part of an arrival', (part) => {
  it.each([
    'Tyee Parcel Stop',
    '480 Tyee Dr, Point Roberts, WA 98281',
    '(360) 555-0142',
    'US$7.00',
    'Saturday, Jan 23',
    'Monday, Feb 8',
    '047593',
    'holdpoint://package/package-1',
  ])('contains %s', (expected) => {
    expect(composePackageEmail(buildNotification())[part]).toContain(expected);
  });
});

it('names the package and not the code in the subject', () => {
  expect(composePackageEmail(buildNotification()).subject).toBe('Ready for pickup: Hiking boots');
});

it.each(['nickname', 'note', 'locationName'])('escapes markup in %s', (field) => {
  const { html } = composePackageEmail(buildNotification({ [field]: '<b>"Tom" & Co</b>' }));

  expect(html).toContain('&lt;b&gt;&quot;Tom&quot; &amp; Co&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

it('leaves the text part unescaped', () => {
  expect(composePackageEmail(buildNotification({ nickname: 'Tom & Co <3' })).text).toContain('Tom & Co <3');
});

it('omits the storage terms when storage costs nothing', () => {
  expect(composePackageEmail(buildNotification({ dailyStorageFee: '0.00' })).text).not.toContain('Free storage');
});

it('omits the storage terms when storage is free for the whole hold period', () => {
  const notification = buildNotification({ freeStorageEndDate: '2027-02-08', holdEndDate: '2027-02-08' });

  expect(composePackageEmail(notification).text).not.toContain('Free storage');
});

it('omits the deadline and the directions once the package has left the location', () => {
  const { text } = composePackageEmail(buildNotification({ kind: 'picked_up', pickupCode: null }));

  expect(text).not.toMatch(/Pick up by|Get directions/);
});
