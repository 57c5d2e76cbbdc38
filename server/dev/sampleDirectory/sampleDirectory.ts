import { parseHours } from '../../src/locations/import/hours.ts';
import type { LocationRow } from '../../src/locations/table.ts';
import { BUSINESS_TYPES, SHIPPING_COUNTER } from './businessTypes.ts';
import { listUpcomingHolidays } from './holidays.ts';
import { createRandom, type Random } from './random.ts';
import { completePostalCode, generateName, generatePhone, generateStreet, generateTerms } from './siteDetails.ts';
import { CITY_SITES, FIXED_SITES, type Site } from './sites.ts';

const RANDOM_SEED = 2027;
/** In ten-thousandths of a degree: about 500 m. */
const MAX_DISPLACEMENT = 50;

function displaceCoordinate(degrees: number, random: Random): number {
  return (Math.round(degrees * 10_000) + random.nextInteger(-MAX_DISPLACEMENT, MAX_DISPLACEMENT)) / 10_000;
}

/** Beyond the 1,100 known sites, further ones are placed near them. */
function listSites(count: number, random: Random): Site[] {
  const sites = [...FIXED_SITES, ...CITY_SITES].slice(0, count);
  while (sites.length < count) {
    const site = random.pickItem(CITY_SITES);
    sites.push({ ...site, lat: displaceCoordinate(site.lat, random), lon: displaceCoordinate(site.lon, random) });
  }
  return sites;
}

function generateLocation(id: string, site: Site, now: Date, random: Random): LocationRow {
  const { kind, city, region, lat, lon, timezone } = site;
  const country = /^\d/.test(site.postalCode) ? 'US' : 'CA';
  const businessType = FIXED_SITES.includes(site) ? SHIPPING_COUNTER : random.pickItem(BUSINESS_TYPES);
  return {
    id,
    name: site.name ?? generateName(site, businessType, random),
    kind,
    street: site.street ?? generateStreet(site, random),
    city,
    region,
    postalCode: completePostalCode(site, random),
    country,
    lat,
    lon,
    phone: generatePhone(site, random),
    timezone,
    hours: parseHours(random.pickItem(businessType.schedules)),
    closedDates: businessType.closesOnHolidays ? listUpcomingHolidays(country, now) : [],
    ...generateTerms(country, random),
    active: true,
  };
}

/**
 * Generates `count` fictional locations in real cities, with IDs such as NY-0001. The result is always the same, except
 * that closed dates are the holidays after `now`.
 */
export function generateSampleLocations(count: number = 1100, now: Date = new Date()): LocationRow[] {
  const random = createRandom(RANDOM_SEED);
  const locationCountsByRegion = new Map<string, number>();
  return listSites(count, random).map((site) => {
    const sequenceNumber = (locationCountsByRegion.get(site.region) ?? 0) + 1;
    locationCountsByRegion.set(site.region, sequenceNumber);
    return generateLocation(`${site.region}-${String(sequenceNumber).padStart(4, '0')}`, site, now, random);
  });
}
