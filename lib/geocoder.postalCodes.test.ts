import { geocodeQuery } from './geocoder';

const getLabels = (query: string) => geocodeQuery(query).map(({ label }) => label);

describe('a ZIP code', () => {
  it('returns its label and centroid', () => {
    expect(geocodeQuery('10001')).toEqual([
      {
        label: '10001 · New York, NY',
        lat: expect.closeTo(40.75, 1),
        lon: expect.closeTo(-74, 1),
        isApproximate: false,
      },
    ]);
  });

  it.each([
    '04619',
    '04619-1234',
    '04619 1234',
    '046191234',
    '04619–1234',
    'O4619',
    '046l9',
    '０４６１９',
    '\u202A046\u200B19\u202C\u00A0',
    '04619, USA',
    'ZIP 04619',
  ])('finds Calais for %j', (query) => {
    expect(getLabels(query)).toEqual(['04619 · Calais, ME']);
  });

  it.each([
    ['00901', '00901 · San Juan, PR'],
    ['96799', '96799 · Pago Pago, AS'],
    ['96910', '96910 · Hagåtña, GU'],
  ])('covers the territory of %s', (query, expectedLabel) => {
    expect(getLabels(query)).toEqual([expectedLabel]);
  });
});

describe('a Canadian postal code', () => {
  it.each(['H2Y 1B5', 'h2y1b5', 'H2Y-1B5', 'h2y', 'H2Y  1B5 Canada', 'H2Y IB5', 'H2 Y1 B5', 'Ｈ２Ｙ　１Ｂ５'])(
    'finds the H2Y area of Montréal for %j',
    (query) => {
      expect(getLabels(query)).toEqual(['H2Y · Montréal, QC']);
    },
  );

  it.each(['KOA 1AO', 'KOA'])('reads the letter O in %j as zero', (query) => {
    expect(getLabels(query)).toEqual(['K0A · Almonte, ON']);
  });

  it('is approximate when rural', () => {
    expect(geocodeQuery('T0E 1E0')).toMatchObject([{ isApproximate: true }]);
  });

  it('is not approximate when urban', () => {
    expect(geocodeQuery('V6B 1A1')).toMatchObject([{ isApproximate: false }]);
  });

  it.each([
    { fault: 'has no latitude', code: 'E2H', town: 'Saint John, NB', lat: 45.27, lon: -66.06 },
    { fault: 'is misplaced', code: 'V9G', town: 'Ladysmith, BC', lat: 48.99, lon: -123.82 },
    { fault: 'is absent', code: 'V9Z', town: 'Sooke, BC', lat: 48.37, lon: -123.73 },
    { fault: 'has lost its accents', code: 'G5R', town: 'Rivière-du-Loup, QC', lat: 47.83, lon: -69.54 },
  ])('corrects $code, which $fault in the source data', ({ code, town, lat, lon }) => {
    expect(geocodeQuery(code)).toMatchObject([
      { label: `${code} · ${town}`, lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1) },
    ]);
  });
});

describe('an address', () => {
  it.each([
    'Blaine WA 98230',
    'Blaine, WA98230',
    '98230 Blaine',
    '98230 Washington',
    '12345 H St, Blaine, WA 98230-1234, United States',
    'Maya Tremblay\n812 H St\nBlaine WA 98230\nUSA',
  ])('uses the ZIP code in %j', (query) => {
    expect(getLabels(query)).toEqual(['98230 · Blaine, WA']);
  });

  it.each(['Vancouver BC  V6B 1A1', 'V6B 1A1, Vancouver', 'Vancouver, B.C., Canada V6B1A1'])(
    'uses the postal code in %j',
    (query) => {
      expect(getLabels(query)).toEqual(['V6B · Vancouver, BC']);
    },
  );

  it.each(['12345 H St, Blaine, WA', '812 H St, Apt 4, Blaine WA', 'Blaine WA 982', 'Blaine WA 00000'])(
    'uses the city in %j, which has no known code',
    (query) => {
      expect(getLabels(query)).toEqual(['Blaine, WA']);
    },
  );

  it('offers both places when the city contradicts the code', () => {
    expect(getLabels('Blaine WA 10001')).toEqual(['10001 · New York, NY', 'Blaine, WA']);
  });

  it('does not read a city and state as a Canadian code', () => {
    expect(getLabels('48374 Novi MI')).toEqual(['48374 · Novi, MI']);
  });
});

it.each([
  ['a ZIP code without its leading zero', '4619'],
  ['six digits', '100011'],
  ['an unassigned ZIP code', '00000'],
  ['a military ZIP code', '09012'],
  ['the reserved code H0H', 'H0H 0H0'],
  ['a British postcode', 'SW1A 1AA'],
  ['a house number that is also a ZIP code', '12345 Main St'],
  ['the start of a city name that resembles L0S', 'los'],
])('does not recognise %s', (_description, query) => {
  expect(geocodeQuery(query)).toEqual([]);
});
