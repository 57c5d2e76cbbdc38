import { searchLocations } from '@/lib/locationSearch';
import { buildLocation } from '@/tests/support/locationBuilders';

function searchIds(query: string) {
  const locations = [
    buildLocation({
      id: 'montreal',
      name: 'Dépanneur L’Étoile',
      street: '12 Rue Notre-Dame',
      city: 'Montréal',
      region: 'QC',
      postalCode: 'H2Y 1B5',
    }),
    buildLocation({
      id: 'calais',
      name: 'Main Street Books',
      street: '40 Main St',
      city: 'Calais',
      region: 'ME',
      postalCode: '04619',
    }),
  ];
  return searchLocations(locations, query).map(({ id }) => id);
}

it.each(['depanneur', "l'etoile", 'notre dame', ' MONTRÉAL, qc ', 'h2y1b5', 'H2Y-1B5', 'mont dep'])(
  'matches %j',
  (query) => {
    expect(searchIds(query)).toEqual(['montreal']);
  },
);

it('matches a ZIP+4 code by its first five digits', () => {
  expect(searchIds('04619-1234')).toEqual(['calais']);
});

it('does not match inside a word', () => {
  expect(searchIds('ooks')).toEqual([]);
});

it('keeps every location for a blank query', () => {
  expect(searchIds('  ')).toEqual(['montreal', 'calais']);
});
