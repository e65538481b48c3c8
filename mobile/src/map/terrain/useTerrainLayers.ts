import { TIME_STEP_MS } from '@forcella/core/terrain/daySteps';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useIsPro } from '../../hooks/useProGate';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { MapOverlay } from '../../views/mapDescription';
import { useShadowOverlays } from './useShadowOverlays';
import { useIsSlopeEnabled, useSlopeOverlay } from './useSlopeOverlay';
import type { TileStatus } from './useTileStatus';

const CLOCK_POLL_INTERVAL_MS = 60_000;

export interface TerrainLayers {
  overlays: (MapOverlay | null)[];
  isSlopeShown: boolean;
  shadow: { timestampMs: number; tileStatus: TileStatus } | null;
}

/** Returns the 15-minute step nearest to now while `isEnabled`. */
function useCurrentStepMs(isEnabled: boolean): number | null {
  const { clock } = useServices();
  const isTicking = useIsScreenActive() && isEnabled;
  const subscribe = useCallback(
    (onTick: () => void) =>
      isTicking ? clock.startTicker(CLOCK_POLL_INTERVAL_MS, onTick) : () => undefined,
    [clock, isTicking],
  );
  return useSyncExternalStore(subscribe, () =>
    isEnabled ? Math.round(clock.getTimestampMs() / TIME_STEP_MS) * TIME_STEP_MS : null,
  );
}

/** Returns the slope and the present shadow, as far as they are switched on in the layers sheet. */
export function useTerrainLayers(): TerrainLayers {
  const { map } = useStores();
  const isPro = useIsPro();
  const isSlopeShown = useIsSlopeEnabled();
  const isShadowShown = useStoreSelection(map, (state) => isPro && state.isShadowEnabled);
  const viewport = useStoreSelection(map, (state) =>
    isSlopeShown || isShadowShown ? state.viewport : null,
  );
  const timestampMs = useCurrentStepMs(isShadowShown);
  const { overlays, tileStatus } = useShadowOverlays(timestampMs, viewport);
  const slopeOverlay = useSlopeOverlay(isSlopeShown, viewport);
  return {
    overlays: [slopeOverlay, ...overlays],
    isSlopeShown,
    shadow: timestampMs === null ? null : { timestampMs, tileStatus },
  };
}
