import { PLACE_LAYER_IDS } from '@forcella/core/map-style/layers/pointLayers';
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocationRequest } from '../../hooks/useLocationRequest';
import { useCurrentFix } from '../../hooks/usePosition';
import { useIsPro } from '../../hooks/useProGate';
import { useStoreSelection } from '../../hooks/useStoreState';
import { TerrainLegend } from '../../map/terrain/TerrainLegend';
import { useTerrainLayers } from '../../map/terrain/useTerrainLayers';
import { TrailMap } from '../../map/TrailMap';
import { useDefaultCamera } from '../../map/useDefaultCamera';
import { useFollowingCamera } from '../../map/useFollowingCamera';
import { useGuidedRouteOverlays } from '../../map/useGuidedRouteOverlays';
import { usePositionOverlay } from '../../map/usePositionOverlay';
import { useRecordingOverlays } from '../../map/useRecordingOverlays';
import type { MapPress } from '../../views/mapDescription';
import type { TabParams } from '../screenParams';
import { MapActions } from './MapActions';
import { MapControls } from './MapControls';
import { MapPlaceCard } from './MapPlaceCard';
import { useSelectedPlace } from './useSelectedPlace';
import { USER_LAYER_IDS, useUserOverlays } from './useUserOverlays';

const MIN_LOCATE_ZOOM = 14;
const PRESSABLE_LAYER_IDS = [...USER_LAYER_IDS, ...PLACE_LAYER_IDS];

export function MapScreen({ route }: { route: RouteProp<TabParams, 'Map'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, map, prompts } = useStores();
  const requestLocation = useLocationRequest();
  const isPro = useIsPro();
  const is3dEnabled = useStoreSelection(map, (state) => state.is3dEnabled);
  const fix = useCurrentFix();
  const terrain = useTerrainLayers();
  const defaultCamera = useDefaultCamera({ isOrientationRestored: true });
  const { camera, isFollowing, startFollowing, stopFollowing, moveCamera, resetBearing } =
    useFollowingCamera(fix, null);
  const selection = useSelectedPlace(moveCamera);
  const [cardSize, handleCardLayout] = useLayoutSize();
  const overlays = [
    ...terrain.overlays,
    ...useUserOverlays(),
    ...useGuidedRouteOverlays(),
    ...useRecordingOverlays(),
    selection.overlay,
    usePositionOverlay(fix),
  ];

  const [handledParams, setHandledParams] = useState<typeof route.params>();
  if (route.params && route.params !== handledParams) {
    setHandledParams(route.params);
    if ('place' in route.params) selection.selectResult(route.params.place);
    else {
      selection.clearPlace();
      moveCamera(route.params.camera);
    }
  }

  const locateUser = useAsyncAction(async () => {
    if (!(await requestLocation('locate'))) return;
    startFollowing(Math.max(MIN_LOCATE_ZOOM, map.getState().viewport?.zoom ?? 0));
    if (!(await location.waitForFix())) prompts.showError(t('common.location.failed'));
  }, t('common.location.failed'));

  function openFeature(press: MapPress): void {
    const { poiId, routeId } = press.featureProperties ?? {};
    if (typeof poiId === 'string') navigation.navigate('PoiEditor', { poiId });
    else if (typeof routeId === 'string') navigation.navigate('RouteDetail', { routeId });
    else selection.selectFeature(press);
  }

  return (
    <TrailMap
      hasOfflineNotice
      hasAvailabilityNotice
      is3d={isPro && is3dEnabled}
      camera={camera ?? defaultCamera}
      overlays={overlays}
      pressableLayerIds={PRESSABLE_LAYER_IDS}
      bottomInset={selection.place ? cardSize.height : 0}
      onPress={openFeature}
      onLongPress={(coordinate) => navigation.navigate('PoiEditor', { coordinate })}
      onPositionPress={() => navigation.navigate('MyPosition')}
      onGestureStarted={stopFollowing}
      onViewportChanged={map.setViewport}
    >
      <MapControls onMoveCamera={moveCamera} onResetBearing={resetBearing}>
        <TerrainLegend layers={terrain} />
      </MapControls>
      {selection.place ? (
        <MapPlaceCard
          place={selection.place}
          onLayout={handleCardLayout}
          onClose={selection.clearPlace}
        />
      ) : (
        <MapActions isFollowing={isFollowing} onLocate={locateUser.runAction} />
      )}
    </TrailMap>
  );
}
