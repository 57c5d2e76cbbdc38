import type { Country } from '../schemas.ts';
import type { LocationRow } from '../table.ts';
import { COUNTRY_TIMEZONES } from '../timezones.ts';
import type { Field } from './columns.ts';
import { REGIONS } from './regions.ts';

/** A field is absent when its cell could not be parsed; the checks that need it are then skipped. */
type ParsedFields = Partial<LocationRow>;

export interface FieldFault {
  field: Field;
  message: string;
}

const COUNTRY_BOUNDS = {
  US: { south: 18, north: 72, west: -180, east: -66 },
  CA: { south: 41, north: 84, west: -142, east: -52 },
};

function isInCountry(lat: number, lon: number, country: Country): boolean {
  const { south, north, west, east } = COUNTRY_BOUNDS[country];
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

function checkCoordinates({ lat, lon, country }: ParsedFields): FieldFault | null {
  if (lat === undefined || lon === undefined || country === undefined || isInCountry(lat, lon, country)) return null;
  if (isInCountry(lon, lat, country))
    return { field: 'lat', message: `latitude ${lat} and longitude ${lon} are swapped` };
  if (isInCountry(lat, -lon, country)) return { field: 'lon', message: `${lon} lacks its minus sign` };
  return { field: 'lat', message: `latitude ${lat} and longitude ${lon} are outside country ${country}` };
}

function checkBorderCountry({ kind, country }: ParsedFields): FieldFault | null {
  if (kind !== 'border' || country !== 'CA') return null;
  return { field: 'kind', message: 'a border location must be in the US, but country is CA' };
}

function checkRegion({ region: regionCode, country, postalCode }: ParsedFields): FieldFault | null {
  const region = REGIONS.find(({ code }) => code === regionCode);
  if (region === undefined || country === undefined) return null;
  if (region.country !== country) return { field: 'region', message: `${region.name} is not in country ${country}` };
  if (postalCode === undefined || region.postalPrefixes.some((prefix) => postalCode.startsWith(prefix))) return null;
  return { field: 'postalCode', message: `${postalCode} is not in ${region.name}` };
}

/** Neighbouring zones are not interchangeable: Vancouver and Los Angeles differ in winter. */
function checkTimezone({ timezone, country }: ParsedFields): FieldFault | null {
  if (timezone === undefined || country === undefined || COUNTRY_TIMEZONES[country].includes(timezone)) return null;
  const example = country === 'US' ? 'America/New_York' : 'America/Toronto';
  return { field: 'timezone', message: `${timezone} is not a time zone of country ${country}, such as ${example}` };
}

function checkHoldDays({ freeStorageDays = 0, holdDays }: ParsedFields): FieldFault | null {
  if (holdDays === undefined || holdDays >= Math.max(freeStorageDays, 1)) return null;
  return {
    field: 'holdDays',
    message: `${holdDays} must be at least 1 and at least free_storage_days (${freeStorageDays})`,
  };
}

/** Lists the contradictions between cells that are each valid alone. */
export function listRowFaults(fields: ParsedFields): FieldFault[] {
  return [checkBorderCountry, checkRegion, checkCoordinates, checkTimezone, checkHoldDays].flatMap(
    (check) => check(fields) ?? [],
  );
}
