import type { Fix } from '@forcella/core/model/fix';
import { useEffect, useMemo, useState } from 'react';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useCompassHeadingDeg } from '../hooks/usePosition';
import { MAX_RECENT_FIX_AGE_MS } from '../stores/location/locationStore';
import type { MapOverlay } from '../views/mapDescription';
import { hasSteadyCourse } from './hasSteadyCourse';
import { createPositionOverlay } from './overlays/positionOverlay';

/**
 * The position dot, pointing where the user moves, or at a rest where the phone points. It turns
 * gray when no newer fix arrives.
 */
export function usePositionOverlay(fix: Fix | null): MapOverlay | null {
  const isActive = useIsScreenActive();
  const [expiredFix, setExpiredFix] = useState<Fix | null>(null);
  useEffect(() => {
    if (!fix || !isActive) return undefined;
    const timer = setTimeout(() => setExpiredFix(fix), MAX_RECENT_FIX_AGE_MS);
    return () => clearTimeout(timer);
  }, [fix, isActive]);

  const isExpired = fix === expiredFix;
  const compassHeadingDeg = useCompassHeadingDeg(
    fix !== null && (isExpired || !hasSteadyCourse(fix)),
  );

  return useMemo(() => {
    if (!fix) return null;
    const headingDeg = compassHeadingDeg ?? fix.headingDeg;
    return createPositionOverlay({ ...fix, headingDeg, isExpired });
  }, [fix, compassHeadingDeg, isExpired]);
}
