import { useTheme } from '../../styles/useTheme';
import type { MapViewport } from '../../views/mapDescription';
import { SUNLIGHT_OVERLAY } from './shadowOverlay';
import { useDeviceShadow } from './useDeviceShadow';
import { type ShadowOverlays, useServerShadow } from './useServerShadow';

/** Shades the ground at `timestampMs`, or nowhere for `null`. */
export function useShadowOverlays(
  timestampMs: number | null,
  viewport: MapViewport | null,
): ShadowOverlays {
  const { colorScheme } = useTheme();
  const deviceShadow = useDeviceShadow(timestampMs, viewport);
  const serverShadow = useServerShadow(deviceShadow ? null : timestampMs, viewport);
  const { overlays, tileStatus } = deviceShadow ?? serverShadow;
  const needsSunlight = colorScheme === 'dark' && overlays.length > 0;
  return { overlays: needsSunlight ? [SUNLIGHT_OVERLAY, ...overlays] : overlays, tileStatus };
}
