import fc from 'fast-check';

import { getDistanceKm } from '@/lib/distance';
import { sortLocations } from '@/lib/locationSorting';
import { buildLocation } from '@/tests/support/locationBuilders';

it('orders as a stable comparator sort by metres does', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(coordinates, { maxLength: 40 }), coordinates, (points, origin) => {
      const locations = points.map((point, index) => buildLocation({ id: String(index), ...point }));
      const getMetres = (point: typeof origin) => Math.round(getDistanceKm(origin, point) * 1000);
      const expected = [...locations].sort((first, second) => getMetres(first) - getMetres(second));

      expect(sortLocations(locations, origin)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('orders by name, ignoring case and accents, without an origin', () => {
  const locations = ['Zephyr Books', 'Épicerie Roy', 'ace Hardware'].map((name) => buildLocation({ name }));

  expect(sortLocations(locations, null).map(({ name }) => name)).toEqual([
    'ace Hardware',
    'Épicerie Roy',
    'Zephyr Books',
  ]);
});
