/** Names and traditional abbreviations by postal abbreviation, each as its `splitWords` output joined without spaces. */
type RegionNames = Record<string, string[]>;

const US_REGION_NAMES: RegionNames = {
  AK: ['alaska'],
  AL: ['alabama', 'ala'],
  AR: ['arkansas', 'ark'],
  AS: ['americansamoa'],
  AZ: ['arizona', 'ariz'],
  CA: ['california', 'calif', 'cal'],
  CO: ['colorado', 'colo'],
  CT: ['connecticut', 'conn'],
  DC: ['districtofcolumbia'],
  DE: ['delaware', 'del'],
  FL: ['florida', 'fla'],
  GA: ['georgia'],
  GU: ['guam'],
  HI: ['hawaii'],
  IA: ['iowa'],
  ID: ['idaho'],
  IL: ['illinois', 'ill'],
  IN: ['indiana', 'ind'],
  KS: ['kansas', 'kan'],
  KY: ['kentucky'],
  LA: ['louisiana'],
  MA: ['massachusetts', 'mass'],
  MD: ['maryland'],
  ME: ['maine'],
  MI: ['michigan', 'mich'],
  MN: ['minnesota', 'minn'],
  MO: ['missouri'],
  MP: ['northernmarianaislands', 'cnmi'],
  MS: ['mississippi', 'miss'],
  MT: ['montana', 'mont'],
  NC: ['northcarolina'],
  ND: ['northdakota'],
  NE: ['nebraska', 'neb'],
  NH: ['newhampshire'],
  NJ: ['newjersey'],
  NM: ['newmexico'],
  NV: ['nevada', 'nev'],
  NY: ['newyork', 'newyorkstate'],
  OH: ['ohio'],
  OK: ['oklahoma', 'okla'],
  OR: ['oregon', 'ore'],
  PA: ['pennsylvania', 'penn'],
  PR: ['puertorico'],
  RI: ['rhodeisland'],
  SC: ['southcarolina'],
  SD: ['southdakota'],
  TN: ['tennessee', 'tenn'],
  TX: ['texas', 'tex'],
  UT: ['utah'],
  VA: ['virginia'],
  VI: ['virginislands', 'usvirginislands', 'usvi'],
  VT: ['vermont'],
  WA: ['washington', 'washingtonstate', 'wash'],
  WI: ['wisconsin', 'wis'],
  WV: ['westvirginia', 'wva'],
  WY: ['wyoming', 'wyo'],
};

const CANADIAN_REGION_NAMES: RegionNames = {
  AB: ['alberta', 'alta'],
  BC: ['britishcolumbia', 'colombiebritannique'],
  MB: ['manitoba', 'man'],
  NB: ['newbrunswick', 'nouveaubrunswick'],
  NL: ['newfoundlandandlabrador', 'newfoundland', 'labrador', 'terreneuveetlabrador', 'nfld', 'nf'],
  NS: ['novascotia', 'nouvelleecosse'],
  NT: ['northwestterritories', 'territoiresdunordouest', 'nwt'],
  NU: ['nunavut'],
  ON: ['ontario', 'ont'],
  PE: ['princeedwardisland', 'ileduprinceedouard', 'pei'],
  QC: ['quebec', 'que', 'pq'],
  SK: ['saskatchewan', 'sask'],
  YT: ['yukon', 'yukonterritory'],
};

const US_NAMES = ['us', 'usa', 'unitedstates', 'unitedstatesofamerica', 'etatsunis'];
const CANADA_NAMES = ['ca', 'can', 'canada'];

const QUALIFIERS_BY_REGION = new Map(
  Object.entries({ ...US_REGION_NAMES, ...CANADIAN_REGION_NAMES }).map(([region, names]) => {
    const suffixes = ['', ...getCountryNames(region)];
    return [region, [region.toLowerCase(), ...names].flatMap((name) => suffixes.map((suffix) => name + suffix))];
  }),
);

export function getCountryNames(region: string): string[] {
  return region in CANADIAN_REGION_NAMES ? CANADA_NAMES : US_NAMES;
}

/** Every name of `region`, alone and followed by each name of its country. */
export function getRegionNames(region: string): string[] {
  return QUALIFIERS_BY_REGION.get(region) ?? [];
}

export function removeTrailingCountry(words: string[]): string[] {
  const countryNames = [...US_NAMES, ...CANADA_NAMES];
  const countryIndex = words.findIndex((_, index) => countryNames.includes(words.slice(index).join('')));
  return countryIndex === -1 ? words : words.slice(0, countryIndex);
}
