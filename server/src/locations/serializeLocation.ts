import type { Location, PriceRow } from './schemas.ts';
import type { LocationRow } from './table.ts';

const SIZE_LABELS = {
  US: { small: 'Small, up to 10 lb', medium: 'Medium, up to 30 lb', large: 'Large, up to 70 lb' },
  CA: { small: 'Small, up to 4.5 kg', medium: 'Medium, up to 14 kg', large: 'Large, up to 32 kg' },
};

function listPrices(row: LocationRow): PriceRow[] {
  const { currency } = row;
  const labels = SIZE_LABELS[row.country];
  return [
    { kind: 'small', label: labels.small, amount: row.smallFee, currency },
    { kind: 'medium', label: labels.medium, amount: row.mediumFee, currency },
    { kind: 'large', label: labels.large, amount: row.largeFee, currency },
    { kind: 'storage_per_day', label: 'Storage per day', amount: row.dailyStorageFee, currency },
  ];
}

export function serializeLocation(row: LocationRow): Location {
  return {
    id: row.id,
    name: row.name,
    kind: row.kind,
    street: row.street,
    city: row.city,
    region: row.region,
    postalCode: row.postalCode,
    country: row.country,
    lat: row.lat,
    lon: row.lon,
    phone: row.phone,
    hours: { timezone: row.timezone, days: row.hours },
    closedDates: row.closedDates,
    prices: listPrices(row),
    freeStorageDays: row.freeStorageDays,
    holdDays: row.holdDays,
    active: row.active,
  };
}
