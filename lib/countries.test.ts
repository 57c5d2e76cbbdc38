import { getCountryOfLocale } from './countries';

it.each([
  ['fr-CA', 'CA'],
  ['zh-Hans-CA', 'CA'],
  ['en-US-u-ca-gregory', 'US'],
  ['en', 'US'],
])('maps %s to %s', (locale, expectedCountry) => {
  expect(getCountryOfLocale(locale)).toBe(expectedCountry);
});
