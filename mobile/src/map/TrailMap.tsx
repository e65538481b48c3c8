import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../styles/theme';
import type { MapDescription, MapOverlay, MapPress, MapViewport } from '../views/mapDescription';
import { MapRenderer } from './3d/MapRenderer';
import { MapAttribution } from './MapAttribution';
import { AvailabilityFootnote } from './notices/AvailabilityFootnote';
import { OfflineFootnote } from './notices/OfflineFootnote';
import { POSITION_LAYER_ID } from './overlays/positionOverlay';
import { SlopeFootnote } from './terrain/SlopeFootnote';
import { useIsSlopeEnabled, useSlopeOverlay } from './terrain/useSlopeOverlay';
import { useAvailableBaseMap } from './useAvailableBaseMap';
import { useMapStyle } from './useMapStyle';
import { useMaskedOverlays, useOfflineMask } from './useOfflineMask';
import { useTileFailureHandler } from './useTileFailureHandler';
import { useServerRecovery } from './useTileFailures';

interface TrailMapProps extends Partial<Omit<MapDescription, 'mapStyle' | 'camera' | 'overlays'>> {
  camera: MapDescription['camera'];
  /** `null` entries are skipped. */
  overlays?: (MapOverlay | null)[];
  is3d?: boolean;
  /** Draws the slope with a compact legend while the user has it switched on. */
  isSlopeAllowed?: boolean;
  /** Set by a screen that explains the offline mask itself. */
  hasOfflineNotice?: boolean;
  /** Set by a screen that itself reports a failing server and a missing premium map. */
  hasAvailabilityNotice?: boolean;
  /** Height of whatever covers the bottom of the map. The footnotes sit above it. */
  bottomInset?: number;
  /** Makes the position dot pressable. */
  onPositionPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned controls and panels. */
  children?: ReactNode;
}

/** The user's base map in the current theme and language, with its attribution. */
export function TrailMap({
  overlays = [],
  markers = [],
  isInteractive = true,
  is3d = false,
  isSlopeAllowed = false,
  hasOfflineNotice = false,
  hasAvailabilityNotice = false,
  bottomInset = 0,
  pressableLayerIds = [],
  onPositionPress,
  style = styles.filling,
  children,
  ...description
}: TrailMapProps) {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const view = viewport ?? description.camera;
  const center = 'center' in view ? view.center : getBoundsCenter(view.bounds);
  const { baseMap, missingMapName } = useAvailableBaseMap(center);
  const mapStyle = useMapStyle(baseMap);
  const offlineMask = useOfflineMask();
  const isSlopeShown = useIsSlopeEnabled() && isSlopeAllowed;
  const drawnOverlays = useMaskedOverlays(
    [useSlopeOverlay(isSlopeShown, viewport), ...overlays].filter((overlay) => overlay !== null),
    offlineMask,
    viewport,
  );
  const handleTileFailed = useTileFailureHandler(baseMap, mapStyle, drawnOverlays);
  useServerRecovery();

  function handleViewportChanged(newViewport: MapViewport): void {
    setViewport(newViewport);
    description.onViewportChanged?.(newViewport);
  }

  function handlePress(press: MapPress): void {
    if (press.featureProperties?.isPosition) onPositionPress?.();
    else description.onPress?.(press);
  }

  return (
    <View style={[styles.frame, style]}>
      <MapRenderer
        is3d={is3d}
        {...description}
        mapStyle={mapStyle}
        overlays={drawnOverlays}
        markers={markers}
        isInteractive={isInteractive}
        pressableLayerIds={
          onPositionPress ? [POSITION_LAYER_ID, ...pressableLayerIds] : pressableLayerIds
        }
        onPress={handlePress}
        onViewportChanged={handleViewportChanged}
        onTilesLoaded={() => drawnOverlays.forEach(({ onLoaded }) => onLoaded?.())}
        onTileFailed={handleTileFailed}
      />
      <View style={[styles.footnotes, { bottom: bottomInset + SPACING.xs }]}>
        {offlineMask && viewport && !hasOfflineNotice && (
          <OfflineFootnote center={viewport.center} />
        )}
        {!hasAvailabilityNotice && <AvailabilityFootnote missingMapName={missingMapName} />}
        {isSlopeShown && <SlopeFootnote viewport={viewport} />}
        <MapAttribution baseMap={baseMap} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  filling: { flex: 1 },
  footnotes: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
