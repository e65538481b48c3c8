import type { Connector } from '@forcella/core/guidance/rerouting/connector';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Coordinate } from '@forcella/core/model/track';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import { createFeatureSource } from '../../../map/overlays/features';
import { createLineLayers, createTrackFeature } from '../../../map/overlays/lineOverlay';
import { MAP_COLORS } from '../../../styles/theme';
import type { MapOverlay, OverlayLayer } from '../../../views/mapDescription';

const CONNECTOR_LAYERS = createLineLayers('connector', { 'line-color': MAP_COLORS.connector });
/** Red and white, as barrier tape is. */
const BLOCKED_LAYERS: OverlayLayer[] = [
  {
    id: 'blocked-casing',
    type: 'line',
    paint: { 'line-color': MAP_COLORS.blocked, 'line-width': 10 },
  },
  {
    id: 'blocked-line',
    type: 'line',
    paint: { 'line-color': MAP_COLORS.casing, 'line-width': 7, 'line-dasharray': [1, 1] },
  },
];

function createOverlay(id: string, layers: OverlayLayer[], lines: Coordinate[][]): MapOverlay {
  const source = createFeatureSource(lines.map((line) => createTrackFeature(line)));
  return { id, source, layers, beforeLayerId: OVERLAY_SLOTS.lines };
}

export function createBlockedOverlay(lines: Coordinate[][]): MapOverlay {
  return createOverlay('blocked', BLOCKED_LAYERS, lines);
}

/** With no connector nothing is drawn, since a straight line would look like a way. */
export function createConnectorOverlay(connector: Connector | undefined): MapOverlay {
  const lines = connector ? [sliceRoute(connector.route.routeIndex, 0, connector.lengthM)] : [];
  return createOverlay('connector', CONNECTOR_LAYERS, lines);
}
