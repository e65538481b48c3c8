import type { DistanceRange } from '@forcella/core/analysis/ranges';
import { thinTrack } from '@forcella/core/geometry/thinTrack';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Plan, Segment } from '@forcella/core/planner/plan';
import type { RouteIndex } from '@forcella/core/route-index/routeIndex';
import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { createRangeFeature } from '../../map/overlays/analysisOverlays';
import { createFeatureSource, createPointFeature } from '../../map/overlays/features';
import {
  createLineLayers,
  createTrackFeature,
  LINE_LAYOUT,
  MAX_DRAWN_POINT_COUNT,
} from '../../map/overlays/lineOverlay';
import { MAP_COLORS } from '../../styles/theme';
import type { MapOverlay, OverlayLayer } from '../../views/mapDescription';

const IS_FAILED: ExpressionSpecification = [
  '==',
  ['get', 'kind'],
  'failed' satisfies Segment['kind'],
];
const IS_PENDING: ExpressionSpecification = [
  '==',
  ['get', 'kind'],
  'pending' satisfies Segment['kind'],
];
const IS_UNROUTED: ExpressionSpecification = ['any', IS_FAILED, IS_PENDING];

const [CASING_LAYER, ...SOLID_LAYERS] = createLineLayers('plan', {
  'line-color': MAP_COLORS.route,
});
const [, DASHED_LAYER] = createLineLayers('plan-unrouted', {
  'line-color': ['case', IS_FAILED, MAP_COLORS.end, MAP_COLORS.route],
  'line-dasharray': [0.6, 2],
});
const LINE_LAYERS: OverlayLayer[] = [
  CASING_LAYER,
  ...SOLID_LAYERS.map((layer): OverlayLayer => ({ ...layer, filter: ['!', IS_UNROUTED] })),
  { ...DASHED_LAYER, filter: IS_UNROUTED },
];
const POINT_LAYERS: OverlayLayer[] = [
  {
    id: 'plan-points',
    type: 'circle',
    paint: {
      'circle-radius': 4,
      'circle-color': MAP_COLORS.casing,
      'circle-stroke-width': 2,
      'circle-stroke-color': MAP_COLORS.route,
    },
  },
];
const STEEP_LAYERS: OverlayLayer[] = [
  {
    id: 'plan-steep',
    type: 'line',
    layout: LINE_LAYOUT,
    paint: { 'line-color': MAP_COLORS.steepGround, 'line-width': 20, 'line-opacity': 0.7 },
  },
];

/** Their features have a `pointIndex` or a `segmentIndex`. */
export const PRESSABLE_LAYER_IDS = [POINT_LAYERS[0].id, CASING_LAYER.id];

export function createPlanOverlays({ points, segments }: Plan): MapOverlay[] {
  const pointCount = segments.reduce((count, { track }) => count + track.length, 0);
  const drawnFraction = MAX_DRAWN_POINT_COUNT / pointCount;
  const lineFeatures = segments.map(({ kind, track }, segmentIndex) =>
    createTrackFeature(thinTrack(track, track.length * drawnFraction), { kind, segmentIndex }),
  );
  const pointFeatures = points.map((point, pointIndex) =>
    createPointFeature(point, { pointIndex }),
  );
  return [
    {
      id: 'plan',
      source: createFeatureSource(lineFeatures),
      layers: LINE_LAYERS,
      beforeLayerId: OVERLAY_SLOTS.lines,
    },
    {
      id: 'plan-points',
      source: createFeatureSource(pointFeatures),
      layers: POINT_LAYERS,
      beforeLayerId: OVERLAY_SLOTS.points,
    },
  ];
}

export function createSteepOverlay(
  routeIndex: RouteIndex | undefined,
  ranges: readonly DistanceRange[],
): MapOverlay {
  return {
    id: 'plan-steep',
    source: createFeatureSource(
      routeIndex ? ranges.map((range) => createRangeFeature(routeIndex, range)) : [],
    ),
    layers: STEEP_LAYERS,
    beforeLayerId: OVERLAY_SLOTS.lines,
  };
}
