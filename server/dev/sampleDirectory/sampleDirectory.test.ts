import { expect, it } from 'vitest';

import { REGIONS } from '../../src/locations/import/regions.ts';
import { listRowFaults } from '../../src/locations/import/rowFaults.ts';
import type { HoursInterval } from '../../src/locations/schemas.ts';
import { generateSampleLocations } from './sampleDirectory.ts';

const NOW = new Date('2027-11-01T12:00:00Z');
const sampleLocations = generateSampleLocations(1100, NOW);

it('generates the same locations on every call', () => {
  expect(generateSampleLocations(1100, NOW)).toEqual(sampleLocations);
});

it.each([10, 1100, 11_000])('generates %i locations with distinct IDs', (count) => {
  expect(new Set(generateSampleLocations(count).map(({ id }) => id)).size).toBe(count);
});

it('has 26 border locations', () => {
  expect(sampleLocations.filter(({ kind }) => kind === 'border')).toHaveLength(26);
});

it('covers every state, province and territory', () => {
  expect(new Set(sampleLocations.map(({ region }) => region))).toEqual(new Set(REGIONS.map(({ code }) => code)));
});

it('gives each location a postal code, position and time zone that agree with its region', () => {
  expect(sampleLocations.flatMap(listRowFaults)).toEqual([]);
});

it("prices each location in its country's currency", () => {
  expect(new Set(sampleLocations.map(({ country, currency }) => `${country} ${currency}`))).toEqual(
    new Set(['US USD', 'CA CAD']),
  );
});

it('uses only phone numbers reserved for fiction', () => {
  expect(sampleLocations.filter(({ phone }) => !/^\+1\d{3}55501\d\d$/.test(phone))).toEqual([]);
});

it('has several locations within 0.03 degrees, under 5 km, of ZIP 10001', () => {
  const nearbyLocations = sampleLocations.filter(({ lat, lon }) => Math.hypot(lat - 40.7484, lon + 73.9967) < 0.03);

  expect(nearbyLocations.length).toBeGreaterThanOrEqual(5);
});

it('has one pair of locations at the same coordinates', () => {
  expect(new Set(sampleLocations.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(sampleLocations.length - 1);
});

it.each<[string, (day: HoursInterval[]) => boolean]>([
  ['split', (day) => day.length === 2],
  ['overnight', (day) => day.some(({ open, close }) => close < open)],
  ['24-hour', (day) => day.some(({ open, close }) => open === '00:00' && close === '24:00')],
])('includes %s schedules', (_description, isMatchingDay) => {
  expect(sampleLocations.some(({ hours }) => hours.some(isMatchingDay))).toBe(true);
});

it('closes locations on the holidays after the given date', () => {
  expect(sampleLocations[0]?.closedDates).toEqual(['2027-11-25', '2027-12-25', '2028-01-01']);
});
