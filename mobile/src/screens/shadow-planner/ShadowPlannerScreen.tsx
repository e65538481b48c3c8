import { getBoundsCenter } from '@forcella/core/geometry/bounds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StackScreen } from '../../components/Screen';
import { useReferencedRoute } from '../../hooks/useReferencedRoute';
import { useDefaultCamera } from '../../map/useDefaultCamera';
import { SPACING } from '../../styles/theme';
import type { MapViewport } from '../../views/mapDescription';
import type { StackRouteProps } from '../screenParams';
import { PlanFailure } from './PlanFailure';
import { RouteChooser } from './RouteChooser';
import { ShadowMap } from './ShadowMap';
import { SunPlanControls } from './SunPlanControls';
import { TimeHeader } from './TimeHeader';
import { TimeSlider } from './TimeSlider';
import { usePlannerTime } from './usePlannerTime';
import { useSunPlan } from './useSunPlan';

export function ShadowPlannerScreen({ route: { params } }: StackRouteProps<'ShadowPlanner'>) {
  const { t } = useTranslation();
  const [reference, setReference] = useState(params);
  const routeRequest = useReferencedRoute(reference);
  const route = routeRequest.status === 'loaded' ? routeRequest.value : null;

  const camera = useDefaultCamera();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const cameraCenter = 'center' in camera ? camera.center : getBoundsCenter(camera.bounds);
  const time = usePlannerTime(route?.track.at(-1) ?? viewport?.center ?? cameraCenter);

  const planRequest = useSunPlan(route, time.noonMs);
  const plan = planRequest.status === 'loaded' ? planRequest.value : null;
  const request = routeRequest.status === 'loaded' ? planRequest : routeRequest;
  const hasPlan = reference && request.status !== 'failed' && plan?.outings.length !== 0;

  return (
    <StackScreen
      title={route?.name ?? t('terrain.shadow.title')}
      actions={reference && <RouteChooser variant="icon" onChange={setReference} />}
    >
      <ShadowMap
        timestampMs={time.timestampMs}
        track={route?.track}
        segments={plan?.segments}
        defaultCamera={camera}
        viewport={viewport}
        onViewportChanged={setViewport}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        {hasPlan ? (
          <SunPlanControls plan={plan} time={time} />
        ) : (
          <View>
            <TimeHeader time={time} />
            <TimeSlider time={time} />
          </View>
        )}
        {request.status === 'failed' && <PlanFailure {...request} isRouteLoaded={route !== null} />}
        {!reference && <RouteChooser variant="button" onChange={setReference} />}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '56%' },
  panelContent: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.sm },
});
