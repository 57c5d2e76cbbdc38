import { buildCheckoutFields, buildShippingAddress, formatShippingAddress } from '@/lib/shippingAddress';
import { buildLocation } from '@/tests/support/locationBuilders';

const RECIPIENT = { name: 'Maya Tremblay', customerId: 'K7M2Q9XD' };

function buildUsLocation() {
  return buildLocation({
    name: 'Tyee Parcel Stop',
    street: '480 Tyee Dr',
    city: 'Point Roberts',
    region: 'WA',
    postalCode: '98281',
    country: 'US',
  });
}

function buildCanadianLocation() {
  return buildLocation({
    name: 'Gastown News',
    street: '12 Water St',
    city: 'Vancouver',
    region: 'BC',
    postalCode: 'V6B 1A5',
    country: 'CA',
  });
}

describe('formatShippingAddress', () => {
  it('follows the USPS form at a US location', () => {
    expect(formatShippingAddress(buildShippingAddress(RECIPIENT, buildUsLocation()))).toBe(
      'Maya Tremblay\nc/o Tyee Parcel Stop\n#K7M2Q9XD\n480 Tyee Dr\nPoint Roberts, WA 98281\nUSA',
    );
  });

  it('follows the Canada Post form at a Canadian location', () => {
    expect(formatShippingAddress(buildShippingAddress(RECIPIENT, buildCanadianLocation()))).toBe(
      'Maya Tremblay\nc/o Gastown News\nID K7M2Q9XD\n12 Water St\nVancouver, BC  V6B 1A5\nCanada',
    );
  });
});

describe('buildCheckoutFields', () => {
  it.each([
    ['Maya Tremblay', 'Maya', 'Tremblay K7M2Q9XD'],
    [' Ana  de la Cruz ', 'Ana', 'de la Cruz K7M2Q9XD'],
    ['Sukarno', 'Sukarno', 'K7M2Q9XD'],
  ])('splits %j and appends the customer ID to the last name', (name, firstName, lastName) => {
    expect(buildCheckoutFields({ ...RECIPIENT, name }, buildUsLocation()).slice(0, 2)).toEqual([
      { label: 'First name', value: firstName },
      { label: 'Last name', value: lastName },
    ]);
  });

  it('puts the customer ID line in address line 2', () => {
    expect(buildCheckoutFields(RECIPIENT, buildUsLocation())).toContainEqual({
      label: 'Address line 2',
      value: '#K7M2Q9XD',
    });
  });

  it('uses Canadian field names at a Canadian location', () => {
    expect(buildCheckoutFields(RECIPIENT, buildCanadianLocation()).slice(-3)).toEqual([
      { label: 'Province', value: 'BC' },
      { label: 'Postal code', value: 'V6B 1A5' },
      { label: 'Country', value: 'Canada' },
    ]);
  });
});
