import { parsePhoneNumberFromString, type CountryCode, type NumberType } from 'libphonenumber-js/max';

import { normalizeIdentifier } from '../http/fields.ts';

/** Canada, the US and its territories. The Caribbean countries that share +1 are a common target of toll fraud. */
const ALLOWED_COUNTRIES: CountryCode[] = ['CA', 'US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const ALLOWED_TYPES: NumberType[] = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Returns `input` in E.164, or null unless it can be a US or Canadian mobile number. */
export function normalizeMobileNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(normalizeIdentifier(input), 'US');
  if (phoneNumber?.country === undefined || phoneNumber.ext !== undefined) return null;
  const isAllowed = ALLOWED_COUNTRIES.includes(phoneNumber.country) && ALLOWED_TYPES.includes(phoneNumber.getType());
  return isAllowed ? phoneNumber.number : null;
}
