import { getWayToRoute } from '@forcella/core/guidance/progress/progressState';
import { getBounds } from '@forcella/core/geometry/bounds';
import { getConnectorGuidance } from '@forcella/core/guidance/rerouting/reroutingState';
import { getCoordinateAt } from '@forcella/core/route-index/routeIndex';
import { useMemo, useState } from 'react';
import { useStores } from '../../../context/AppContext';
import type { LayoutSize } from '../../../hooks/useLayoutSize';
import { useStoreSelection } from '../../../hooks/useStoreState';
import { createFittingCamera } from '../../../map/createFittingCamera';
import { getMetersPerDp } from '../../../map/getMetersPerDp';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import { SPACING } from '../../../styles/theme';
import type { CameraTarget, MapViewport } from '../../../views/mapDescription';
import { getShownPosition, getTravelBearingDeg } from './shownPosition';

const FOLLOW_ZOOMS = { hike: 16, mtb: 15.3, road: 14.8 };
/** Re-centring keeps the zoom that the user chose, unless the paths are too small at it. */
const MIN_FOLLOW_ZOOM = 13;
/** Shorter than the time between fixes, so the map rests and saves battery in between. */
const FOLLOW_DURATION_MS = 500;
/** Heading-up, this fraction of the visible map is added ahead of the user. */
const LOOK_AHEAD_FRACTION = 0.4;
/** Keeps the nearest point of the route clear of the attribution. */
const FITTING_MARGIN_DP = 32;

/** Heights of what covers the map's top and bottom, and the size of the part between them. */
interface MapLayout {
  top: number;
  visible: LayoutSize;
  bottom: number;
}

/** Returns the zoom, in half steps, at which `radiusM` around the centre stays visible. */
function getFittingZoom(lat: number, radiusM: number, { width, height }: LayoutSize): number {
  const radiusDp = Math.max(SPACING.md, Math.min(width, height) / 2 - FITTING_MARGIN_DP);
  const zoom = Math.log2((getMetersPerDp(lat, 0) * radiusDp) / radiusM);
  return Math.max(MIN_FOLLOW_ZOOM, Math.floor(zoom * 2) / 2);
}

export type GuidanceCamera = ReturnType<typeof useGuidanceCamera>;

/** Follows the user until they move the map or ask for the overview. */
export function useGuidanceCamera(guidance: ActiveGuidance, { top, visible, bottom }: MapLayout) {
  const { routeIndex, profile } = guidance.route;
  const isHeadingUp = useStoreSelection(
    useStores().settings,
    (state) => state.guidanceOrientation === 'headingUp',
  );
  const [chosenZoom, setChosenZoom] = useState(FOLLOW_ZOOMS[profile]);
  const [heldTarget, setHeldTarget] = useState<CameraTarget | null>(null);

  const { lat, lon } =
    getShownPosition(guidance) ??
    getCoordinateAt(routeIndex, guidance.session.progress.distanceAlongM);
  const bearingDeg = isHeadingUp ? getTravelBearingDeg(guidance) : 0;
  // With no way to follow, the map shows where the route lies.
  const wayToRoute = getConnectorGuidance(guidance.rerouting)
    ? null
    : getWayToRoute(guidance.session.progress);
  const paddingTop = top + (isHeadingUp && !wayToRoute ? visible.height * LOOK_AHEAD_FRACTION : 0);
  const zoom = wayToRoute
    ? Math.min(chosenZoom, getFittingZoom(lat, wayToRoute.distanceM, visible))
    : chosenZoom;
  const followTarget = useMemo(() => {
    const padding = { top: paddingTop, right: 0, bottom, left: 0 };
    return { center: { lat, lon }, zoom, bearingDeg, padding, durationMs: FOLLOW_DURATION_MS };
  }, [lat, lon, zoom, bearingDeg, paddingTop, bottom]);
  const target = heldTarget ?? followTarget;

  return {
    target,
    isFollowing: heldTarget === null,
    isHeadingUp,
    /** Takes the target that the map has, since any other would move it during the gesture. */
    holdTarget: (shownTarget: CameraTarget) => setHeldTarget(shownTarget),
    followPosition: () => setHeldTarget(null),
    showOverview: () =>
      setHeldTarget(
        createFittingCamera(getBounds(routeIndex.track), {
          top: top + SPACING.sm,
          bottom: bottom + SPACING.sm,
        }),
      ),
    adoptZoom: (viewport: MapViewport) => {
      const isUserZoom = heldTarget !== null && 'center' in heldTarget;
      if (isUserZoom)
        setChosenZoom(viewport.zoom >= MIN_FOLLOW_ZOOM ? viewport.zoom : FOLLOW_ZOOMS[profile]);
    },
  };
}
