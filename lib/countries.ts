import type { Country } from '@/apis/generated';

export const COUNTRY_NAMES: Record<Country, string> = { US: 'United States', CA: 'Canada' };

/** `locale` is a BCP 47 tag, such as `fr-CA`. */
export function getCountryOfLocale(locale: string): Country {
  return locale.split('-').includes('CA') ? 'CA' : 'US';
}
