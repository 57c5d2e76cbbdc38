import { buildDirectionsUrl } from '@/lib/directions';

it.each([
  ['ios', 'https://maps.apple.com/?daddr=48.98538,-123.07797'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=48.98538%2C-123.07797'],
])('builds the %s directions URL', (platform, expectedUrl) => {
  expect(buildDirectionsUrl({ lat: 48.98538, lon: -123.07797 }, platform)).toBe(expectedUrl);
});
