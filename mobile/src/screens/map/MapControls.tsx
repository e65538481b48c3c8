import type { Coordinate } from '@forcella/core/model/track';
import { mdiLayersOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreSelection, useStoreState } from '../../hooks/useStoreState';
import type { CameraTarget } from '../../map/mapDescription';
import { OfflineMapNotice } from '../../map/OfflineMapNotice';
import { SPACING } from '../../styles/theme';
import { CompassButton } from './CompassButton';
import { CoverageNotice } from './CoverageNotice';
import { LayersSheet } from './LayersSheet';
import { ScaleBar } from './ScaleBar';
import { SearchButton } from './SearchButton';

interface MapControlsProps {
  onMoveCamera: (camera: CameraTarget) => void;
  onResetBearing: (center: Coordinate) => void;
  /** Legends of the active overlays. */
  children: ReactNode;
}

/** The top of the Map tab: search, notices and legends, then scale bar, layers button and compass. */
export function MapControls({ onMoveCamera, onResetBearing, children }: MapControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { map, serverInfo } = useStores();
  const viewport = useStoreSelection(map, (state) => state.viewport);
  const isOnline = useIsOnline();
  const isServerUnreachable = useStoreState(serverInfo.isUnreachable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.controls, { top: insets.top + SPACING.sm }]}>
      <SearchButton />
      <OfflineMapNotice bounds={viewport?.bounds} />
      {isOnline && isServerUnreachable && (
        <Notice
          tone="warning"
          message={t('map.serverUnreachable')}
          action={{ label: t('common.retry'), onPress: serverInfo.refresh }}
        />
      )}
      {isOnline && viewport && <CoverageNotice viewport={viewport} onMoveCamera={onMoveCamera} />}
      {children}
      <View style={styles.row}>
        <View>{viewport && <ScaleBar viewport={viewport} />}</View>
        <View style={styles.buttons}>
          <IconButton
            variant="floating"
            icon={mdiLayersOutline}
            label={t('map.layers.title')}
            onPress={() => setIsSheetOpen(true)}
          />
          {viewport && (
            <CompassButton
              bearingDeg={viewport.bearingDeg}
              onPress={() => onResetBearing(viewport.center)}
            />
          )}
        </View>
      </View>
      {isSheetOpen && <LayersSheet onClose={() => setIsSheetOpen(false)} />}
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
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  buttons: { gap: 12 },
});
