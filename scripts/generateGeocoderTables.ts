import type { Place } from '@/lib/geocoding/placeTable';
import { getCityKey, splitWords } from '@/lib/geocoding/words';

import { writeProjectFile } from './files';
import { deriveCities, getCityByLabel, readCities, sortByPopulation, type City } from './places/cities';
import { CITY_ALIASES } from './places/cityAliases';
import { encodePlaceTable } from './places/encodePlaceTable';
import { createCorrectedSortationAreas, readSortationAreas } from './places/sortationAreas';
import { readZipCodes } from './places/zipCodes';

/** Estimates that rank a town known only from its postal codes. */
const POPULATION_PER_ZIP_CODE = 400;
const POPULATION_PER_SORTATION_AREA = 10_000;

/** A city is minor when another of the same name is this many times as populous. */
const MINOR_POPULATION_RATIO = 100;

function createAliases(cities: City[]): City[] {
  return Object.entries(CITY_ALIASES).flatMap(([label, aliases]) =>
    aliases.map((alias) => ({ ...getCityByLabel(cities, label), key: getCityKey(splitWords(alias)) })),
  );
}

/** `cities` must be sorted by descending population. */
function flagMinorCities(cities: City[]): City[] {
  const largestPopulationsByKey = new Map(cities.toReversed().map(({ key, population }) => [key, population]));
  return cities.map((city) => {
    const isMinor = (largestPopulationsByKey.get(city.key) ?? 0) > city.population * MINOR_POPULATION_RATIO;
    return isMinor ? { ...city, flag: 'minor' } : city;
  });
}

function writeTable(tableName: string, places: Place[], prefixLength: number): void {
  console.log(`${tableName}: ${places.length} rows`);
  writeProjectFile(
    `assets/geocoder/${tableName}.json`,
    `${JSON.stringify(encodePlaceTable(places, prefixLength), null, 2)}\n`,
  );
}

function generateGeocoderTables(): void {
  const sourceCities = readCities();
  const zipCodes = readZipCodes(sourceCities);
  const sortationAreas = readSortationAreas(sourceCities);

  const urbanAreas = sortationAreas.filter(({ flag }) => flag !== 'approximate');
  const cities = [
    ...sourceCities,
    ...deriveCities(zipCodes, sourceCities, POPULATION_PER_ZIP_CODE),
    ...deriveCities(urbanAreas, sourceCities, POPULATION_PER_SORTATION_AREA),
  ];
  const postalCodes = [...zipCodes, ...sortationAreas, ...createCorrectedSortationAreas(cities)];
  postalCodes.sort((first, second) => first.key.localeCompare(second.key, 'en'));

  writeTable('cities', flagMinorCities(sortByPopulation([...cities, ...createAliases(cities)])), 1);
  writeTable('postalCodes', postalCodes, 2);
}

generateGeocoderTables();
