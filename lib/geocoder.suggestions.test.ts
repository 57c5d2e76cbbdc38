import { suggestPlaces } from './geocoder';

const getSuggestedLabels = (query: string) => suggestPlaces(query).map(({ label }) => label);

it.each([
  ['t', 'Toronto, ON'],
  ['new y', 'New York, NY'],
  ['sai', 'St. Louis, MO'],
  ['st l', 'St. Louis, MO'],
  ['ft', 'Fort Worth, TX'],
  ['n van', 'North Vancouver, BC'],
])('completes %j with the most populous city first', (query, expectedLabel) => {
  expect(getSuggestedLabels(query)[0]).toBe(expectedLabel);
});

it('completes an unfinished region', () => {
  expect(getSuggestedLabels('portland, mai')).toEqual(['Portland, ME']);
});

it('reads a final "st" both as a prefix and as Saint', () => {
  expect(getSuggestedLabels('st')).toEqual(expect.arrayContaining(['Stockton, CA', 'St. Louis, MO']));
});

it('includes a small town whose name starts many larger ones', () => {
  expect(getSuggestedLabels('west')).toContain('West, TX');
});

it('lists a city once when its name and an alias both match', () => {
  expect(getSuggestedLabels('new york').filter((label) => label === 'New York, NY')).toHaveLength(1);
});

it.each([
  ['1000', '10001 · New York, NY'],
  ['v6', 'V6A · Vancouver, BC'],
])('completes the postal code prefix %j in code order', (query, expectedLabel) => {
  expect(getSuggestedLabels(query)[0]).toBe(expectedLabel);
});

it.each([
  ['V6B', ' 1A1', 'V6B · Vancouver, BC'],
  ['10001', '-1234', '10001 · New York, NY'],
  ['10001', ' · New York, NY', '10001 · New York, NY'],
  ['Blaine', ', Washington 982', 'Blaine, WA'],
])('keeps the result for %j while %j is typed after it', (start, remainder, expectedLabel) => {
  for (let length = 0; length <= remainder.length; length++) {
    expect(getSuggestedLabels(start + remainder.slice(0, length))).toContain(expectedLabel);
  }
});

it('suggests nothing for blank text', () => {
  expect(suggestPlaces(' ')).toEqual([]);
});
