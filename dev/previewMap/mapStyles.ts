import type { GeoJSONSourceSpecification, StyleSpecification } from 'maplibre-gl';
import { feature } from 'topojson-client';
import type { GeometryObject, Topology } from 'topojson-specification';

import { colors, fonts } from '@/constants/theme';
import { TILE_SIZE } from '@/lib/mapCamera';

import { GRID_IMAGE_ID } from './gridImage';

type BaseMap = Topology<Record<'countries' | 'lakes' | 'regionBorders', GeometryObject>>;
type LabelRow = [name: string, lon: number, lat: number, minZoom: number];

// An import would make tsc infer a type from every row of these files.
const baseMap = require('./baseMap.json') as BaseMap;
const labelRows = require('./labels.json') as LabelRow[];

const WATER_COLOR = '#0A0E17';
const LAND_COLOR = '#1C2130';
const REGION_BORDER_COLOR = '#2E3446';
const OUTLINE_COLOR = '#363D52';

/** Needs no network: with no `glyphs` URL, MapLibre draws the labels from the app's own font. */
export function createOfflineStyle(): StyleSpecification {
  return {
    version: 8,
    sources: {
      countries: { type: 'geojson', data: feature(baseMap, baseMap.objects.countries) },
      lakes: { type: 'geojson', data: feature(baseMap, baseMap.objects.lakes) },
      regionBorders: { type: 'geojson', data: feature(baseMap, baseMap.objects.regionBorders) },
      labels: createLabelSource(),
    },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': WATER_COLOR } },
      {
        id: 'land',
        type: 'fill',
        source: 'countries',
        paint: { 'fill-color': LAND_COLOR, 'fill-outline-color': OUTLINE_COLOR },
      },
      {
        id: 'grid',
        type: 'fill',
        source: 'countries',
        minzoom: 10,
        paint: { 'fill-pattern': GRID_IMAGE_ID, 'fill-opacity': ['interpolate', ['linear'], ['zoom'], 10, 0, 12, 1] },
      },
      { id: 'regionBorders', type: 'line', source: 'regionBorders', paint: { 'line-color': REGION_BORDER_COLOR } },
      { id: 'lakes', type: 'fill', source: 'lakes', paint: { 'fill-color': WATER_COLOR } },
      {
        id: 'labels',
        type: 'symbol',
        source: 'labels',
        filter: ['>=', ['zoom'], ['get', 'minZoom']],
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [fonts.regular],
          'text-size': ['interpolate', ['linear'], ['get', 'minZoom'], 3, 13, 9, 11],
          'text-padding': 12,
          'symbol-sort-key': ['get', 'minZoom'],
        },
        paint: { 'text-color': colors.textMuted, 'text-halo-color': LAND_COLOR, 'text-halo-width': 1 },
      },
    ],
  };
}

export function createTileStyle(tileUrl: string): StyleSpecification {
  return {
    version: 8,
    sources: { tiles: { type: 'raster', tiles: [tileUrl], tileSize: TILE_SIZE } },
    layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
  };
}

function createLabelSource(): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: labelRows.map(([name, lon, lat, minZoom]) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { name, minZoom },
      })),
    },
  };
}
