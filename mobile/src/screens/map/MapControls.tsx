import type { Coordinate } from '@forcella/core/model/track';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../components/Row';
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

/** The top of the Map tab. The compass is hidden at a bearing of 0°. */
export function MapControls({ onMoveCamera, onResetBearing, children }: MapControlsProps) {
  const insets = useSafeAreaInsets();
  const viewport = useStoreSelection(useStores().map, (state) => state.viewport);

  return (
    <View style={[styles.controls, { top: insets.top + SPACING.sm }]}>
      <Row style={styles.row}>
        <SearchButton />
        <LayersButton />
      </Row>
      {viewport && <MapNotice viewport={viewport} onMoveCamera={onMoveCamera} />}
      {children}
      {viewport && (
        <Row style={styles.row}>
          <View style={styles.scale}>
            <ScaleBar viewport={viewport} />
          </View>
          {Math.round(viewport.bearingDeg) % 360 !== 0 && (
            <CompassButton
              bearingDeg={viewport.bearingDeg}
              onPress={() => onResetBearing(viewport.center)}
            />
          )}
        </Row>
      )}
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
  row: { alignItems: 'flex-start', justifyContent: 'space-between', pointerEvents: 'box-none' },
  scale: { pointerEvents: 'none' },
});
