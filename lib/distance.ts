import { RADIANS_PER_DEGREE, type Coordinates } from '@/lib/coordinates';

const EARTH_DIAMETER_KM = 12742.0176;
const KM_PER_MILE = 1.609344;

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export type DistanceUnit = 'km' | 'mi';

/** The result gives great-circle kilometres by the haversine formula. Terms of `from` alone are computed once. */
export function createDistanceFunction(from: Coordinates): (to: Coordinates) => number {
  const { asin, cos, sin, sqrt } = Math;
  const halfAngleFactor = RADIANS_PER_DEGREE / 2;
  const fromCosine = cos(from.lat * RADIANS_PER_DEGREE);

  return ({ lat, lon }) => {
    const latSine = sin((lat - from.lat) * halfAngleFactor);
    const lonSine = sin((lon - from.lon) * halfAngleFactor);
    const haversine = latSine * latSine + fromCosine * cos(lat * RADIANS_PER_DEGREE) * lonSine * lonSine;
    return EARTH_DIAMETER_KM * asin(haversine < 1 ? sqrt(haversine) : 1);
  };
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return createDistanceFunction(from)(to);
}

/** One decimal below 10 units ("0.3 mi"), whole units from there ("1,240 km"). */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
  if (distance < 0.05) return `< 0.1 ${unit}`;
  return `${distance < 9.95 ? distance.toFixed(1) : integerFormat.format(distance)} ${unit}`;
}
