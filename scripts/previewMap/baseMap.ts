import type { GeometryCollection, Position } from 'geojson';
import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { planarTriangleArea, presimplify, simplify } from 'topojson-simplify';
import type { Objects, Topology } from 'topojson-specification';

import type { City } from '../places/cities';
import { getRingArea, readCountryPolygons, readLakePolygons, readRegionBorders } from './geometrySources';

/** The smallest triangle, in square degrees, that survives simplification near a city and elsewhere. */
const URBAN_MIN_TRIANGLE_AREA = 0.00001;
const REMOTE_MIN_TRIANGLE_AREA = 0.01;

/** An island is kept when it is this many times the area of the smallest triangle. */
const MIN_ISLAND_TRIANGLE_COUNT = 10;

/** A position is near a city when one lies in the same grid cell or an adjacent one. */
const GRID_CELL_DEGREES = 0.1;

/** The objects are `countries`, `lakes` and `regionBorders`. Shorelines keep their detail only near `cities`. */
export function createBaseMap(cities: City[]): Topology {
  const urbanCellIds = new Set(cities.flatMap(listSurroundingCellIds));
  const getMinTriangleArea = (positions: Position[]): number =>
    positions.some((position) => urbanCellIds.has(getCellId(position)))
      ? URBAN_MIN_TRIANGLE_AREA
      : REMOTE_MIN_TRIANGLE_AREA;
  const isVisibleRing = (ring: Position[] = []): boolean =>
    getRingArea(ring) >= MIN_ISLAND_TRIANGLE_COUNT * getMinTriangleArea(ring);
  const omitSmallRings = (polygons: Position[][][]): GeometryCollection => ({
    type: 'GeometryCollection',
    geometries: polygons
      .filter(([exteriorRing]) => isVisibleRing(exteriorRing))
      .map((rings) => ({ type: 'Polygon', coordinates: rings.filter(isVisibleRing) })),
  });

  const fullTopology = topology({
    countries: omitSmallRings(readCountryPolygons()),
    lakes: omitSmallRings(readLakePolygons()),
    regionBorders: readRegionBorders(),
  }) as Topology<Objects>;
  const weightedTopology = presimplify(
    fullTopology,
    (triangle) => planarTriangleArea(triangle) / getMinTriangleArea(triangle),
  );
  return quantize(simplify(weightedTopology, 1), 1e6);
}

function getCellId([lon = 0, lat = 0]: Position): string {
  return `${Math.floor(lon / GRID_CELL_DEGREES)},${Math.floor(lat / GRID_CELL_DEGREES)}`;
}

function listSurroundingCellIds({ lat, lon }: City): string[] {
  const offsets = [-GRID_CELL_DEGREES, 0, GRID_CELL_DEGREES];
  return offsets.flatMap((lonOffset) => offsets.map((latOffset) => getCellId([lon + lonOffset, lat + latOffset])));
}
