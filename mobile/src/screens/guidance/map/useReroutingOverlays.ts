import type { Connector } from '@forcella/core/guidance/rerouting/connector';
import {
  getConnectorGuidance,
  type Rerouting,
} from '@forcella/core/guidance/rerouting/reroutingState';
import { sliceRoute } from '@forcella/core/guidance/route-index/sliceRoute';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import type { Coordinate } from '@forcella/core/model/track';
import { useMemo } from 'react';
import { useStores } from '../../../context/AppContext';
import { useStoreSelection } from '../../../hooks/useStoreState';
import type { MapOverlay, OverlayLayer } from '../../../map/mapDescription';
import { createFeatureSource } from '../../../map/overlays/features';
import { createLineLayers, createTrackFeature } from '../../../map/overlays/lineOverlay';
import { MAP_COLORS } from '../../../styles/theme';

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

function listConnectorLines(connector: Connector | undefined): Coordinate[][] {
  return connector ? [sliceRoute(connector.route.routeIndex, 0, connector.lengthM)] : [];
}

/** Draws the connector and the reported closures. No straight line is drawn: it would look like a way. */
export function useReroutingOverlays(rerouting: Rerouting | null): MapOverlay[] {
  const blockedLines = useStoreSelection(useStores().rerouting, (state) => state.blockedLines);
  const connector = getConnectorGuidance(rerouting)?.connector;
  return [
    useMemo(() => createOverlay('blocked', BLOCKED_LAYERS, blockedLines), [blockedLines]),
    useMemo(
      () => createOverlay('connector', CONNECTOR_LAYERS, listConnectorLines(connector)),
      [connector],
    ),
  ];
}
