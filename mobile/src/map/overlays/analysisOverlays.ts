import type { DistanceRange } from '@forcella/core/analysis/ranges';
import { thinTrack } from '@forcella/core/geometry/thinTrack';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { PALETTES } from '@forcella/core/map-style/palette';
import { getCoordinateAt, type RouteIndex } from '@forcella/core/route-index/routeIndex';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import type { GeoJsonProperties } from 'geojson';
import type { ColoredRange } from '../../styles/analysisColors';
import { MAP_COLORS, type Theme } from '../../styles/theme';
import type { MapOverlay } from '../../views/mapDescription';
import { createFeatureSource, createPointFeature } from './features';
import {
  createLineLayers,
  createTrackFeature,
  LINE_LAYOUT,
  MAX_DRAWN_POINT_COUNT,
} from './lineOverlay';

const HIGHLIGHT_WIDTH_DP = 20;
/** MapLibre omits a line below one pixel in length, so a range below 30 m is drawn as a dot. */
const MIN_LINE_LENGTH_M = 30;

export function createRangeFeature(
  routeIndex: RouteIndex,
  { startM, endM }: DistanceRange,
  properties?: GeoJsonProperties,
) {
  const line = sliceRoute(routeIndex, startM, endM);
  const drawnFraction = MAX_DRAWN_POINT_COUNT / routeIndex.track.length;
  return createTrackFeature(thinTrack(line, line.length * drawnFraction), properties);
}

/** Goes above the route's own line, which stays uncovered where a range has its color. */
export function createColoredLineOverlay(
  routeIndex: RouteIndex | undefined,
  ranges: readonly ColoredRange[],
  { colorScheme }: Theme,
): MapOverlay {
  const features = routeIndex
    ? ranges
        .filter(({ color }) => color !== MAP_COLORS.route)
        .map((range) => createRangeFeature(routeIndex, range, { color: range.color }))
    : [];
  return {
    id: 'analysis',
    source: createFeatureSource(features),
    layers: createLineLayers(
      'analysis',
      { 'line-color': ['get', 'color'] },
      PALETTES[colorScheme].halo,
    ),
    beforeLayerId: OVERLAY_SLOTS.lines,
  };
}

/** Goes below the route's own line. */
export function createHighlightOverlay(
  routeIndex: RouteIndex | undefined,
  ranges: readonly DistanceRange[],
  { colors }: Theme,
): MapOverlay {
  const features = routeIndex
    ? ranges.map((range) =>
        range.endM - range.startM < MIN_LINE_LENGTH_M
          ? createPointFeature(getCoordinateAt(routeIndex, (range.startM + range.endM) / 2))
          : createRangeFeature(routeIndex, range),
      )
    : [];
  return {
    id: 'highlight',
    source: createFeatureSource(features),
    layers: [
      {
        id: 'highlight-line',
        type: 'line',
        layout: LINE_LAYOUT,
        paint: { 'line-color': colors.primary, 'line-width': HIGHLIGHT_WIDTH_DP },
      },
      {
        id: 'highlight-dot',
        type: 'circle',
        filter: ['==', ['geometry-type'], 'Point'],
        paint: { 'circle-color': colors.primary, 'circle-radius': 0.75 * HIGHLIGHT_WIDTH_DP },
      },
    ],
    beforeLayerId: OVERLAY_SLOTS.lines,
  };
}
