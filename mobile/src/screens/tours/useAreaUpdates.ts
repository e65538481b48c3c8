import { useEffect } from 'react';
import { useStores } from '../../context/AppContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useTourSearch } from './useTourSearch';

/** Starts the search, and keeps its area current while the screen is visible. */
export function useAreaUpdates(): void {
  const { location } = useStores();
  const { filters, updateArea } = useTourSearch();
  const isActive = useIsScreenActive();
  const isNearMe = filters.area?.kind === 'nearMe';
  useEffect(() => {
    if (!isActive) return undefined;
    updateArea();
    return isNearMe ? location.watchFixes(updateArea) : undefined;
  }, [isActive, isNearMe, location, updateArea]);
}
