import { listScanCandidates } from '../tracking/trackingNumber.ts';

/**
 * Returns the innermost number that `trackingNumber` embeds, which a label's barcode and its printed number share.
 * The result is stored, so a change to `listScanCandidates` needs a migration of `packages.canonical_number`.
 */
export function getCanonicalNumber(trackingNumber: string): string {
  const embeddedNumber = listScanCandidates(trackingNumber).find(({ length }) => length < trackingNumber.length);
  return embeddedNumber === undefined ? trackingNumber : getCanonicalNumber(embeddedNumber);
}
