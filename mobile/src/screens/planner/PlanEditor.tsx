import type { ProfileSample } from '@forcella/core/statistics/elevationProfile';
import { mdiDotsVertical } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MapHeader } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStoreSelection } from '../../hooks/useStoreState';
import { LayersSheet } from '../../map/layers/LayersSheet';
import { FLOATING_SHADOW } from '../../styles/theme';
import type { MapViewport } from '../../views/mapDescription';
import type { PlannerParams } from '../screenParams';
import { NavigateButton } from './NavigateButton';
import { PlanMap } from './PlanMap';
import { PlanMenu } from './PlanMenu';
import { PlanPanel } from './PlanPanel';
import { PlanPlaceCard } from './PlanPlaceCard';
import { PlanTools } from './PlanTools';
import { SavePlanSheet } from './SavePlanSheet';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { usePlaceCard } from './usePlaceCard';
import { usePlanAnalysis } from './usePlanAnalysis';
import { usePlanCamera } from './usePlanCamera';
import { usePlanSummary } from './usePlanSummary';

export function PlanEditor({ trip, place: foundPlace }: Pick<PlannerParams, 'trip' | 'place'>) {
  const { t } = useTranslation();
  const plan = useStoreSelection(useStores().planner, (state) => state.plan);
  const summary = usePlanSummary(plan);
  const { camera, showBounds, showPlace, showPosition, startAtPosition } = usePlanCamera({
    isTrip: trip !== undefined,
  });
  const analysis = usePlanAnalysis(plan, showBounds);
  const [touchedSample, setTouchedSample] = useState<ProfileSample | null>(null);
  const cursor =
    summary?.elevationProfile?.samples.find((sample) => sample === touchedSample) ?? null;
  const [openSheet, setOpenSheet] = useState<'menu' | 'layers' | 'save' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { place, closeCard } = usePlaceCard(foundPlace, showPlace);
  useLeaveConfirmation();

  return (
    <View style={styles.screen}>
      <PlanMap
        camera={camera}
        analysis={analysis}
        cursor={place ?? cursor}
        bottomInset={panelSize.height}
        viewport={viewport}
        onViewportChanged={setViewport}
        onDismiss={place && closeCard}
      >
        <MapHeader>
          {plan.segments.length > 0 && (
            <Button
              variant={trip ? 'secondary' : 'primary'}
              label={t('common.save')}
              onPress={() => setOpenSheet('save')}
              style={styles.save}
            />
          )}
          <IconButton
            variant="floating"
            icon={mdiDotsVertical}
            label={t('planner.menu.title')}
            onPress={() => setOpenSheet('menu')}
          />
        </MapHeader>
        <PlanTools center={viewport?.center} />
      </PlanMap>
      {place ? (
        <PlanPlaceCard
          place={place}
          onLayout={handlePanelLayout}
          onAdded={() => showBounds(null)}
          onClose={closeCard}
        />
      ) : (
        <PlanPanel
          onLayout={handlePanelLayout}
          summary={summary}
          analysis={analysis}
          cursor={cursor}
          onCursorChange={setTouchedSample}
          onStartAtPosition={startAtPosition}
          footer={trip && <NavigateButton trip={trip} />}
        />
      )}
      {openSheet === 'menu' && (
        <PlanMenu
          onStartAtPosition={startAtPosition}
          onLocate={showPosition}
          onOpenLayers={() => setOpenSheet('layers')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'layers' && <LayersSheet isMapTab={false} onClose={closeSheet} />}
      {openSheet === 'save' && <SavePlanSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  save: { flexShrink: 1, boxShadow: FLOATING_SHADOW },
});
