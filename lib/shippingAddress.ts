import type { Country, Location, User } from '@/apis/generated';

type Recipient = Pick<User, 'name' | 'customerId'>;

export type ShippingAddress = {
  nameLine: string;
  careOfLine: string;
  customerIdLine: string;
  streetLine: string;
  cityLine: string;
  countryLine: string;
};

export type CheckoutField = { label: string; value: string };

// USPS marks a receiving agency's customer number with "#". Canada Post forbids "#" and puts two spaces before
// the postal code.
const ADDRESS_FORMATS = {
  US: { idPrefix: '#', postalSeparator: ' ', countryName: 'USA', regionLabel: 'State', postalLabel: 'ZIP code' },
  CA: {
    idPrefix: 'ID ',
    postalSeparator: '  ',
    countryName: 'Canada',
    regionLabel: 'Province',
    postalLabel: 'Postal code',
  },
} satisfies Record<Country, Record<string, string>>;

export function formatCityLine({ city, region, postalCode, country }: Location): string {
  return `${city}, ${region}${ADDRESS_FORMATS[country].postalSeparator}${postalCode}`;
}

export function buildShippingAddress(recipient: Recipient, location: Location): ShippingAddress {
  const { idPrefix, countryName } = ADDRESS_FORMATS[location.country];
  return {
    nameLine: recipient.name,
    careOfLine: `c/o ${location.name}`,
    customerIdLine: `${idPrefix}${recipient.customerId}`,
    streetLine: location.street,
    cityLine: formatCityLine(location),
    countryLine: countryName,
  };
}

export function formatShippingAddress(address: ShippingAddress): string {
  const { nameLine, careOfLine, customerIdLine, streetLine, cityLine, countryLine } = address;
  return [nameLine, careOfLine, customerIdLine, streetLine, cityLine, countryLine].join('\n');
}

/** The customer ID is also appended to the last name, because shipping labels often omit address line 2. */
export function buildCheckoutFields(recipient: Recipient, location: Location): CheckoutField[] {
  const { regionLabel, postalLabel } = ADDRESS_FORMATS[location.country];
  const address = buildShippingAddress(recipient, location);
  const [firstName = '', ...otherNames] = recipient.name.trim().split(/\s+/);
  return [
    { label: 'First name', value: firstName },
    { label: 'Last name', value: [...otherNames, recipient.customerId].join(' ') },
    { label: 'Company', value: location.name },
    { label: 'Address line 1', value: address.streetLine },
    { label: 'Address line 2', value: address.customerIdLine },
    { label: 'City', value: location.city },
    { label: regionLabel, value: location.region },
    { label: postalLabel, value: location.postalCode },
    { label: 'Country', value: address.countryLine },
  ];
}
