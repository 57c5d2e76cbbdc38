export const DATA_CREDITS = [
  { name: 'GeoNames', description: 'Place search · CC BY 4.0', url: 'https://www.geonames.org' },
  { name: 'AggData', description: 'Canadian postal areas', url: 'https://www.aggdata.com' },
  { name: '© Mapbox', description: 'Map design and tiles', url: 'https://www.mapbox.com/about/maps' },
  {
    name: '© OpenStreetMap contributors',
    description: 'Map data · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
] as const;
