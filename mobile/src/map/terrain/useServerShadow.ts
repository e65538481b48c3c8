import { getShadowTileSet } from '@forcella/core/api/tileSets';
import { useMemo, useState } from 'react';
import { useServices } from '../../context/AppContext';
import { useTheme } from '../../styles/useTheme';
import type { MapOverlay, MapViewport } from '../../views/mapDescription';
import { createShadowOverlay, getShadowOverlayId } from './shadowOverlay';
import { areTilesAvailable, type TileStatus, useTileStatus } from './useTileStatus';

export interface ShadowOverlays {
  overlays: MapOverlay[];
  tileStatus: TileStatus;
}

/**
 * Shows the server's tiles for `timestampMs`, or none for `null`. A new time loads invisibly and then
 * replaces the old one, so nothing flickers. Times that the slider passes meanwhile are skipped.
 */
export function useServerShadow(
  timestampMs: number | null,
  viewport: MapViewport | null,
): ShadowOverlays {
  const { serverUrl } = useServices().config;
  const { colorScheme } = useTheme();
  const [{ shownMs, requestedMs }, setTimes] = useState({
    shownMs: timestampMs,
    requestedMs: timestampMs,
  });
  const tileSet = requestedMs === null ? null : getShadowTileSet(requestedMs);
  const sourceId = requestedMs === null ? null : getShadowOverlayId(requestedMs);
  const sourceStatus = useTileStatus(sourceId, tileSet, viewport);
  const [loadedMs, setLoadedMs] = useState<number | null>(null);
  const isPending = timestampMs !== null && requestedMs !== null && loadedMs !== requestedMs;
  const tileStatus = sourceStatus === 'loaded' && isPending ? 'loading' : sourceStatus;
  if (timestampMs === shownMs && requestedMs !== shownMs) {
    // The tiles of `shownMs` are still on the map, so it would never report them as loaded again.
    setTimes({ shownMs, requestedMs: shownMs });
    setLoadedMs(shownMs);
  } else if (tileStatus !== 'loading' && (shownMs !== requestedMs || requestedMs !== timestampMs)) {
    setTimes({ shownMs: requestedMs, requestedMs: timestampMs });
  }

  const isHidden = timestampMs === null || !areTilesAvailable(tileStatus);
  const overlays = useMemo(() => {
    if (isHidden) return [];
    return [...new Set([shownMs, requestedMs])]
      .filter((timeMs) => timeMs !== null)
      .map((timeMs, index) => ({
        ...createShadowOverlay(serverUrl, timeMs, colorScheme, index === 0),
        onLoaded: () => setLoadedMs(requestedMs),
      }));
  }, [isHidden, shownMs, requestedMs, serverUrl, colorScheme]);
  return { overlays, tileStatus };
}
