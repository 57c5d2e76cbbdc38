import fc from 'fast-check';

import { fitCameraToPoints, getDefaultCamera, isPointInView, revealPoint } from '@/lib/cameraFitting';
import { panCamera } from '@/lib/mapCamera';
import { buildLocation } from '@/tests/support/locationBuilders';

const VIEWPORT = { width: 390, height: 760, topInset: 160, bottomInset: 80 };
const NEW_YORK = { lat: 40.75, lon: -73.99 };
const VANCOUVER = { lat: 49.28, lon: -123.12 };
const MIAMI = { lat: 25.76, lon: -80.19 };

describe('fitCameraToPoints', () => {
  it('leaves every point in view', () => {
    const point = fc.record({
      lat: fc.double({ min: 25, max: 60, noNaN: true }),
      lon: fc.double({ min: -130, max: -55, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(point, { minLength: 1 }), (points) => {
        const camera = fitCameraToPoints(points, VIEWPORT);

        expect(points.filter((candidate) => !isPointInView(candidate, camera, VIEWPORT))).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('limits the zoom for a single point', () => {
    expect(fitCameraToPoints([NEW_YORK], VIEWPORT).zoom).toBe(15);
  });
});

describe('getDefaultCamera', () => {
  it.each([NEW_YORK, VANCOUVER, MIAMI])('shows %j without an origin', (city) => {
    expect(isPointInView(city, getDefaultCamera(null, [], VIEWPORT), VIEWPORT)).toBe(true);
  });

  it('centres on the origin', () => {
    expect(getDefaultCamera(NEW_YORK, [buildLocation(MIAMI)], VIEWPORT)).toMatchObject(NEW_YORK);
  });

  it('zooms out until the nearest location is in view', () => {
    expect(isPointInView(MIAMI, getDefaultCamera(NEW_YORK, [buildLocation(MIAMI)], VIEWPORT), VIEWPORT)).toBe(true);
  });

  it('ignores distant locations when one is nearby', () => {
    expect(getDefaultCamera(NEW_YORK, [buildLocation(MIAMI), buildLocation(NEW_YORK)], VIEWPORT).zoom).toBe(14);
  });
});

describe('a point behind the bottom inset', () => {
  const camera = { ...NEW_YORK, zoom: 12 };
  const coveredPoint = panCamera(camera, { x: 0, y: 340 });

  it('is not in view', () => {
    expect(isPointInView(coveredPoint, camera, VIEWPORT)).toBe(false);
  });

  it('is in view after revealPoint', () => {
    expect(isPointInView(coveredPoint, revealPoint(coveredPoint, camera, VIEWPORT), VIEWPORT)).toBe(true);
  });
});
