/** Other names that people search for, by the city's label. */
export const CITY_ALIASES: Record<string, string[]> = {
  'Atlanta, GA': ['ATL'],
  'Bronx, NY': ['The Bronx'],
  'Greater Sudbury, ON': ['Sudbury'],
  'Kansas City, MO': ['KC'],
  'Las Vegas, NV': ['Vegas'],
  'Los Angeles, CA': ['LA'],
  'Montréal, QC': ['MTL'],
  'New Orleans, LA': ['NOLA'],
  'New York, NY': ['New York City', 'NYC', 'NY'],
  'Oklahoma City, OK': ['OKC'],
  'Philadelphia, PA': ['Philly'],
  'Québec, QC': ['Quebec City', 'Ville de Québec'],
  'Salt Lake City, UT': ['SLC'],
  'San Francisco, CA': ['SF', 'San Fran'],
  'Washington, DC': ['DC'],
};
