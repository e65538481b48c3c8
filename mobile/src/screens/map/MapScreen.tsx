import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useCurrentFix } from '../../hooks/usePosition';
import { useIsPro } from '../../hooks/useProGate';
import { useStoreSelection } from '../../hooks/useStoreState';
import type { CameraTarget, MapPress } from '../../map/mapDescription';
import { TerrainLegend } from '../../map/terrain/TerrainLegend';
import { useTerrainLayers } from '../../map/terrain/useTerrainLayers';
import { TrailMap } from '../../map/TrailMap';
import { useDefaultCamera } from '../../map/useDefaultCamera';
import { useFollowingCamera } from '../../map/useFollowingCamera';
import { useGuidedRouteOverlays } from '../../map/useGuidedRouteOverlays';
import { usePositionOverlay } from '../../map/usePositionOverlay';
import { useRecordingOverlays } from '../../map/useRecordingOverlays';
import type { TabParams } from '../../navigation/screenParams';
import { MapActions } from './MapActions';
import { MapControls } from './MapControls';
import { USER_LAYER_IDS, useUserOverlays } from './useUserOverlays';

const MIN_LOCATE_ZOOM = 14;

export function MapScreen({ route }: { route: RouteProp<TabParams, 'Map'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, map, prompts } = useStores();
  const requestLocation = useLocationRequest();
  const isPro = useIsPro();
  const is3dEnabled = useStoreSelection(map, (state) => state.is3dEnabled);
  const fix = useCurrentFix();
  const terrain = useTerrainLayers();
  const overlays = [
    ...terrain.overlays,
    ...useUserOverlays(),
    ...useGuidedRouteOverlays(),
    ...useRecordingOverlays(),
    usePositionOverlay(fix),
  ];
  const defaultCamera = useDefaultCamera({ isBearingRestored: true });
  const { camera, isFollowing, startFollowing, stopFollowing, moveCamera, resetBearing } =
    useFollowingCamera(fix, null);

  const [handledCamera, setHandledCamera] = useState<CameraTarget>();
  if (route.params && route.params.camera !== handledCamera) {
    setHandledCamera(route.params.camera);
    moveCamera(route.params.camera);
  }

  const locateUser = useAsyncAction(async () => {
    if (!(await requestLocation('locate'))) return;
    startFollowing(Math.max(MIN_LOCATE_ZOOM, map.getState().viewport?.zoom ?? 0));
    if (!(await location.waitForFix())) prompts.showError(t('common.location.failed'));
  }, t('common.location.failed'));

  function openFeature({ featureProperties }: MapPress): void {
    const { poiId, routeId } = featureProperties ?? {};
    if (typeof poiId === 'string') navigation.navigate('PoiEditor', { poiId });
    else if (typeof routeId === 'string') navigation.navigate('RouteDetail', { routeId });
  }

  return (
    <TrailMap
      hasOfflineNotice
      is3d={isPro && is3dEnabled}
      camera={camera ?? defaultCamera}
      overlays={overlays}
      pressableLayerIds={USER_LAYER_IDS}
      onPress={openFeature}
      onLongPress={(coordinate) => navigation.navigate('PoiEditor', { coordinate })}
      onPositionPress={() => navigation.navigate('MyPosition')}
      onGestureStarted={stopFollowing}
      onViewportChanged={(viewport) => map.update({ viewport })}
    >
      <MapControls onMoveCamera={moveCamera} onResetBearing={resetBearing}>
        <TerrainLegend layers={terrain} />
      </MapControls>
      <MapActions isFollowing={isFollowing} onLocate={locateUser.run} />
    </TrailMap>
  );
}
