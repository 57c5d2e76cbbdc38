// Vancouver, Edmonton and Winnipeg keep one offset all year, unlike the zones south of them, so they go by city.
const CITIES_BY_ZONE_NAME: Record<string, string[]> = {
  'Newfoundland Time': ['St_Johns'],
  'Atlantic Time': ['Halifax', 'Moncton', 'Glace_Bay', 'Goose_Bay'],
  'Eastern Time': ['New_York', 'Toronto', 'Montreal', 'Detroit', 'Indianapolis', 'Louisville', 'Iqaluit'],
  'Central Time': ['Chicago', 'Menominee'],
  'Saskatchewan Time': ['Regina', 'Swift_Current'],
  'Mountain Time': ['Denver', 'Boise'],
  'Arizona Time': ['Phoenix'],
  'Pacific Time': ['Los_Angeles'],
  'Yukon Time': ['Whitehorse', 'Dawson'],
  'Alaska Time': ['Anchorage', 'Juneau', 'Sitka', 'Nome'],
  'Hawaii Time': ['Honolulu'],
};

/** Names an IANA zone for display: "Pacific Time", or "Vancouver time" for a zone without a shared name. */
export function formatTimezoneName(timezone: string): string {
  const city = timezone.slice(timezone.lastIndexOf('/') + 1);
  const entry = Object.entries(CITIES_BY_ZONE_NAME).find(([, cities]) => cities.includes(city));
  return entry?.[0] ?? `${city.replaceAll('_', ' ')} time`;
}
