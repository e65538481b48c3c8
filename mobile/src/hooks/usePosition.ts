import type { Fix } from '@forcella/core/model/fix';
import { useEffect, useState } from 'react';
import { useServices, useStores } from '../context/AppContext';
import { useIsScreenActive } from './useIsScreenActive';
import { useStoreSelection } from './useStoreState';

/** Returns the latest fix while the screen is active and access is granted. It never prompts. */
export function useCurrentFix(): Fix | null {
  const { location } = useStores();
  const isGranted = useStoreSelection(location, (state) => state.access === 'granted');
  const isWatching = useIsScreenActive() && isGranted;
  const [fix, setFix] = useState(() => location.getRecentFix());
  const [wasWatching, setWasWatching] = useState(isWatching);
  if (isWatching !== wasWatching) {
    setWasWatching(isWatching);
    // `fix` was not updated while the screen was inactive, so it is stale.
    if (isWatching) setFix(location.getRecentFix());
  }
  useEffect(() => (isWatching ? location.watchFixes(setFix) : undefined), [isWatching, location]);
  return isGranted ? fix : null;
}

/** Returns where the phone points while the screen is active, or `null` with no compass or when disabled. */
export function useCompassHeadingDeg(isEnabled = true): number | null {
  const { compass } = useServices();
  const isActive = useIsScreenActive() && isEnabled;
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);
  useEffect(
    () => (isActive ? compass.watchHeading(setHeadingDeg) : undefined),
    [isActive, compass],
  );
  return isEnabled ? headingDeg : null;
}
