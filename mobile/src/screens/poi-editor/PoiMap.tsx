import type { PoiCategory } from '@forcella/core/model/poi';
import type { Coordinate } from '@forcella/core/model/track';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { createPoiOverlay } from '../../map/overlays/poiOverlay';
import { TrailMap } from '../../map/TrailMap';
import { RADIUS } from '../../styles/theme';

const ZOOM = 14;

export function PoiMap({ lat, lon, category }: Coordinate & { category: PoiCategory }) {
  const camera = useMemo(() => ({ center: { lat, lon }, zoom: ZOOM }), [lat, lon]);
  const overlay = useMemo(
    () => createPoiOverlay([{ id: 'edited', name: '', lat, lon, category }]),
    [lat, lon, category],
  );
  return <TrailMap camera={camera} overlays={[overlay]} isInteractive={false} style={styles.map} />;
}

const styles = StyleSheet.create({ map: { height: 160, borderRadius: RADIUS.card } });
