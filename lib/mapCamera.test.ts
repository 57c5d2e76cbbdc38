import {
  getLongitudeSpan,
  getOffsetFromCenter,
  getViewBounds,
  getZoomForLongitudeSpan,
  panCamera,
} from '@/lib/mapCamera';

it('bounds one tile at zoom 0 by the Web Mercator world', () => {
  expect(getViewBounds({ lat: 0, lon: 0, zoom: 0 }, { width: 256, height: 256 })).toEqual([
    -180,
    expect.closeTo(-85.0511, 4),
    180,
    expect.closeTo(85.0511, 4),
  ]);
});

it('measures the offset by which a camera was panned', () => {
  const camera = { lat: 49, lon: -123, zoom: 5.5 };

  expect(getOffsetFromCenter(camera, panCamera(camera, { x: 120, y: -300 }))).toEqual({
    x: expect.closeTo(120),
    y: expect.closeTo(-300),
  });
});

it('converts a zoom to a longitude span', () => {
  expect(getLongitudeSpan(3, 512)).toBeCloseTo(90);
});

it('converts a longitude span to a zoom', () => {
  expect(getZoomForLongitudeSpan(90, 512)).toBeCloseTo(3);
});
