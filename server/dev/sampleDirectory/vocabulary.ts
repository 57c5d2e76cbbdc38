function splitList(text: string): string[] {
  return text.trim().split(/,\s+/);
}

export const ENGLISH_BRANDS = splitList(`
  Alder, Anchor, Beacon, Birchwood, Blue Door, Bluebird, Bridgeview, Brightside, Cardinal, Cedar, Clocktower,
  Compass, Copper Kettle, Cornerstone, Crossroads, Eastgate, Evergreen, Fairview, Five Points, Foxglove, Good Day,
  Greenway, Heritage, Hilltop, Juniper, Keystone, Lantern, Larkspur, Magnolia, Meridian, Midtown, Northside,
  Oak & Ivy, Old Town, Parkside, Pioneer, Red Brick, Ridgeline, Sparrow, Sunrise, Trailhead, Uptown, Village,
  West End, Willow, Alvarez, Bennett's, Castillo, Chen's, Delgado, Donovan's, Haddad, Hansen's, Kim's, Kowalski,
  Marino's, Murphy's, Nakamura, Nguyen, Okafor, Patel, Rosie's, Santos, Singh's, Sullivan's, Walker's`);

export const FRENCH_BRANDS = splitList(`
  Beaulieu, Bélanger, Bouchard, Côté, Gagnon, Lavoie, Leblanc, Morin, Pelletier, Tremblay, des Érables, du Coin,
  du Parc, du Quartier, de la Gare, Saint-Joseph`);

export const ENGLISH_STREETS = splitList(`
  Main St, Market St, Church St, Mill St, High St, Union St, Front St, Elm St, Oak St, Pine St, Walnut St, Spring St,
  Chestnut St, 2nd St, 4th St, 7th St, 12th St, Central Ave, Park Ave, Grand Ave, Maple Ave, Highland Ave,
  College Ave, Prospect Ave, Fairview Ave, 1st Ave, 3rd Ave, 5th Ave, Broadway, Commerce Dr, Lakeview Dr,
  Hillcrest Dr, Station Rd, Ridge Rd, Orchard Rd, University Blvd, Sunset Blvd`);

export const FRENCH_STREETS = splitList(`
  rue Principale, rue Notre-Dame, rue Saint-Jean, rue Saint-Denis, rue Champlain, rue Laurier, av. du Parc,
  av. Cartier, av. des Pins, boul. Saint-Joseph, boul. Saint-Laurent`);

/** Cities whose street names are too well known for the generic ones to be believable. */
export const STREETS_BY_CITY: Record<string, string[]> = {
  'New York, NY': splitList('Broadway, 2nd Ave, 3rd Ave, 7th Ave, 8th Ave, Lexington Ave, Amsterdam Ave'),
  'Toronto, ON': splitList('Yonge St, Queen St W, Bloor St W, Dundas St E, Bathurst St, Eglinton Ave W'),
  'Vancouver, BC': splitList('Main St, Cambie St, Granville St, Fraser St, W Broadway, W 4th Ave'),
};
