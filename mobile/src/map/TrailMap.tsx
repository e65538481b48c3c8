import { createMapStyle } from '@forcella/core/map-style/createMapStyle';
import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../context/AppContext';
import { useLanguage } from '../i18n/useLanguage';
import { SPACING } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { MapRenderer } from './3d/MapRenderer';
import { MapAttribution } from './MapAttribution';
import type { MapDescription, MapOverlay, MapPress, MapViewport } from './mapDescription';
import { OfflineFootnote } from './OfflineFootnote';
import { POSITION_LAYER_ID } from './overlays/positionOverlay';
import { SlopeFootnote } from './terrain/SlopeFootnote';
import { useSlopeOverlay } from './terrain/useSlopeOverlay';
import { useAuthorizationCount } from './useAuthorizationCount';
import { useBaseMap } from './useBaseMap';
import { useOfflineMask } from './useOfflineMask';

interface TrailMapProps extends Partial<Omit<MapDescription, 'mapStyle' | 'camera' | 'overlays'>> {
  camera: MapDescription['camera'];
  /** `null` entries are skipped. */
  overlays?: (MapOverlay | null)[];
  is3d?: boolean;
  /** Draws the slope with a compact legend while the user has it switched on. */
  isSlopeAllowed?: boolean;
  /** Set by a screen that explains the offline mask itself. */
  hasOfflineNotice?: boolean;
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
  bottomInset = 0,
  pressableLayerIds = [],
  onPositionPress,
  style = styles.filling,
  children,
  ...description
}: TrailMapProps) {
  const { serverUrl } = useServices().config;
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const baseMap = useBaseMap();
  const authorizationCount = useAuthorizationCount(baseMap);
  const offlineMask = useOfflineMask();
  const slopeOverlay = useSlopeOverlay(isSlopeAllowed);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const mapStyle = useMemo(
    () => createMapStyle({ serverUrl, baseMap, authorizationCount, colorScheme, language }),
    [serverUrl, baseMap, authorizationCount, colorScheme, language],
  );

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
        overlays={[slopeOverlay, offlineMask, ...overlays].filter((overlay) => overlay !== null)}
        markers={markers}
        isInteractive={isInteractive}
        pressableLayerIds={
          onPositionPress ? [POSITION_LAYER_ID, ...pressableLayerIds] : pressableLayerIds
        }
        onPress={handlePress}
        onViewportChanged={handleViewportChanged}
      />
      <View style={[styles.footnotes, { bottom: bottomInset + SPACING.xs }]}>
        {offlineMask && viewport && !hasOfflineNotice && (
          <OfflineFootnote center={viewport.center} />
        )}
        {slopeOverlay && <SlopeFootnote viewport={viewport} />}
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
