import { createMapStyle } from '@forcella/core/map-style/createMapStyle';
import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../context/AppContext';
import { useLanguage } from '../i18n/useLanguage';
import { useTheme } from '../styles/useTheme';
import { MapRenderer } from './3d/MapRenderer';
import { MapAttribution } from './MapAttribution';
import type { MapDescription, MapOverlay } from './mapDescription';
import { useBaseMap } from './useBaseMap';
import { useOfflineMask } from './useOfflineMask';

interface TrailMapProps extends Partial<Omit<MapDescription, 'mapStyle' | 'camera' | 'overlays'>> {
  camera: MapDescription['camera'];
  /** `null` entries are skipped. */
  overlays?: (MapOverlay | null)[];
  is3d?: boolean;
  /** Height of whatever covers the bottom of the map. The attribution sits above it. */
  bottomInset?: number;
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
  bottomInset = 0,
  style = styles.filling,
  children,
  ...description
}: TrailMapProps) {
  const { serverUrl } = useServices().config;
  const { colorScheme } = useTheme();
  const language = useLanguage();
  const baseMap = useBaseMap();
  const offlineMask = useOfflineMask();
  const mapStyle = useMemo(
    () => createMapStyle({ serverUrl, baseMap, colorScheme, language }),
    [serverUrl, baseMap, colorScheme, language],
  );

  return (
    <View style={[styles.frame, style]}>
      <MapRenderer
        is3d={is3d}
        {...description}
        mapStyle={mapStyle}
        overlays={[offlineMask, ...overlays].filter((overlay) => overlay !== null)}
        markers={markers}
        isInteractive={isInteractive}
      />
      <MapAttribution baseMap={baseMap} bottomInset={bottomInset} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, filling: { flex: 1 } });
