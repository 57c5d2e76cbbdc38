import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildNotification } from '../../../tests/packageNotification.ts';
import type { NotificationKind } from './packageNotification.ts';
import { composePackageSms } from './packageSms.ts';
import { HEADINGS } from './packageText.ts';

const SINGLE_SEGMENT_PATTERN = /^[ -Za-z_£$¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]{1,160}$/;

it('names the location, the fee, the deadline and the code of an arrival', () => {
  expect(composePackageSms(buildNotification())).toBe(
    'Holdpoint: Hiking boots arrived at Tyee Parcel Stop. Fee US$7.00. Pick up by Feb 8. Code 047593',
  );
});

it('fits one GSM-7 segment for any nickname and a location name of 40 characters', () => {
  const kinds = fc.constantFrom(...(Object.keys(HEADINGS) as NotificationKind[]));
  const nicknames = fc.oneof(fc.string({ maxLength: 60, size: 'max' }), fc.string({ unit: 'grapheme', maxLength: 60 }));
  const locationName = 'Dépanneur l’Étoile de la Côte-des-Neiges';

  fc.assert(
    fc.property(kinds, nicknames, (kind, nickname) => {
      const notification = buildNotification({
        kind,
        nickname,
        locationName,
        feeDue: '123.50',
        holdEndDate: '2027-02-28',
      });
      expect(composePackageSms(notification)).toMatch(SINGLE_SEGMENT_PATTERN);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('shortens a nickname that does not fit', () => {
  const notification = buildNotification({
    nickname: 'Replacement filter cartridges for the basement dehumidifier',
    locationName: 'Point Roberts Hardware and Marine Supply',
  });

  expect(composePackageSms(notification)).toMatch(
    /: Replacement filter .*\.\.\. arrived at Point Roberts Hardware and Marine Supply\./,
  );
});

it('names the package by its tracking number when the nickname has no GSM-7 form', () => {
  expect(composePackageSms(buildNotification({ nickname: '登山靴' }))).toContain('UPS package ending 6784 arrived');
});

it('keeps a location name that has no GSM-7 form', () => {
  expect(composePackageSms(buildNotification({ locationName: '大華 Market' }))).toContain('at 大華 Market.');
});
