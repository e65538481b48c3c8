import type { Fix } from '@forcella/core/model/fix';
import { useMemo } from 'react';
import { useCompassHeadingDeg } from '../hooks/usePosition';
import type { MapOverlay } from './mapDescription';
import { createPositionOverlay } from './overlays/positionOverlay';

/** The position dot, pointing where the phone points, or with no compass where the user moves. */
export function usePositionOverlay(fix: Fix | null): MapOverlay | null {
  const compassHeadingDeg = useCompassHeadingDeg();
  return useMemo(
    () => fix && createPositionOverlay({ ...fix, headingDeg: compassHeadingDeg ?? fix.headingDeg }),
    [fix, compassHeadingDeg],
  );
}
