import { formatDistance, getDistanceKm, type DistanceUnit } from '@/lib/distance';

describe('getDistanceKm', () => {
  it('measures New York to Los Angeles', () => {
    expect(getDistanceKm({ lat: 40.7128, lon: -74.006 }, { lat: 34.0522, lon: -118.2437 })).toBeCloseTo(3935.75, 1);
  });

  it('is zero for equal coordinates', () => {
    expect(getDistanceKm({ lat: 49, lon: -123 }, { lat: 49, lon: -123 })).toBe(0);
  });

  it('takes the short arc across the antimeridian', () => {
    expect(getDistanceKm({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111.2, 1);
  });

  it('is half the circumference for antipodal coordinates', () => {
    expect(getDistanceKm({ lat: 40.1, lon: -74 }, { lat: -40.1, lon: 106 })).toBeCloseTo(20015.1, 1);
  });
});

it.each<[number, DistanceUnit, string]>([
  [0.02, 'km', '< 0.1 km'],
  [0.48, 'mi', '0.3 mi'],
  [9.94, 'km', '9.9 km'],
  [9.96, 'km', '10 km'],
  [50, 'mi', '31 mi'],
  [1240.4, 'km', '1,240 km'],
])('formats %d km in %s as %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});
