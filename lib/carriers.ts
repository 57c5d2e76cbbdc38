import type { Carrier } from '@/apis/generated';

export const CARRIER_NAMES: Record<Carrier, string> = {
  UPS: 'UPS',
  FedEx: 'FedEx',
  USPS: 'USPS',
  CanadaPost: 'Canada Post',
  DHL: 'DHL',
  Purolator: 'Purolator',
  Other: 'Other',
};

const TRACKING_URL_PREFIXES: Record<Exclude<Carrier, 'Other'>, string> = {
  UPS: 'https://www.ups.com/track?tracknum=',
  FedEx: 'https://www.fedex.com/fedextrack/?trknbr=',
  USPS: 'https://tools.usps.com/go/TrackConfirmAction?tLabels=',
  CanadaPost: 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=',
  DHL: 'https://www.dhl.com/us-en/home/tracking.html?submit=1&tracking-id=',
  Purolator: 'https://www.purolator.com/en/shipping/tracker?pin=',
};

export function buildTrackingUrl(carrier: Carrier, trackingNumber: string): string | null {
  return carrier === 'Other' ? null : TRACKING_URL_PREFIXES[carrier] + encodeURIComponent(trackingNumber);
}
