export const DATA_CREDITS = [
  { name: 'GeoNames', description: 'Postal codes and cities · CC BY 4.0', url: 'https://www.geonames.org' },
  { name: '© Mapbox', description: 'Map design and tiles', url: 'https://www.mapbox.com/about/maps' },
  {
    name: '© OpenStreetMap contributors',
    description: 'Map data · ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
] as const;
