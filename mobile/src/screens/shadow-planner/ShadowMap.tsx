import { getBounds } from '@forcella/core/geometry/bounds';
import type { Track } from '@forcella/core/model/track';
import type { IlluminatedSegment } from '@forcella/core/terrain/routeIllumination';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createFittingCamera } from '../../map/createFittingCamera';
import { createEndpointOverlay, createLineOverlay } from '../../map/overlays/lineOverlay';
import { useShadowOverlays } from '../../map/terrain/useShadowOverlays';
import { TrailMap } from '../../map/TrailMap';
import { MAP_COLORS, SPACING } from '../../styles/theme';
import type { CameraTarget, MapViewport } from '../../views/mapDescription';
import { ShadowMapLegend } from './ShadowMapLegend';
import { createSunlitOverlay } from './sunlitOverlay';

/** Keeps a fitted route clear of the legend. */
const TOP_PADDING_DP = 64;

interface ShadowMapProps {
  timestampMs: number;
  track: Track | undefined;
  segments: readonly IlluminatedSegment[] | undefined;
  /** The camera while there is no track. */
  defaultCamera: CameraTarget;
  viewport: MapViewport | null;
  onViewportChanged: (viewport: MapViewport) => void;
}

export function ShadowMap({
  timestampMs,
  track,
  segments,
  defaultCamera,
  viewport,
  onViewportChanged,
}: ShadowMapProps) {
  const shadow = useShadowOverlays(timestampMs, viewport);
  const camera = useMemo(
    () => (track ? createFittingCamera(getBounds(track), { top: TOP_PADDING_DP }) : defaultCamera),
    [track, defaultCamera],
  );
  const routeOverlays = useMemo(() => {
    if (!track) return [];
    const line = segments
      ? createSunlitOverlay(segments)
      : createLineOverlay('route', track, MAP_COLORS.walked);
    return [line, createEndpointOverlay('endpoints', track)];
  }, [track, segments]);

  return (
    <TrailMap
      hasOfflineNotice={shadow.tileStatus === 'offline'}
      hasAvailabilityNotice={shadow.tileStatus === 'failed'}
      camera={camera}
      overlays={[...shadow.overlays, ...routeOverlays]}
      onViewportChanged={onViewportChanged}
    >
      <View style={styles.legend}>
        <ShadowMapLegend tileStatus={shadow.tileStatus} />
      </View>
    </TrailMap>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
