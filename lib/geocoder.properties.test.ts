import fc from 'fast-check';

import { geocodeQuery, suggestPlaces } from './geocoder';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };

it('returns a suggestion first when its label is searched', () => {
  const prefixes = fc.stringMatching(/^([a-z][aeiou][a-z]?|\d{3,4}|[a-z]\d)$/);

  fc.assert(
    fc.property(prefixes, (prefix) => {
      for (const suggestion of suggestPlaces(prefix)) {
        expect(geocodeQuery(suggestion.label)[0]).toEqual(suggestion);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('suggests at most six places for any text', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(texts, (text) => {
      expect(suggestPlaces(text).length).toBeLessThanOrEqual(6);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(['cities', 'postalCodes'])('does not load the %s table on import', (tableName) => {
  const loadTable = jest.fn();

  jest.isolateModules(() => {
    jest.doMock(`@/assets/geocoder/${tableName}.json`, loadTable);
    jest.requireActual('./geocoder');
  });
  jest.dontMock(`@/assets/geocoder/${tableName}.json`);

  expect(loadTable).not.toHaveBeenCalled();
});
