export const GRID_IMAGE_ID = 'grid';

const IMAGE_SIZE = 512;
const LINE_RGB = [179, 197, 255];

/** Lines where `xFactor × x + yFactor × y` is a multiple of `period`. Periods divide IMAGE_SIZE, so the image tiles. */
const LINE_SETS = [
  { xFactor: 2, yFactor: 1, period: 128, width: 2, alpha: 20 },
  { xFactor: -1, yFactor: 2, period: 64, width: 1.5, alpha: 16 },
  { xFactor: 2, yFactor: 1, period: 512, width: 4, alpha: 34 },
  { xFactor: -1, yFactor: 2, period: 512, width: 3.5, alpha: 34 },
];

function getPixelAlpha(x: number, y: number): number {
  let pixelAlpha = 0;
  for (const { xFactor, yFactor, period, width, alpha } of LINE_SETS) {
    const position = xFactor * x + yFactor * y;
    const distance = Math.abs(position - Math.round(position / period) * period) / Math.hypot(xFactor, yFactor);
    pixelAlpha = Math.max(pixelAlpha, alpha * Math.min(1, (width + 1) / 2 - distance));
  }
  return pixelAlpha;
}

/** A pattern of city blocks that makes panning visible at street zoom, where the bundled map has no roads. */
export function createGridImage(): ImageData {
  const image = new ImageData(IMAGE_SIZE, IMAGE_SIZE);
  for (let index = 0; index < IMAGE_SIZE * IMAGE_SIZE; index++) {
    image.data.set([...LINE_RGB, getPixelAlpha(index % IMAGE_SIZE, Math.floor(index / IMAGE_SIZE))], index * 4);
  }
  return image;
}
