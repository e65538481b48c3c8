import type { Fix } from '@forcella/core/model/fix';
import { findNearestLandmark, type NamedLandmark } from '@forcella/core/places/nearestLandmark';
import { useCallback, useEffect, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useAltitudeM } from '../../hooks/useAltitudeM';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { PositionReport } from '../../i18n/positionText';
import { MAX_RECENT_FIX_AGE_MS } from '../../stores/location/locationStore';
import { loadNearbyLandmarks } from '../../stores/places/loadNearbyLandmarks';

const AGE_UPDATE_INTERVAL_MS = 1000;
/**
 * The position is rounded to 0.005°, about 500 m, so landmarks load only when that cell changes.
 */
const GRID_STEP_DEG = 0.005;

const snapToGrid = (degrees: number) => Math.round(degrees / GRID_STEP_DEG) * GRID_STEP_DEG;

function useLastFix() {
  const { clock } = useServices();
  const { location } = useStores();
  const isActive = useIsScreenActive();
  const [lastFix, setLastFix] = useState(location.getLastFix);
  useEffect(() => {
    if (!isActive) return undefined;
    const updateFix = () => setLastFix(location.getLastFix());
    const subscriptions = [
      location.watchFixes(updateFix),
      clock.startTicker(AGE_UPDATE_INTERVAL_MS, updateFix),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isActive, clock, location]);
  return lastFix;
}

function useNearbyLandmarks(fix: Fix | null): NamedLandmark[] {
  const { errorLog } = useServices();
  const { tileStore } = useStores();
  const lat = fix && snapToGrid(fix.lat);
  const lon = fix && snapToGrid(fix.lon);
  const landmarks = useAsyncValue(
    useCallback(
      async () =>
        lat === null || lon === null ? [] : loadNearbyLandmarks(tileStore, errorLog, { lat, lon }),
      [tileStore, errorLog, lat, lon],
    ),
  );
  return landmarks.status === 'loaded' ? landmarks.value : [];
}

/** Returns `null` until the first fix of this launch. */
export function usePositionReport(): PositionReport | null {
  const lastFix = useLastFix();
  const altitudeM = useAltitudeM(lastFix?.fix ?? null);
  const landmarks = useNearbyLandmarks(lastFix?.fix ?? null);
  if (!lastFix) return null;
  return {
    ...lastFix,
    altitudeM,
    isOld: lastFix.ageMs > MAX_RECENT_FIX_AGE_MS,
    nearest: findNearestLandmark(landmarks, lastFix.fix),
  };
}
