import { TILE_SETS } from '@forcella/core/api/tileSets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { createRasterSource } from '@forcella/core/map-style/sources';
import { useMemo } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useIsPro } from '../../hooks/useProGate';
import { useStoreSelection } from '../../hooks/useStoreState';
import { useTheme } from '../../styles/useTheme';
import type { MapOverlay, MapViewport } from '../../views/mapDescription';
import { useSlopeStatus } from './useSlopeStatus';
import { areTilesAvailable } from './useTileStatus';

/** The dark map's paths are light gray, and would vanish on the lightest classes. */
const SLOPE_BRIGHTNESS = { light: 1, dark: 0.8 };

export function useIsSlopeEnabled(): boolean {
  const isEnabled = useStoreSelection(useStores().map, (state) => state.isSlopeEnabled);
  return useIsPro() && isEnabled;
}

/** Returns `null` where the tiles are missing, since the map would stretch distant ones instead. */
export function useSlopeOverlay(isShown: boolean, viewport: MapViewport | null): MapOverlay | null {
  const { serverUrl } = useServices().config;
  const { map } = useStores();
  const tileStatus = useSlopeStatus(viewport);
  const opacity = useStoreSelection(map, (state) => state.slopeOpacity);
  const brightness = SLOPE_BRIGHTNESS[useTheme().colorScheme];
  const source = useMemo(() => createRasterSource(serverUrl, TILE_SETS.slope), [serverUrl]);
  const overlay = useMemo(
    (): MapOverlay => ({
      id: 'slope',
      source,
      layers: [
        {
          id: 'slope',
          type: 'raster',
          paint: { 'raster-opacity': opacity, 'raster-brightness-max': brightness },
        },
      ],
      beforeLayerId: OVERLAY_SLOTS.terrain,
    }),
    [source, opacity, brightness],
  );
  return isShown && areTilesAvailable(tileStatus) ? overlay : null;
}
