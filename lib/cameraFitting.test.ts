import fc from 'fast-check';

import {
  centerCameraOnOrigin,
  fitCameraToPoints,
  getContinentCamera,
  isPointInView,
  revealPoint,
} from '@/lib/cameraFitting';
import { panCamera } from '@/lib/mapCamera';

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

it.each([NEW_YORK, VANCOUVER, MIAMI])('includes %j in the continent view', (city) => {
  expect(isPointInView(city, getContinentCamera(VIEWPORT), VIEWPORT)).toBe(true);
});

describe('centerCameraOnOrigin', () => {
  it('centres on the origin', () => {
    expect(centerCameraOnOrigin(NEW_YORK, [MIAMI], VIEWPORT)).toMatchObject(NEW_YORK);
  });

  it('zooms out until a distant point is in view', () => {
    expect(isPointInView(MIAMI, centerCameraOnOrigin(NEW_YORK, [MIAMI], VIEWPORT), VIEWPORT)).toBe(true);
  });

  it('limits the zoom for a point at the origin', () => {
    expect(centerCameraOnOrigin(NEW_YORK, [NEW_YORK], VIEWPORT).zoom).toBe(14);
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
