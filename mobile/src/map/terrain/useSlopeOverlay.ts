import { TILE_SETS } from '@forcella/core/api/tileSets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { createRasterSource } from '@forcella/core/map-style/sources';
import { useMemo } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useIsPro } from '../../hooks/useProGate';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { MapOverlay } from '../mapDescription';

/** Returns the slope overlay while `isAllowed` and a Pro user has it switched on. */
export function useSlopeOverlay(isAllowed = true): MapOverlay | null {
  const { serverUrl } = useServices().config;
  const { map } = useStores();
  const isPro = useIsPro();
  const isEnabled = useStoreSelection(map, (state) => state.isSlopeEnabled);
  const opacity = useStoreSelection(map, (state) => state.slopeOpacity);
  const source = useMemo(() => createRasterSource(serverUrl, TILE_SETS.slope), [serverUrl]);
  const overlay = useMemo(
    (): MapOverlay => ({
      id: 'slope',
      source,
      layers: [{ id: 'slope', type: 'raster', paint: { 'raster-opacity': opacity } }],
      beforeLayerId: OVERLAY_SLOTS.terrain,
    }),
    [source, opacity],
  );
  return isAllowed && isPro && isEnabled ? overlay : null;
}
