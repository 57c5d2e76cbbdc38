import { codes } from 'zipcodes';

import type { Place } from '@/lib/geocoding/placeTable';
import { getCityKey, splitWords } from '@/lib/geocoding/words';

import { getCityByLabel, type City } from './cities';
import { ACCENTED_NAMES, CITY_NAMES_BY_CODE_PATTERN, EXCLUDED_CODES, TOWNS_BY_CODE } from './sortationAreaCorrections';

const PROVINCES_BY_SOURCE_NAME: Record<string, string> = {
  Alberta: 'AB',
  'British Columbia': 'BC',
  Manitoba: 'MB',
  'New Brunswick': 'NB',
  'Newfoundland and Labrador': 'NL',
  'Northwest Territory': 'NT',
  'Nova Scotia': 'NS',
  'Nunavut Territory': 'NU',
  Ontario: 'ON',
  'Prince Edward Island': 'PE',
  Quebec: 'QC',
  Saskatchewan: 'SK',
  Yukon: 'YT',
};

/** What follows the town in descriptions such as "Surrey Lower West" and "Calgary (tuscany / Scenic Acres)". */
const DISTRICT_SUFFIX = / (\(|((north|south)?(east|west)|north|south|central|inner|outer|upper|lower|outskirts)\b).*/i;

const LOST_CHARACTER = '\uFFFD';

/** The source's usable forward sortation areas. A town that is in `cities` is spelled as it is there. */
export function readSortationAreas(cities: City[]): Place[] {
  return Object.values(codes)
    .filter(({ zip, country }) => country === 'Canada' && !EXCLUDED_CODES.includes(zip) && !(zip in TOWNS_BY_CODE))
    .map(({ zip: code, city: description, state, latitude: lat, longitude: lon }) => {
      const region = PROVINCES_BY_SOURCE_NAME[state];
      if (!region) throw new Error(`FSA ${code} has the unknown province "${state}"`);

      const knownNames = [
        ...ACCENTED_NAMES,
        ...cities.filter((city) => city.region === region).map(({ name }) => name),
      ];
      return createSortationArea(code, { name: getTownName(code, description, knownNames), region, lat, lon });
    });
}

/** The areas that the source lacks or misplaces. */
export function createCorrectedSortationAreas(cities: City[]): Place[] {
  return Object.entries(TOWNS_BY_CODE).map(([code, label]) => createSortationArea(code, getCityByLabel(cities, label)));
}

function createSortationArea(code: string, { name, region, lat, lon }: Omit<Place, 'key'>): Place {
  return { key: code.toLowerCase(), name, region, lat, lon, flag: isRuralCode(code) ? 'approximate' : undefined };
}

function isRuralCode(code: string): boolean {
  return code[1] === '0';
}

function getTownName(code: string, description: string, knownNames: string[]): string {
  const [, cityName] = CITY_NAMES_BY_CODE_PATTERN.find(([pattern]) => pattern.test(code)) ?? [];
  if (cityName) return cityName;

  // A rural description ends with its main town: "Western Alberta (jasper)".
  const mainTown = isRuralCode(code) ? /\((.+)\)/.exec(description)?.[1] : undefined;
  const sourceName = (mainTown ?? description.replace(DISTRICT_SUFFIX, '')).replace(/- /g, '-');
  const name = findKnownName(sourceName, knownNames) ?? capitalizeName(sourceName);
  if (name.includes(LOST_CHARACTER)) throw new Error(`FSA ${code}: add the spelling of "${name}" to ACCENTED_NAMES`);
  return name;
}

/** Drops trailing words until a name matches: "Halifax Bedford Basin" is Halifax. */
function findKnownName(sourceName: string, knownNames: string[]): string | undefined {
  const words = sourceName.split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const fragments = words.slice(0, wordCount).join(' ').split(LOST_CHARACTER);
    const keyPattern = new RegExp(`^${fragments.map((fragment) => getCityKey(splitWords(fragment))).join('.')}$`);
    const knownName = knownNames.find((name) => keyPattern.test(getCityKey(splitWords(name))));
    if (knownName) return knownName;
  }
  return undefined;
}

/** The source lowercases the first word in parentheses and every word after a hyphen. */
function capitalizeName(name: string): string {
  return name
    .replace(
      /(^|-|\b[DL]'|\bQu'|\bMc)[a-z]/g,
      (wordStart) => wordStart.slice(0, -1) + wordStart.slice(-1).toUpperCase(),
    )
    .replace(/(?<=-)(De|Du|La|Sur|Aux)(?=-)/g, (particle) => particle.toLowerCase());
}
