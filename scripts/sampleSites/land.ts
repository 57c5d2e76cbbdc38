import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Coordinates } from '@/lib/coordinates';

type BaseMap = Topology<{ countries: GeometryCollection; lakes: GeometryCollection }>;

const baseMap = JSON.parse(readFileSync(join(__dirname, '../../dev/previewMap/baseMap.json'), 'utf8')) as BaseMap;
const countries = feature(baseMap, baseMap.objects.countries).features as Feature<Polygon>[];
const lakes = feature(baseMap, baseMap.objects.lakes).features as Feature<Polygon>[];

/** Uses the preview map's shorelines, so that no pin is drawn in its water. */
export function isOnLand({ lat, lon }: Coordinates): boolean {
  const containsPoint = (polygon: Feature<Polygon>): boolean => booleanPointInPolygon([lon, lat], polygon);
  return countries.some(containsPoint) && !lakes.some(containsPoint);
}
