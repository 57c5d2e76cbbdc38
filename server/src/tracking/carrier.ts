import {
  hasFedExCheckDigit,
  hasGs1CheckDigit,
  hasLuhnCheckDigit,
  hasModulo7CheckDigit,
  hasUpsWaybillCheckDigit,
} from './checkDigits.ts';

export const CARRIERS = ['UPS', 'FedEx', 'USPS', 'CanadaPost', 'DHL', 'Purolator', 'Other'] as const;

export type Carrier = (typeof CARRIERS)[number];

interface NumberFormat {
  carrier: Carrier;
  pattern: RegExp;
  /** Omitted where `pattern` alone identifies the carrier. */
  hasValidCheckDigit?: (trackingNumber: string) => boolean;
}

/** In order of precedence: a number passes an unrelated check digit one time in ten. */
const NUMBER_FORMATS: NumberFormat[] = [
  { carrier: 'UPS', pattern: /^1Z[A-Z\d]{16}$/ },
  { carrier: 'UPS', pattern: /^[AHJKTV]\d{10}$/, hasValidCheckDigit: hasUpsWaybillCheckDigit },

  // Universal Postal Union S10 numbers end with the issuing country.
  { carrier: 'USPS', pattern: /^[A-Z]{2}\d{9}US$/ },
  { carrier: 'CanadaPost', pattern: /^[A-Z]{2}\d{9}CA$/ },

  { carrier: 'CanadaPost', pattern: /^\d{16}$/, hasValidCheckDigit: hasGs1CheckDigit },

  // Express waybill, piece ID, eCommerce and Paket.
  { carrier: 'DHL', pattern: /^\d{10,11}$/, hasValidCheckDigit: hasModulo7CheckDigit },
  { carrier: 'DHL', pattern: /^(JJD\d{9,10}|J?JD\d{18,24}|JVGL\d{8,20})$/ },
  { carrier: 'DHL', pattern: /^(GM\d[A-Z\d]{9,}|(LX|RX|UV|CN|SG|TH|IN|HK|MY)[A-Z]{0,4}\d{10,}|\d{14})$/ },
  { carrier: 'DHL', pattern: /^00340\d{15}$/, hasValidCheckDigit: hasGs1CheckDigit },

  // Intelligent Mail package barcode. Its 20-digit forms omit an application identifier that the check digit covers.
  { carrier: 'USPS', pattern: /^9[1-5](\d{20}|\d{24}|\d{28})$/ },
  { carrier: 'USPS', pattern: /^\d{20}$/, hasValidCheckDigit: hasGs1CheckDigit },
  { carrier: 'USPS', pattern: /^\d{20}$/, hasValidCheckDigit: (number) => hasGs1CheckDigit(`91${number}`) },
  { carrier: 'FedEx', pattern: /^\d{20}$/, hasValidCheckDigit: (number) => hasGs1CheckDigit(`92${number}`) },

  // FedEx and Purolator both issue 12 digits. Purolator's usual range wins when both check digits pass.
  { carrier: 'Purolator', pattern: /^3[23]\d{10}$/, hasValidCheckDigit: hasLuhnCheckDigit },
  { carrier: 'FedEx', pattern: /^\d{12}$/, hasValidCheckDigit: hasFedExCheckDigit },
  { carrier: 'Purolator', pattern: /^[0-6]\d{11}$/, hasValidCheckDigit: hasLuhnCheckDigit },
  { carrier: 'Purolator', pattern: /^[A-Z]{3}\d{9}$/ },

  // Ground, Ground shipping container code, the two full label barcodes and the door tag.
  {
    carrier: 'FedEx',
    pattern: /^(96\d{5})?\d{15}$/,
    hasValidCheckDigit: (number) => hasGs1CheckDigit(number.slice(-15)),
  },
  { carrier: 'FedEx', pattern: /^\d{18}$/, hasValidCheckDigit: (number) => hasGs1CheckDigit(number.slice(2)) },
  { carrier: 'FedEx', pattern: /^\d{34}$/, hasValidCheckDigit: (number) => hasFedExCheckDigit(number.slice(-14)) },
  { carrier: 'FedEx', pattern: /^3\d{31}$/, hasValidCheckDigit: (number) => hasFedExCheckDigit(number.slice(16, 28)) },
  { carrier: 'FedEx', pattern: /^DT\d{12}$/ },
];

/** `trackingNumber` is a result of `normalizeTrackingNumber`. Returns 'Other' when no format matches. */
export function detectCarrier(trackingNumber: string): Carrier {
  const format = NUMBER_FORMATS.find(
    ({ pattern, hasValidCheckDigit }) => pattern.test(trackingNumber) && (hasValidCheckDigit?.(trackingNumber) ?? true),
  );
  return format?.carrier ?? 'Other';
}
