import type { LocationRow } from '../table.ts';
import type { Field } from './columns.ts';
import { isInRegionBounds } from './regionBounds.ts';
import { REGIONS } from './regions.ts';
import { isRegionTimezone, listRegionTimezones } from './regionTimezones.ts';

/** A field is absent when its cell could not be parsed; the checks that need it are then skipped. */
type ParsedFields = Partial<LocationRow>;

export interface FieldFault {
  field: Field;
  message: string;
}

function checkCoordinates({ lat, lon, region }: ParsedFields): FieldFault | null {
  if (lat === undefined || lon === undefined || region === undefined || isInRegionBounds(lat, lon, region)) return null;
  const coordinates = `latitude ${lat} and longitude ${lon}`;
  if (isInRegionBounds(lon, lat, region)) return { field: 'lat', message: `${coordinates} are swapped` };
  if (isInRegionBounds(lat, -lon, region)) return { field: 'lon', message: `${lon} lacks its minus sign` };
  return { field: 'lat', message: `${coordinates} are outside region ${region}` };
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

function checkTimezone({ timezone, region }: ParsedFields): FieldFault | null {
  if (timezone === undefined || region === undefined || isRegionTimezone(timezone, region)) return null;
  const regionTimezones = listRegionTimezones(region).join(' or ');
  return { field: 'timezone', message: `${timezone} is not a time zone of region ${region}; use ${regionTimezones}` };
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
