import { getShadowTileSet } from '@forcella/core/api/tileSets';
import { OVERLAY_SLOTS } from '@forcella/core/map-style/overlaySlots';
import { createRasterSource } from '@forcella/core/map-style/sources';
import { useMemo, useState } from 'react';
import { useServices } from '../../context/AppContext';
import { useTheme } from '../../styles/useTheme';
import type { MapOverlay, MapViewport } from '../mapDescription';
import { type TileStatus, useTileStatus } from './useTileStatus';

export const SHADOW_OPACITY = { light: 0.42, dark: 0.7 };
/** MapLibre Native loads no tiles for a layer whose opacity is 0. */
const LOADING_OPACITY = 0.001;
const MAX_REQUESTED_TILE_COUNT = 12;

export interface ShadowOverlays {
  overlays: MapOverlay[];
  tileStatus: TileStatus;
}

function createShadowOverlay(serverUrl: string, timestampMs: number, opacity: number): MapOverlay {
  const id = `shadow-${timestampMs}`;
  // Any fade would let the ground show through between two times.
  const paint = {
    'raster-opacity': opacity,
    'raster-opacity-transition': { duration: 0, delay: 0 },
    'raster-fade-duration': 0,
  };
  return {
    id,
    source: createRasterSource(serverUrl, getShadowTileSet(timestampMs)),
    layers: [{ id, type: 'raster', paint }],
    beforeLayerId: OVERLAY_SLOTS.terrain,
  };
}

/**
 * Shades the ground at `timestampMs`, or nowhere for `null`. A new time loads invisibly and then
 * replaces the old one, so nothing flickers. Times that the slider passes meanwhile are skipped.
 */
export function useShadowOverlays(
  timestampMs: number | null,
  viewport: MapViewport | null,
): ShadowOverlays {
  const { serverUrl } = useServices().config;
  const opacity = SHADOW_OPACITY[useTheme().colorScheme];
  const [{ shownMs, requestedMs }, setTimes] = useState({
    shownMs: timestampMs,
    requestedMs: timestampMs,
  });
  const tileSet = requestedMs === null ? null : getShadowTileSet(requestedMs);
  const tileStatus = useTileStatus(tileSet, viewport, MAX_REQUESTED_TILE_COUNT);
  if (tileStatus.status !== 'loading' && (shownMs !== requestedMs || requestedMs !== timestampMs)) {
    setTimes({ shownMs: requestedMs, requestedMs: timestampMs });
  }

  const isHidden =
    timestampMs === null || tileStatus.status === 'failed' || tileStatus.status === 'offline';
  const overlays = useMemo(() => {
    const timesMs = isHidden ? [] : [...new Set([shownMs, requestedMs])];
    return timesMs
      .filter((timeMs) => timeMs !== null)
      .map((timeMs) =>
        createShadowOverlay(serverUrl, timeMs, timeMs === shownMs ? opacity : LOADING_OPACITY),
      );
  }, [isHidden, shownMs, requestedMs, serverUrl, opacity]);
  return { overlays, tileStatus };
}
