import type { Bounds } from '@forcella/core/model/bounds';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { TrailMap } from '../../map/TrailMap';
import { SPACING } from '../../styles/theme';
import type { CameraTarget, MapOverlay } from '../../views/mapDescription';
import { DownloadSheet } from './DownloadSheet';
import { EstimateStatistics, EstimateNotice } from './EstimateSummary';
import { getSelectionBounds, INITIAL_SELECTION } from './selection';
import { SelectionFrame } from './SelectionFrame';
import { useRegionDefinition } from './useRegionDefinition';
import { useRegionEstimate } from './useRegionEstimate';

interface RegionEditorProps {
  defaultName: string;
  tourId?: string;
  camera: CameraTarget;
  overlays?: MapOverlay[];
}

export function RegionEditor({ defaultName, tourId, camera, overlays }: RegionEditorProps) {
  const { t } = useTranslation();
  const [mapSize, handleLayout] = useLayoutSize();
  const [mapBounds, setMapBounds] = useState<Bounds | null>(null);
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  // Fixed while the sheet is open: its keyboard resizes the map, which would change the selection.
  const [confirmedBounds, setConfirmedBounds] = useState<Bounds | null>(null);

  const selectedBounds = useMemo(
    () =>
      mapBounds && mapSize.height > 0 ? getSelectionBounds(selection, mapSize, mapBounds) : null,
    [selection, mapSize, mapBounds],
  );
  const bounds = confirmedBounds ?? selectedBounds;
  const { definition, setOptions } = useRegionDefinition(bounds);
  const estimate = useRegionEstimate(definition);
  const lacksMapData = estimate.status === 'loaded' && estimate.value.limitError === 'noMapData';

  const footer = (
    <>
      <EstimateStatistics estimate={estimate} />
      <Button
        label={t('offline.editor.next')}
        isDisabled={!bounds || lacksMapData}
        onPress={() => setConfirmedBounds(bounds)}
      />
    </>
  );

  return (
    <StackScreen title={t('offline.editor.title')} footer={footer}>
      <View style={styles.map} onLayout={handleLayout}>
        <TrailMap
          camera={camera}
          overlays={overlays}
          isRotationLocked
          onViewportChanged={(viewport) => setMapBounds(viewport.bounds)}
        >
          <SelectionFrame selection={selection} mapSize={mapSize} onChange={setSelection} />
          {selection === INITIAL_SELECTION && (
            <View style={styles.hint}>
              <Notice message={t('offline.editor.hint')} />
            </View>
          )}
          <View style={styles.notice}>
            <EstimateNotice estimate={estimate} />
          </View>
        </TrailMap>
      </View>
      {confirmedBounds && definition && (
        <DownloadSheet
          defaultName={defaultName}
          tourId={tourId}
          definition={definition}
          estimate={estimate}
          onChange={setOptions}
          onClose={() => setConfirmedBounds(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  hint: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
  notice: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: INITIAL_SELECTION.left + SPACING.sm,
    pointerEvents: 'box-none',
  },
});
