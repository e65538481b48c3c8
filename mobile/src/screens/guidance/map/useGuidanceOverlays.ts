import { getConnectorGuidance } from '@forcella/core/guidance/rerouting/reroutingState';
import type { Fix } from '@forcella/core/model/fix';
import { useMemo } from 'react';
import { useStores } from '../../../context/AppContext';
import { useStoreSelection } from '../../../hooks/useStoreState';
import { createEndpointOverlay } from '../../../map/overlays/lineOverlay';
import { createPositionOverlay } from '../../../map/overlays/positionOverlay';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import type { MapOverlay } from '../../../views/mapDescription';
import { createBlockedOverlay, createConnectorOverlay } from './reroutingOverlays';
import {
  createCurrentChunkOverlay,
  createRouteOverlay,
  createRouteSource,
  getChunkIndex,
} from './routeOverlays';

/** The position dot covers 5 m of the line, so a finer step would only cost battery. */
const LINE_STEP_M = 5;

export function useGuidanceOverlays(
  { route: { routeIndex }, session, rerouting, reception }: ActiveGuidance,
  position: Fix | null,
  headingDeg: number | null,
): (MapOverlay | null)[] {
  const { status } = session.progress;
  const blockedLines = useStoreSelection(useStores().rerouting, (state) => state.blockedLines);
  const connector = getConnectorGuidance(rerouting)?.connector;
  // What a connector skips is gray like what is walked, so that one coloured line leads on.
  const distanceAlongM =
    connector?.joinM ?? Math.floor(session.progress.distanceAlongM / LINE_STEP_M) * LINE_STEP_M;
  const chunkIndex = getChunkIndex(routeIndex, distanceAlongM);
  const routeSource = useMemo(() => createRouteSource(routeIndex), [routeIndex]);
  return [
    useMemo(() => createRouteOverlay(routeSource, chunkIndex), [routeSource, chunkIndex]),
    useMemo(
      () => createCurrentChunkOverlay(routeIndex, distanceAlongM),
      [routeIndex, distanceAlongM],
    ),
    useMemo(() => createEndpointOverlay('guidance-ends', routeIndex.track), [routeIndex]),
    useMemo(() => createBlockedOverlay(blockedLines), [blockedLines]),
    useMemo(() => createConnectorOverlay(connector), [connector]),
    position &&
      createPositionOverlay({
        ...position,
        headingDeg,
        isOffRoute: status === 'offRoute',
        isExpired: reception !== 'available',
      }),
  ];
}
