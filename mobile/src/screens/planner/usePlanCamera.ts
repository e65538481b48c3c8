import { getBounds } from '@forcella/core/geometry/bounds';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { FoundPlace } from '@forcella/core/places/foundPlace';
import { prependPoint } from '@forcella/core/planner/editPlan';
import { needsRouting, type Plan } from '@forcella/core/planner/plan';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useStoreSelection } from '../../hooks/useStoreState';
import { createFittingCamera } from '../../map/createFittingCamera';
import { createPlaceCamera } from '../../map/createPlaceCamera';
import { useDefaultCamera } from '../../map/useDefaultCamera';
import { CAMERA_ANIMATION_MS } from '../../map/useFollowingCamera';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import type { CameraTarget } from '../../views/mapDescription';
import { MAX_PANEL_HEIGHT_FRACTION } from './PlanPanel';

const PLANNING_ZOOM = 13.5;
/** Estimates, since the first camera is computed before the panel's layout. */
const TYPICAL_PANEL_HEIGHT_DP = 340;
const TYPICAL_TRIP_PANEL_HEIGHT_DP = 430;
const CONTROLS_MARGIN_DP = MIN_TOUCH_SIZE + SPACING.xl;

/**
 * The camera opens on the plan, and fits it once more if it opened with unrouted segments. After
 * that it moves only on request.
 */
export function usePlanCamera({ isTrip }: { isTrip: boolean }) {
  const { t } = useTranslation();
  const { planner, location } = useStores();
  const insets = useSafeAreaInsets();
  const requestLocation = useLocationRequest();
  const defaultCamera = useDefaultCamera();
  const { height, fontScale } = useWindowDimensions();
  const panelHeight = Math.min(
    (isTrip ? TYPICAL_TRIP_PANEL_HEIGHT_DP : TYPICAL_PANEL_HEIGHT_DP) * fontScale + insets.bottom,
    height * MAX_PANEL_HEIGHT_FRACTION,
  );
  const padding = {
    top: insets.top + CONTROLS_MARGIN_DP,
    right: CONTROLS_MARGIN_DP,
    bottom: panelHeight + SPACING.xl,
    left: SPACING.xl,
  };
  const createPointCamera = (center: Coordinate) => ({ center, zoom: PLANNING_ZOOM, padding });

  function createPlanCamera(plan: Plan): CameraTarget | null {
    if (plan.points.length === 0) return null;
    if (plan.points.length === 1) return createPointCamera(plan.points[0]);
    return createFittingCamera(getBounds(getPlanTrack(plan)), padding);
  }

  const [camera, setCamera] = useState(() => createPlanCamera(planner.getState().plan));
  const animateCamera = (target: CameraTarget | null) =>
    setCamera(target && { ...target, durationMs: CAMERA_ANIMATION_MS });

  const isRouted = useStoreSelection(planner, ({ plan }) => !plan.segments.some(needsRouting));
  const [isFitPending, setIsFitPending] = useState(!isRouted);
  if (isFitPending && isRouted) {
    setIsFitPending(false);
    animateCamera(createPlanCamera(planner.getState().plan));
  }

  const locate = useAsyncAction(async (purpose: 'show' | 'start') => {
    if (!(await requestLocation('locate'))) return;
    const fix = await location.waitForFix();
    if (!fix) throw new Error('waitForFix returned null after FIRST_FIX_TIMEOUT_MS');
    if (purpose === 'start') planner.editPlan((plan, mode) => prependPoint(plan, fix, mode));
    animateCamera(
      purpose === 'start' ? createPlanCamera(planner.getState().plan) : createPointCamera(fix),
    );
  }, t('common.location.failed'));

  return {
    camera: camera ?? defaultCamera,
    /** `null` shows the whole plan. */
    showBounds: (bounds: Bounds | null) =>
      animateCamera(
        bounds ? createFittingCamera(bounds, padding) : createPlanCamera(planner.getState().plan),
      ),
    showPlace: (place: FoundPlace) => setCamera(createPlaceCamera(place)),
    showPosition: () => locate.runAction('show'),
    startAtPosition: () => locate.runAction('start'),
  };
}
