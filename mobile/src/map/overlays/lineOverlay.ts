import { thinTrack } from '@forcella/core/geometry/thinTrack';
import { OVERLAY_IMAGES } from '@forcella/core/map-style/mapAssets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { splitAtBreaks, type Track } from '@forcella/core/model/track';
import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, GeoJsonProperties } from 'geojson';
import { MAP_COLORS } from '../../styles/theme';
import type { MapOverlay, OverlayLayer } from '../../views/mapDescription';
import { toPosition } from '../positions';
import { createFeatureSource, createPointFeature } from './features';

/** Serializing this many points for the map blocks a phone for about 30 ms. */
export const MAX_DRAWN_POINT_COUNT = 10_000;

export const LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LINE_WIDTH: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['zoom'],
  9,
  3,
  13,
  4,
  17,
  8,
];
const CASING_WIDTH: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['zoom'],
  9,
  5,
  13,
  7,
  17,
  12,
];

export function createLinesFeature(lines: Track[], properties: GeoJsonProperties): Feature {
  const coordinates = lines.map((line) => line.map(toPosition));
  return { type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates } };
}

/** Returns `track` as one feature with a gap at each break. A very long one is thinned. */
export function createTrackFeature(track: Track, properties: GeoJsonProperties = {}): Feature {
  const points = thinTrack(track, MAX_DRAWN_POINT_COUNT);
  const segments = splitAtBreaks(points).filter((segment) => segment.length > 1);
  return createLinesFeature(segments, properties);
}

/** Returns the layers `{id}-casing`, `{id}-line` and `{id}-arrows`. `paint` goes to the line. */
export function createLineLayers(
  id: string,
  paint: LineLayerSpecification['paint'],
  casingColor = MAP_COLORS.casing,
): OverlayLayer[] {
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: LINE_LAYOUT,
      paint: { 'line-color': casingColor, 'line-width': CASING_WIDTH },
    },
    {
      id: `${id}-line`,
      type: 'line',
      layout: LINE_LAYOUT,
      paint: { 'line-width': LINE_WIDTH, ...paint },
    },
    {
      id: `${id}-arrows`,
      type: 'symbol',
      minzoom: 13.5,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 90,
        'icon-image': OVERLAY_IMAGES.routeArrow,
        'icon-size': ['interpolate', ['linear'], ['zoom'], 13, 0.6, 17, 1],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}

export function createLineOverlay(id: string, track: Track, color = MAP_COLORS.route): MapOverlay {
  return {
    id,
    source: createFeatureSource([createTrackFeature(track)]),
    layers: createLineLayers(id, { 'line-color': color }),
    beforeLayerId: OVERLAY_SLOTS.lines,
  };
}

/** Marks the start with a green ring and the end with a black dot, which on a loop lies inside it. */
export function createEndpointOverlay(id: string, track: Track): MapOverlay | null {
  if (track.length === 0) return null;
  return {
    id,
    source: createFeatureSource([
      createPointFeature(track[0], { kind: 'start' }),
      createPointFeature(track[track.length - 1], { kind: 'end' }),
    ]),
    layers: [
      {
        id: `${id}-start`,
        type: 'circle',
        filter: ['==', ['get', 'kind'], 'start'],
        paint: {
          'circle-radius': 6,
          'circle-color': MAP_COLORS.casing,
          'circle-stroke-width': 4,
          'circle-stroke-color': MAP_COLORS.start,
        },
      },
      {
        id: `${id}-end`,
        type: 'circle',
        filter: ['==', ['get', 'kind'], 'end'],
        paint: {
          'circle-radius': 5,
          'circle-color': MAP_COLORS.end,
          'circle-stroke-width': 2,
          'circle-stroke-color': MAP_COLORS.casing,
        },
      },
    ],
    beforeLayerId: OVERLAY_SLOTS.points,
  };
}
