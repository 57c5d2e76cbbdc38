/** Corrections to the Canadian forward sortation areas (FSAs) of the `zipcodes` package. */

/** H0H is reserved for letters to Santa Claus. */
export const EXCLUDED_CODES = ['H0H'];

/** Codes that take the name and position of a town instead of the source's. */
export const TOWNS_BY_CODE: Record<string, string> = {
  // No latitude in the source.
  E1H: 'Moncton, NB',
  E2E: 'Quispamsis, NB',
  E2H: 'Saint John, NB',
  E3C: 'Fredericton, NB',
  K0C: 'Cornwall, ON',
  K0H: 'Kingston, ON',
  K0K: 'Picton, ON',
  P0M: 'Greater Sudbury, ON',
  V0N: 'Gibsons, BC',
  // Misplaced in the source.
  A1Y: 'Carbonear, NL',
  E9A: 'Baie Ste. Anne, NB',
  J9Y: 'Rouyn-Noranda, QC',
  K1N: 'Ottawa, ON',
  N9K: 'Tecumseh, ON',
  T4L: 'Lacombe, AB',
  V9G: 'Ladysmith, BC',
  // Absent from the source.
  E3G: 'Fredericton, NB',
  G3B: 'Québec, QC',
  G3C: 'Québec, QC',
  G3N: 'Sainte Catherine de la Jacques Cartier, QC',
  G6Y: 'Lévis, QC',
  J1C: 'Sherbrooke, QC',
  J1R: 'Sherbrooke, QC',
  J2M: 'Granby, QC',
  J5C: 'Sainte-Catherine, QC',
  J5N: 'Sainte-Anne-des-Plaines, QC',
  J7W: 'Pincourt, QC',
  L3L: 'Vaughan, ON',
  L7K: 'Caledon, ON',
  L8B: 'Hamilton, ON',
  L9E: 'Milton, ON',
  L9J: 'Barrie, ON',
  L9X: 'Barrie, ON',
  P7L: 'Neebing, ON',
  R1C: 'Lockport, MB',
  R4G: 'Winnipeg, MB',
  S4K: 'Regina, SK',
  S4M: 'Regina, SK',
  S7W: 'Saskatoon, SK',
  T1Z: 'Calgary, AB',
  T3S: 'Calgary, AB',
  T3T: 'Calgary, AB',
  T4M: 'Blackfalds, AB',
  T6Y: 'Edmonton, AB',
  T8T: 'St. Albert, AB',
  V3Z: 'Surrey, BC',
  V7Z: 'Sechelt, BC',
  V9Z: 'Sooke, BC',
};

/** The source names these codes after a neighbourhood or an institution. */
export const CITY_NAMES_BY_CODE_PATTERN: [RegExp, string][] = [
  [/^G(1G|2[JKMN])/, 'Québec'],
  // Anjou, Outremont, Westmount and Verdun keep their names, which addresses use.
  [/^H(?!1[JK]|2V|3[YZ]|4[GH])[1-5]/, 'Montréal'],
  [/^H7/, 'Laval'],
  [/^K1A/, 'Ottawa'],
  [/^M[4-7]/, 'Toronto'],
];

/** The source has U+FFFD for every accented letter. These names complete the ones that the city data restores. */
export const ACCENTED_NAMES = [
  'Baie-Trinité',
  'Cap-Pelé',
  'Chénéville',
  'Grand-Mère',
  'Grande-Vallée',
  'Hébertville',
  "L'Île-Bizard",
  "L'Île-Dorval",
  'Lamèque',
  'Laterrière',
  'Les Îles-de-la-Madeleine',
  'River Hébert',
  'Saint-Émile',
  'Saint-Valère',
  'Sainte-Geneviève',
  'Sainte-Thérèse-de-Blainville',
  'Val-Bélair',
];
