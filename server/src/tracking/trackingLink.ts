import type { Carrier } from './carrier.ts';

export interface TrackingLink {
  carrier: Carrier;
  /** The number as the link spells it, not yet normalized. */
  numberText: string;
}

interface LinkFormat {
  carrier: Carrier;
  domains: string[];
  /** Matches what follows the host; group 1 is the number. */
  numberPattern: RegExp;
}

const LINK_FORMATS: LinkFormat[] = [
  {
    carrier: 'UPS',
    domains: ['ups.com'],
    numberPattern: /[?&;](?:tracknums?|trackingnumber|inquirynumber1?)=([^&#]+)/i,
  },
  {
    carrier: 'FedEx',
    domains: ['fedex.com'],
    numberPattern: /[?&;](?:trknbr|tracknumbers?|tracknumber_list|trackingnumbers?)=([^&#]+)/i,
  },
  {
    carrier: 'USPS',
    domains: ['usps.com'],
    numberPattern: /(?:[?&;](?:tlabels|qtc_tlabels1|(?:str)?origtracknum)=|^\/tracking\/(?=[a-z]{0,2}\d))([^&#?/]+)/i,
  },
  {
    carrier: 'CanadaPost',
    domains: ['canadapost-postescanada.ca', 'canadapost.ca', 'postescanada.ca'],
    numberPattern: /(?:[?&;](?:searchfor|trackingnumber)=|#\/details\/)([^&#?/]+)/i,
  },
  {
    carrier: 'DHL',
    domains: ['dhl.com', 'dhl.de', 'express.dhl', 'logistics.dhl', 'dhlecs.com', 'dhlglobalmail.com'],
    numberPattern: /(?:[?&;](?:tracking-id|awb|trackingnumber|piececode|idc)|\/results\?id)=([^&#]+)/i,
  },
  {
    carrier: 'Purolator',
    domains: ['purolator.com'],
    numberPattern: /[?&;](?:pins?|searchvalue)=([^&#]+)/i,
  },
];

// A pattern instead of `URL`, because the link may lack its scheme or be part of a sentence.
const LINK_PATTERN = /(?:^|[\s<("'])(?:https?:\/\/)?((?:[a-z\d-]+\.)+[a-z]{2,})([/?#][^\s>)"']*)/i;
const PERCENT_ESCAPE_PATTERN = /%([\da-f]{2})/gi;

/** Decodes byte by byte, which suffices for ASCII and, unlike `decodeURIComponent`, never throws. */
function decodeQueryValue(value: string): string {
  return value
    .replace(/\+/g, ' ')
    .replace(PERCENT_ESCAPE_PATTERN, (_escape, hexCode: string) => String.fromCharCode(parseInt(hexCode, 16)));
}

/** Parses the first link in `text`. Returns null unless it is a carrier's tracking page with a number. */
export function parseTrackingLink(text: string): TrackingLink | null {
  const [, host = '', pathAndQuery = ''] = LINK_PATTERN.exec(text) ?? [];
  const dottedHost = `.${host.toLowerCase()}`;
  const format = LINK_FORMATS.find(({ domains }) => domains.some((domain) => dottedHost.endsWith(`.${domain}`)));
  const encodedNumber = format?.numberPattern.exec(pathAndQuery)?.[1];
  if (format === undefined || encodedNumber === undefined) {
    return null;
  }
  return { carrier: format.carrier, numberText: decodeQueryValue(encodedNumber) };
}
