import type { City } from '../places/cities';

type LabelRow = [name: string, lon: number, lat: number, minZoom: number];

/** A city of this population is labelled from `REFERENCE_ZOOM`; each further zoom level divides it by `POPULATION_STEP`. */
const REFERENCE_POPULATION = 1_000_000;
const REFERENCE_ZOOM = 3;
const POPULATION_STEP = 3;

const DISTRICT_MIN_ZOOM = 9;

/** GeoNames lists these boroughs as cities. */
const NEW_YORK_BOROUGHS = ['Bronx', 'Brooklyn', 'Manhattan', 'Queens', 'Staten Island'];

/** Rows keep the order of `cities`, which decides the label that wins a collision. Zoom levels are MapLibre's. */
export function createLabels(cities: City[]): LabelRow[] {
  return cities
    .filter(({ population }) => population > 0)
    .map((city) => [city.name, roundCoordinate(city.lon), roundCoordinate(city.lat), getMinZoom(city)]);
}

function getMinZoom({ name, region, population, isDistrict }: City): number {
  const zoomOffset = Math.ceil(Math.log(REFERENCE_POPULATION / population) / Math.log(POPULATION_STEP));
  const isPartOfCity = isDistrict || (region === 'NY' && NEW_YORK_BOROUGHS.includes(name));
  return Math.max(REFERENCE_ZOOM + zoomOffset, isPartOfCity ? DISTRICT_MIN_ZOOM : REFERENCE_ZOOM);
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}
