import type { Coordinates } from '@/lib/coordinates';

/** Apple Maps on iOS; elsewhere Google Maps, whose URL opens in the browser when the app is not installed. */
export function buildDirectionsUrl({ lat, lon }: Coordinates, platform: string): string {
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lon}`;
}
