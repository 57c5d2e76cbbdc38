import type { Coordinates } from '@/lib/coordinates';
import { getDistanceKm } from '@/lib/distance';
import type { Place } from '@/lib/geocoding/placeTable';

import type { City } from '../places/cities';
import { isOnLand } from './land';

export type Candidate = Coordinates & { postalCode: string; districtName: string };

const MAX_CITY_RADIUS_KM = 20;
const MIN_SPACING_KM = 0.7;
const MAX_DISTRICT_DISTANCE_KM = 1.5;
/** Short enough for a store's name, and not an administrative term. */
const DISTRICT_NAME_PATTERN = /^(?!.*(District|Mobile|Estates|Houses|Homes|Project|Downtown))[\p{L}'. ]{4,18}$/u;

export function sortByDistance<Item extends Coordinates>(items: Item[], origin: Coordinates): Item[] {
  return items.toSorted((first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second));
}

/** Large buildings have postal codes of their own, which would crowd a city's centre. */
function removeCrowded(candidates: Candidate[]): Candidate[] {
  const spacedCandidates: Candidate[] = [];
  for (const candidate of candidates) {
    if (spacedCandidates.every((other) => getDistanceKm(other, candidate) > MIN_SPACING_KM))
      spacedCandidates.push(candidate);
  }
  return spacedCandidates;
}

/** The postal codes of `city` that could have a store, from the centre outwards, those in a named district first. */
export function listCandidates(city: City, postalAreas: Place[], districts: City[]): Candidate[] {
  const cityAreas = postalAreas
    .filter(({ name, region }) => name === city.name && region === city.region)
    .map((area) => (area.flag === 'approximate' ? { ...area, lat: city.lat, lon: city.lon } : area));
  // The codes of post office boxes share one position.
  const streetAreas = cityAreas.filter((area) =>
    cityAreas.every((other) => other === area || getDistanceKm(other, area) > 0),
  );
  const nearbyAreas = streetAreas.filter((area) => getDistanceKm(city, area) < MAX_CITY_RADIUS_KM);

  const candidates = sortByDistance(nearbyAreas, city).map((area): Candidate => {
    const areaDistricts = districts
      .filter(
        (district) =>
          getDistanceKm(area, district) < MAX_DISTRICT_DISTANCE_KM && DISTRICT_NAME_PATTERN.test(district.name),
      )
      .filter((district) => sortByDistance(nearbyAreas, district)[0] === area);
    const [district] = sortByDistance(areaDistricts, area);
    // A district's position is inhabited, whereas the centroid of a waterfront code can lie in a harbour.
    const { lat, lon } = district ?? area;
    return { postalCode: area.key.toUpperCase(), districtName: district?.name ?? '', lat, lon };
  });
  return removeCrowded(candidates)
    .filter(isOnLand)
    .sort((first, second) => Number(first.districtName === '') - Number(second.districtName === ''));
}
