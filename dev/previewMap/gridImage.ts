export const GRID_IMAGE_ID = 'grid';

const CELL_SIZE = 32;
const LINE_RGBA = [179, 197, 255, 14];
const TRANSPARENT_RGBA = [0, 0, 0, 0];

/** One cell of the grid that makes panning visible at street zoom, where the bundled map has no roads. */
export function createGridImage(): ImageData {
  const pixels = Array.from({ length: CELL_SIZE * CELL_SIZE }, (_, index) =>
    index < CELL_SIZE || index % CELL_SIZE === 0 ? LINE_RGBA : TRANSPARENT_RGBA,
  );
  return new ImageData(new Uint8ClampedArray(pixels.flat()), CELL_SIZE);
}
