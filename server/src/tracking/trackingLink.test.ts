import { expect, it } from 'vitest';

import { parseTrackingLink } from './trackingLink.ts';

it.each([
  ['UPS', 'https://www.ups.com/track?loc=en_US&tracknum=12345678&requester=ST/trackdetails'],
  ['UPS', 'http://wwwapps.ups.com/WebTracking/processInputRequest?InquiryNumber1=12345678'],
  ['FedEx', 'https://www.fedex.com/fedextrack/?trknbr=12345678&trkqual=2460~12345678~FX'],
  ['FedEx', 'https://www.fedex.com/apps/fedextrack/?action=track&amp;tracknumbers=12345678'],
  ['USPS', 'https://tools.usps.com/go/TrackConfirmAction?tRef=fullpage&tLabels=12345678'],
  ['USPS', 'https://tools.usps.com/go/TrackConfirmAction_input?qtc_tLabels1=12345678'],
  ['USPS', 'https://tools.usps.com/tracking/12345678'],
  ['CanadaPost', 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor=12345678'],
  ['CanadaPost', 'https://www.canadapost-postescanada.ca/track-reperage/fr#/details/12345678'],
  ['DHL', 'https://www.dhl.com/ca-en/home/tracking.html?tracking-id=12345678&submit=1'],
  ['DHL', 'https://mydhl.express.dhl/us/en/tracking.html#/results?id=12345678'],
  ['Purolator', 'https://www.purolator.com/en/shipping/tracker?pin=12345678'],
  ['Purolator', 'purolator.com/en/shipping/tracker?searchValue=12345678'],
  ['UPS', 'Track it here: <HTTPS://WWW.UPS.COM/TRACK?TRACKNUM=12345678> Thanks!'],
])('reads the %s link %s', (carrier, text) => {
  expect(parseTrackingLink(text)).toEqual({ carrier, numberText: '12345678' });
});

it('decodes the spaces of a grouped number', () => {
  expect(parseTrackingLink('https://www.fedex.com/?trknbr=7700%200012+3455')?.numberText).toBe('7700 0012 3455');
});

it.each([
  'https://groups.com/track?tracknum=12345678',
  'https://ups.com.shop.example/track?tracknum=12345678',
  'https://shop.example/ups.com/track?tracknum=12345678',
  'https://www.ups.com/track?tracknum=',
  '12345678',
])('returns null for %s', (text) => {
  expect(parseTrackingLink(text)).toBeNull();
});
