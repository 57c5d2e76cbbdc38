/** WGS 84 degrees. */
export type Coordinates = { lat: number; lon: number };

export const RADIANS_PER_DEGREE = Math.PI / 180;
