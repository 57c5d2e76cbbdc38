import type { Country } from '../../src/locations/schemas.ts';
import type { LocationRow } from '../../src/locations/table.ts';
import type { BusinessType } from './businessTypes.ts';
import type { Random } from './random.ts';
import type { Site } from './sites.ts';
import { ENGLISH_BRANDS, ENGLISH_STREETS, FRENCH_BRANDS, FRENCH_STREETS, STREETS_BY_CITY } from './vocabulary.ts';

type Terms = Pick<
  LocationRow,
  'currency' | 'smallFee' | 'mediumFee' | 'largeFee' | 'dailyStorageFee' | 'freeStorageDays' | 'holdDays'
>;

const POSTAL_CODE_LETTERS = [...'ABCEGHJKLMNPRSTVWXYZ'];

export function generateName(site: Site, businessType: BusinessType, random: Random): string {
  if (site.region === 'QC') return `${random.pickItem(businessType.frenchNames)} ${random.pickItem(FRENCH_BRANDS)}`;
  return `${site.district || random.pickItem(ENGLISH_BRANDS)} ${random.pickItem(businessType.englishNames)}`;
}

export function generateStreet({ city, region }: Site, random: Random): string {
  const streets = STREETS_BY_CITY[`${city}, ${region}`] ?? (region === 'QC' ? FRENCH_STREETS : ENGLISH_STREETS);
  return `${random.nextInteger(12, 1999)} ${random.pickItem(streets)}`;
}

export function completePostalCode({ postalCode }: Site, random: Random): string {
  if (postalCode.length > 3) return postalCode;
  return `${postalCode} ${random.nextInteger(1, 4)}${random.pickItem(POSTAL_CODE_LETTERS)}${random.nextInteger(1, 9)}`;
}

/** 555-0100 to 555-0199 are reserved for fiction in every area code. */
export function generatePhone({ areaCode }: Site, random: Random): string {
  return `+1${areaCode}5550${random.nextInteger(100, 199)}`;
}

export function generateTerms(country: Country, random: Random): Terms {
  const smallFee = random.pickItem([2.5, 3, 3, 3.5, 3.75, 4, 4, 4.5, 5]) + (country === 'CA' ? 1 : 0);
  const mediumFee = smallFee + random.pickItem([2, 2.5, 3]);
  const largeFee = mediumFee + random.pickItem([3, 4, 5, 6]);
  return {
    currency: country === 'CA' ? 'CAD' : 'USD',
    smallFee: smallFee.toFixed(2),
    mediumFee: mediumFee.toFixed(2),
    largeFee: largeFee.toFixed(2),
    dailyStorageFee: random.pickItem(['0.50', '0.75', '1.00', '1.00', '1.50', '2.00']),
    freeStorageDays: random.pickItem([5, 7, 7, 10, 14]),
    holdDays: random.pickItem([21, 30, 30, 45]),
  };
}
