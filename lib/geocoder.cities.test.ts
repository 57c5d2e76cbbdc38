import { geocodeQuery } from './geocoder';

it.each([
  ['montreal', 'Montréal, QC'],
  ['Montréal', 'Montréal, QC'],
  ['MONTRE\u0301AL', 'Montréal, QC'],
  ['Ｍｏｎｔｒｅａｌ', 'Montréal, QC'],
  ['Mont\u00ADreal\uFEFF', 'Montréal, QC'],
  ['trois rivieres', 'Trois-Rivières, QC'],
  ['Belœil', 'Beloeil, QC'],
  ['coeur d alene', "Coeur d'Alene, ID"],
  ['mc allen', 'McAllen, TX'],
  ['100 Mile House', '100 Mile House, BC'],
])('ignores case, accents, spacing and punctuation in %j', (query, label) => {
  expect(geocodeQuery(query)).toMatchObject([{ label }]);
});

it.each([
  ['portland me', 'Portland, ME'],
  ['Portland, Maine', 'Portland, ME'],
  ['Portland,ME,U.S.A.', 'Portland, ME'],
  ['Washington, D.C.', 'Washington, DC'],
  ['New York, New York', 'New York, NY'],
  ['Charleston West Virginia', 'Charleston, WV'],
  ['London, Ont.', 'London, ON'],
  ['Gander, Newfoundland & Labrador', 'Gander, NL'],
  ['Vancouver, Colombie-Britannique', 'Vancouver, BC'],
  ['Vancouver, Canada', 'Vancouver, BC'],
  ['Vancouver United States', 'Vancouver, WA'],
  ['Toronto, CA', 'Toronto, ON'],
  ['Montreal, WI', 'Montreal, WI'],
  ['Victor IA', 'Victor, IA'],
])('applies the region or country in %j', (query, label) => {
  expect(geocodeQuery(query)).toMatchObject([{ label }]);
});

it.each([
  ['West New York', 'West New York, NJ'],
  ['Little Canada', 'Little Canada, MN'],
])('keeps the region or country that is part of the name %j', (query, label) => {
  expect(geocodeQuery(query)).toMatchObject([{ label }]);
});

it.each([
  ['Saint Louis', 'St. Louis, MO'],
  ['st paul', 'Saint Paul, MN'],
  ['Ste-Foy', 'Sainte-Foy, QC'],
  ['Ft. Worth', 'Fort Worth, TX'],
  ['Mt Vernon WA', 'Mount Vernon, WA'],
  ['Mt Tremblant', 'Mont-Tremblant, QC'],
  ['Pt Roberts', 'Point Roberts, WA'],
  ['Pt Huron', 'Port Huron, MI'],
  ['N. Vancouver', 'North Vancouver, BC'],
])('matches the other form of the abbreviated word in %j', (query, label) => {
  expect(geocodeQuery(query)[0]).toMatchObject({ label });
});

it.each([
  ['NYC', 'New York, NY'],
  ['New York City', 'New York, NY'],
  ['L.A.', 'Los Angeles, CA'],
  ['Quebec City, QC', 'Québec, QC'],
])('resolves the alias %j', (query, label) => {
  expect(geocodeQuery(query)).toMatchObject([{ label }]);
});

it.each([
  ['Porthill', 'Porthill, ID'],
  ['Etobicoke', 'Etobicoke, ON'],
])('finds %s, which only the postal code data names', (query, label) => {
  expect(geocodeQuery(query)).toMatchObject([{ label }]);
});

it('offers both cities named Sault Ste. Marie', () => {
  expect(geocodeQuery('sault sainte marie')).toMatchObject([
    { label: 'Sault Ste. Marie, ON' },
    { label: 'Sault Ste. Marie, MI' },
  ]);
});

it('distinguishes Saint John from St. John’s', () => {
  expect(geocodeQuery('Saint John')[0]).toMatchObject({ label: 'Saint John, NB' });
  expect(geocodeQuery('St. John’s')[0]).toMatchObject({ label: "St. John's, NL" });
});

it('offers California, then Canada, for a trailing CA', () => {
  expect(geocodeQuery('London, CA')).toMatchObject([{ label: 'London, CA' }, { label: 'London, ON' }]);
});

it('ranks cities of one name by population', () => {
  expect(geocodeQuery('portland').slice(0, 2)).toMatchObject([{ label: 'Portland, OR' }, { label: 'Portland, ME' }]);
});

it('returns at most six results', () => {
  expect(geocodeQuery('springfield')).toHaveLength(6);
});

it.each(['', '  ', '|', 'constructor', 'Nowhereville', 'Paris, France', 'Seattle, ME', '東京'])(
  'does not recognise %j',
  (query) => {
    expect(geocodeQuery(query)).toEqual([]);
  },
);
