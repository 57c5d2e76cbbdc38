import { RADIANS_PER_DEGREE, type Coordinates } from '@/lib/coordinates';

const EARTH_DIAMETER_KM = 12742.0176;
const KM_PER_MILE = 1.609344;

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export type DistanceUnit = 'km' | 'mi';

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return EARTH_DIAMETER_KM * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

/** One decimal below 10 units ("0.3 mi"), whole units from there ("1,240 km"). */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  if (distance < 0.05) return `< 0.1 ${unit}`;
  return `${distance < 9.95 ? distance.toFixed(1) : integerFormat.format(distance)} ${unit}`;
}
