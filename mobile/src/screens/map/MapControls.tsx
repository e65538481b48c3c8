import type { Coordinate } from '@forcella/core/model/track';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';
import { LayersButton } from '../../map/layers/LayersButton';
import { SPACING } from '../../styles/theme';
import type { CameraTarget } from '../../views/mapDescription';
import { CompassButton } from './CompassButton';
import { MapNotice } from './MapNotice';
import { ScaleBar } from './ScaleBar';
import { SearchButton } from './SearchButton';

interface MapControlsProps {
  onMoveCamera: (camera: CameraTarget) => void;
  onResetBearing: (center: Coordinate) => void;
  /** Legends of the active overlays. */
  children: ReactNode;
}

/** The top of the Map tab. The buttons have their own column, so a notice does not shift them. */
export function MapControls({ onMoveCamera, onResetBearing, children }: MapControlsProps) {
  const insets = useSafeAreaInsets();
  const viewport = useStoreSelection(useStores().map, (state) => state.viewport);

  return (
    <View style={[styles.controls, { top: insets.top + SPACING.sm }]}>
      <SearchButton />
      <View style={styles.row}>
        <View style={styles.information}>
          {viewport && <MapNotice viewport={viewport} onMoveCamera={onMoveCamera} />}
          {children}
          <View style={styles.scale}>{viewport && <ScaleBar viewport={viewport} />}</View>
        </View>
        <View style={styles.buttons}>
          <LayersButton />
          {viewport && (
            <CompassButton
              bearingDeg={viewport.bearingDeg}
              onPress={() => onResetBearing(viewport.center)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 12,
    right: 12,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  information: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  scale: { alignSelf: 'flex-start', pointerEvents: 'none' },
  buttons: { gap: 12 },
});
