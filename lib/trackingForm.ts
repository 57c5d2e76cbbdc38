import { z } from 'zod';

import type { Carrier } from '@/apis/generated';
import { zCarrier, zNickname } from '@/apis/generated/zod.gen';
import { detectCarrier } from '@/server/src/tracking/carrier';
import { parseTrackingLink } from '@/server/src/tracking/trackingLink';
import { normalizeTrackingNumber } from '@/server/src/tracking/trackingNumber';

import { CARRIER_NAMES } from './carriers';
import type { PackageDraft } from './pendingPackage';

/** `input` is the text of the tracking number field. A link names its carrier, so it overrides the number's format. */
export function guessCarrier(input: string): Carrier | null {
  const trackingNumber = normalizeTrackingNumber(input);
  return trackingNumber === null ? null : (parseTrackingLink(input)?.carrier ?? detectCarrier(trackingNumber));
}

export function describeCarrierGuess(input: string): string | null {
  const carrier = guessCarrier(input);
  if (carrier === null || carrier === 'Other') return null;
  return parseTrackingLink(input)
    ? `Found ${CARRIER_NAMES[carrier]} number ${normalizeTrackingNumber(input)}`
    : `Looks like a ${CARRIER_NAMES[carrier]} number`;
}

function describeInvalidInput(input: string): string {
  if (input.trim() === '') return 'Enter a tracking number.';
  if (/https?:|www\./i.test(input)) return 'That isn’t a carrier’s tracking link. Paste the tracking number instead.';
  return 'A tracking number has 8 to 40 letters and digits.';
}

export const trackingFormSchema = z
  .object({
    trackingNumber: z
      .string()
      .refine(normalizeTrackingNumber, { error: ({ input }) => describeInvalidInput(String(input)) }),
    /** Null until the user overrides the guess. */
    chosenCarrier: zCarrier.nullable(),
    nickname: z
      .string()
      .trim()
      .refine((nickname) => zNickname.safeParse(nickname).success, `Use ${zNickname.maxLength} characters or fewer.`),
    locationId: z.string().min(1, 'Choose where this package is going.'),
  })
  .transform(({ trackingNumber, chosenCarrier, nickname, locationId }): PackageDraft => ({
    trackingNumber: normalizeTrackingNumber(trackingNumber) ?? trackingNumber,
    carrier: chosenCarrier ?? guessCarrier(trackingNumber) ?? 'Other',
    nickname: nickname || null,
    locationId,
  }));

export type TrackingFormValues = z.input<typeof trackingFormSchema>;
