import type { PackageList } from './schemas.ts';

const jsonByValue = new WeakMap<object, string>();

/** `value` must never change, which holds for the objects of a directory snapshot. */
function stringifyOnce(value: object): string {
  let json = jsonByValue.get(value);
  if (json === undefined) {
    json = JSON.stringify(value);
    jsonByValue.set(value, json);
  }
  return json;
}

/** Equals `JSON.stringify(packageList)`, but reuses the JSON of the locations and offsets that all users share. */
export function stringifyPackageList({ packages, locations, timezoneOffsets }: PackageList): string {
  const locationsJson = locations.map(stringifyOnce).join(',');
  const offsetsJson = Object.entries(timezoneOffsets)
    .map(([timezone, offsets]) => `${JSON.stringify(timezone)}:${stringifyOnce(offsets)}`)
    .join(',');
  return `{"packages":${JSON.stringify(packages)},"locations":[${locationsJson}],"timezoneOffsets":{${offsetsJson}}}`;
}
