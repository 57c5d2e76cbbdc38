/** A region is listed if any of its towns observes the zone, officially or not. */
const REGIONS_BY_TIMEZONE: Record<string, string> = {
  'America/New_York': 'AL CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC TN VA VT WV',
  'America/Chicago': 'AL AR FL IA IL IN KS KY LA MI MN MO MS ND NE OK SD TN TX WI',
  'America/Denver': 'AZ CO ID KS MT ND NE NM NV OK OR SD TX UT WY',
  'America/Los_Angeles': 'CA ID NV OR WA',
  'America/Phoenix': 'AZ',
  'America/Boise': 'ID OR',
  'America/Detroit': 'MI',
  'America/Menominee': 'MI',
  'America/Indiana/Indianapolis': 'IN',
  'America/Indiana/Knox': 'IN',
  'America/Indiana/Marengo': 'IN',
  'America/Indiana/Petersburg': 'IN',
  'America/Indiana/Tell_City': 'IN',
  'America/Indiana/Vevay': 'IN',
  'America/Indiana/Vincennes': 'IN',
  'America/Indiana/Winamac': 'IN',
  'America/Kentucky/Louisville': 'IN KY',
  'America/Kentucky/Monticello': 'KY',
  'America/North_Dakota/Beulah': 'ND',
  'America/North_Dakota/Center': 'ND',
  'America/North_Dakota/New_Salem': 'ND',
  'America/Anchorage': 'AK',
  'America/Adak': 'AK',
  'America/Juneau': 'AK',
  'America/Metlakatla': 'AK',
  'America/Nome': 'AK',
  'America/Sitka': 'AK',
  'America/Yakutat': 'AK',
  'Pacific/Honolulu': 'HI',
  'America/St_Johns': 'NL',
  'America/Goose_Bay': 'NL',
  'America/Halifax': 'NB NS PE QC',
  'America/Glace_Bay': 'NS',
  'America/Moncton': 'NB',
  'America/Toronto': 'ON QC',
  'America/Blanc-Sablon': 'QC',
  'America/Atikokan': 'NU ON',
  'America/Iqaluit': 'NU',
  'America/Rankin_Inlet': 'NU',
  'America/Resolute': 'NU',
  'America/Cambridge_Bay': 'NU',
  'America/Winnipeg': 'MB ON SK',
  'America/Regina': 'SK',
  'America/Swift_Current': 'SK',
  'America/Vancouver': 'BC',
  'America/Edmonton': 'AB BC NT SK',
  'America/Inuvik': 'NT',
  'America/Creston': 'BC',
  'America/Dawson_Creek': 'BC',
  'America/Fort_Nelson': 'BC',
  'America/Whitehorse': 'YT',
  'America/Dawson': 'YT',
};

export function listRegionTimezones(regionCode: string): string[] {
  return Object.entries(REGIONS_BY_TIMEZONE)
    .filter(([, regionCodes]) => regionCodes.includes(regionCode))
    .map(([timezone]) => timezone);
}

export function isRegionTimezone(timezone: string, regionCode: string): boolean {
  return REGIONS_BY_TIMEZONE[timezone]?.includes(regionCode) ?? false;
}
