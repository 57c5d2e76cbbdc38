interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Natural Earth's extents, widened by at least 0.2 degrees. */
const BOUNDS_BY_REGION: Record<string, Bounds> = {
  AL: { south: 30, north: 35.5, west: -89, east: -84.5 },
  AK: { south: 51, north: 72, west: -180, east: -129.5 },
  AZ: { south: 31, north: 37.5, west: -115.5, east: -108.5 },
  AR: { south: 32.5, north: 37, west: -95, east: -89 },
  CA: { south: 32, north: 42.5, west: -125, east: -113.5 },
  CO: { south: 36.5, north: 41.5, west: -109.5, east: -101.5 },
  CT: { south: 40.5, north: 42.5, west: -74, east: -71.5 },
  DE: { south: 38, north: 40.5, west: -76, east: -74.5 },
  DC: { south: 38.5, north: 39.5, west: -77.5, east: -76.5 },
  FL: { south: 24, north: 31.5, west: -88, east: -79.5 },
  GA: { south: 30, north: 35.5, west: -86, east: -80.5 },
  HI: { south: 18.5, north: 22.5, west: -160.5, east: -154.5 },
  ID: { south: 41.5, north: 49.5, west: -117.5, east: -110.5 },
  IL: { south: 36.5, north: 43, west: -92, east: -87 },
  IN: { south: 37.5, north: 42, west: -88.5, east: -84.5 },
  IA: { south: 40, north: 44, west: -97, east: -89.5 },
  KS: { south: 36.5, north: 40.5, west: -102.5, east: -94 },
  KY: { south: 36, north: 39.5, west: -90, east: -81.5 },
  LA: { south: 28.5, north: 33.5, west: -94.5, east: -88.5 },
  ME: { south: 42.5, north: 48, west: -71.5, east: -66.5 },
  MD: { south: 37.5, north: 40, west: -80, east: -74.5 },
  MA: { south: 41, north: 43.5, west: -74, east: -69.5 },
  MI: { south: 41.5, north: 48.5, west: -91, east: -82 },
  MN: { south: 43, north: 50, west: -97.5, east: -89 },
  MS: { south: 29.5, north: 35.5, west: -92, east: -87.5 },
  MO: { south: 35.5, north: 41, west: -96, east: -88.5 },
  MT: { south: 44, north: 49.5, west: -116.5, east: -103.5 },
  NE: { south: 39.5, north: 43.5, west: -104.5, east: -95 },
  NV: { south: 34.5, north: 42.5, west: -120.5, east: -113.5 },
  NH: { south: 42, north: 45.5, west: -73, east: -70.5 },
  NJ: { south: 38.5, north: 42, west: -76, east: -73.5 },
  NM: { south: 31, north: 37.5, west: -109.5, east: -102.5 },
  NY: { south: 40, north: 45.5, west: -80, east: -71.5 },
  NC: { south: 33.5, north: 37, west: -85, east: -75 },
  ND: { south: 45.5, north: 49.5, west: -104.5, east: -96 },
  OH: { south: 38, north: 42.5, west: -85.5, east: -80 },
  OK: { south: 33, north: 37.5, west: -103.5, east: -94 },
  OR: { south: 41.5, north: 46.5, west: -125, east: -116 },
  PA: { south: 39.5, north: 42.5, west: -81, east: -74.5 },
  RI: { south: 41, north: 42.5, west: -72.5, east: -71 },
  SC: { south: 31.5, north: 35.5, west: -84, east: -78 },
  SD: { south: 42, north: 46.5, west: -104.5, east: -96 },
  TN: { south: 34.5, north: 37, west: -90.5, east: -81 },
  TX: { south: 25.5, north: 37, west: -107, east: -93 },
  UT: { south: 36.5, north: 42.5, west: -114.5, east: -108.5 },
  VT: { south: 42.5, north: 45.5, west: -74, east: -71 },
  VA: { south: 36, north: 40, west: -84, east: -75 },
  WA: { south: 45, north: 49.5, west: -125, east: -116.5 },
  WV: { south: 37, north: 41, west: -83, east: -77.5 },
  WI: { south: 42, north: 47.5, west: -93.5, east: -86.5 },
  WY: { south: 40.5, north: 45.5, west: -111.5, east: -103.5 },
  AB: { south: 48.5, north: 60.5, west: -120.5, east: -109.5 },
  BC: { south: 48, north: 60.5, west: -139.5, east: -113.5 },
  MB: { south: 48.5, north: 60.5, west: -102.5, east: -88.5 },
  NB: { south: 44, north: 48.5, west: -69.5, east: -63.5 },
  NL: { south: 46, north: 61, west: -68, east: -52 },
  NT: { south: 59.5, north: 79, west: -137, east: -101.5 },
  NS: { south: 43, north: 47.5, west: -67, east: -59.5 },
  NU: { south: 51.5, north: 83.5, west: -121, east: -61 },
  ON: { south: 41.5, north: 57.5, west: -95.5, east: -74 },
  PE: { south: 45.5, north: 47.5, west: -65, east: -61.5 },
  QC: { south: 44.5, north: 63, west: -80, east: -56.5 },
  SK: { south: 48.5, north: 60.5, west: -110.5, east: -101 },
  YT: { south: 59.5, north: 70, west: -141.5, east: -123.5 },
};

export function isInRegionBounds(lat: number, lon: number, regionCode: string): boolean {
  const bounds = BOUNDS_BY_REGION[regionCode];
  return bounds !== undefined && lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
