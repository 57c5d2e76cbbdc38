/** WGS 84 degrees. */
export type Coordinates = { lat: number; lon: number };
