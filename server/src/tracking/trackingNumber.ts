import { detectCarrier } from './carrier.ts';
import { hasGs1CheckDigit } from './checkDigits.ts';
import { INVISIBLE_CHARACTER_PATTERN } from './invisibleCharacters.ts';
import { parseTrackingLink } from './trackingLink.ts';

const MAX_INPUT_LENGTH = 2000;
const VALID_NUMBER_PATTERN = /^[A-Za-z\d]{8,40}$/;

/** What an email prints before the number: "UPS tracking number:", "Tracking #". */
const LABEL_PATTERN =
  /^((ups|fedex|usps|canada post|dhl|purolator)[\s:]+)?(tracking\s*(number|no\b\.?|id\b|code\b)?)?[\s:#]*/i;
const SURROUNDING_PUNCTUATION_PATTERN = /^[\s"'“‘(<[]+|[\s"'”’)>\].,;]+$/g;
/** A scanner emits this control character between the fields of a GS1 barcode. */
const GS1_FIELD_SEPARATOR = '\u001D';
const GROUP_SEPARATOR_PATTERN = /[\s.\u2010-\u2015\u2212-]/g;
/** Leading or trailing words, or a host name, which would pass as a number once its separators were removed. */
const NON_NUMBER_TEXT_PATTERN = /^([a-z]{2,}\s+[a-z]{2,}|[a-z]{5,})\s|\s[a-z]{3,}$|^www\.|[a-z]\.(com|net|org|ca)$/i;

/** Application identifier 420 and a ZIP or ZIP+4; group 1 is the tracking number. */
const USPS_ROUTED_BARCODE_PATTERNS = [/^420\d{5}(9[1-5]\d{20}(?:\d{4})?)$/, /^420\d{9}(9[1-5]\d{20}(?:\d{4})?)$/];

/** The Express, legacy Express and Ground label barcodes; group 1 is the tracking number. */
const FEDEX_BARCODE_PATTERNS = [/^\d{22}(\d{12})$/, /^3\d{15}(\d{12})\d{4}$/, /^96\d{5}(\d{15})$/];

function listCapturedNumbers(barcode: string, patterns: RegExp[]): string[] {
  return patterns.flatMap((pattern) => pattern.exec(barcode)?.[1] ?? []);
}

/** Whitespace usually groups one number, but it separates two when both sides are numbers of a carrier. */
function isNumberList(text: string): boolean {
  return text.split(/\s+/).filter((group) => detectCarrier(group.toUpperCase()) !== 'Other').length > 1;
}

function removeUspsRoutingPrefix(barcode: string): string {
  return listCapturedNumbers(barcode, USPS_ROUTED_BARCODE_PATTERNS).find(hasGs1CheckDigit) ?? barcode;
}

/**
 * Returns the 8–40 uppercase letters and digits of a typed, pasted or scanned number or of a carrier's tracking link,
 * or null when `input` is neither.
 */
export function normalizeTrackingNumber(input: string): string | null {
  if (input.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const visibleText = input.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
  const numberText = (parseTrackingLink(visibleText)?.numberText ?? visibleText)
    .replace(LABEL_PATTERN, '')
    .replace(SURROUNDING_PUNCTUATION_PATTERN, '');
  const compactNumber = numberText.replace(GS1_FIELD_SEPARATOR, '').replace(GROUP_SEPARATOR_PATTERN, '');
  if (
    NON_NUMBER_TEXT_PATTERN.test(numberText) ||
    isNumberList(numberText) ||
    !VALID_NUMBER_PATTERN.test(compactNumber)
  ) {
    return null;
  }
  return removeUspsRoutingPrefix(compactNumber.toUpperCase());
}

/**
 * Lists the numbers under which a shopper may have saved the package whose label scans as `scannedNumber`, a result of
 * `normalizeTrackingNumber`. The first is the number printed on the label.
 */
export function listScanCandidates(scannedNumber: string): [string, ...string[]] {
  const [embeddedNumber] = listCapturedNumbers(scannedNumber, FEDEX_BARCODE_PATTERNS);
  if (embeddedNumber !== undefined && detectCarrier(scannedNumber) === 'FedEx') {
    return [embeddedNumber, scannedNumber];
  }
  // FedEx Ground Economy and older USPS services show the shopper the barcode without its application identifier.
  if (/^9[12]\d{20}$/.test(scannedNumber)) {
    return [scannedNumber, scannedNumber.slice(2)];
  }
  // One ZIP+4 in 200 passes as the start of a 26-digit USPS number, so normalization cannot remove it.
  if (/^9[1-5]\d{2}9[1-5]\d{20}$/.test(scannedNumber)) {
    return [scannedNumber, scannedNumber.slice(4)];
  }
  return [scannedNumber];
}
