import { hasPosition } from '@forcella/core/recording/momentPosition';
import { mdiCrosshairsGps } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PlanChangeButton } from '../../components/plan-change/PlanChangeButton';
import { MapHeader } from '../../components/Screen';
import { useStores } from '../../context/AppContext';
import { useOutingStatus } from '../../hooks/useOuting';
import { useCurrentFix } from '../../hooks/usePosition';
import { useRemoveScreenWhen } from '../../hooks/useRemoveScreenWhen';
import { useStoreSelection } from '../../hooks/useStoreState';
import { createMomentOverlay, MOMENT_LAYER_ID } from '../../map/overlays/momentOverlay';
import { TrailMap } from '../../map/TrailMap';
import { useDefaultCamera } from '../../map/useDefaultCamera';
import { useFollowingCamera } from '../../map/useFollowingCamera';
import { useGuidedRouteOverlays } from '../../map/useGuidedRouteOverlays';
import { usePositionOverlay } from '../../map/usePositionOverlay';
import { useRecordingOverlays } from '../../map/useRecordingOverlays';
import { RADIUS } from '../../styles/theme';
import { RecordingPanel } from './RecordingPanel';

const FOLLOW_ZOOM = 15;

export function RecordingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moments = useStoreSelection(useStores().recording, ({ session }) => session?.moments);
  useRemoveScreenWhen(useOutingStatus() === 'idle');
  const fix = useCurrentFix();
  const momentOverlay = useMemo(
    () => createMomentOverlay(moments?.filter(hasPosition) ?? []),
    [moments],
  );
  const overlays = [
    ...useGuidedRouteOverlays(),
    ...useRecordingOverlays(),
    momentOverlay,
    usePositionOverlay(fix),
  ];
  const defaultCamera = useDefaultCamera();
  const { camera, isFollowing, startFollowing, stopFollowing } = useFollowingCamera(fix, {
    zoom: FOLLOW_ZOOM,
  });

  return (
    <View style={styles.screen}>
      <TrailMap
        isSlopeAllowed
        camera={camera ?? defaultCamera}
        overlays={overlays}
        bottomInset={RADIUS.panel}
        pressableLayerIds={[MOMENT_LAYER_ID]}
        onPress={({ featureProperties }) =>
          featureProperties &&
          navigation.navigate('MomentGallery', { momentId: String(featureProperties.momentId) })
        }
        onPositionPress={() => navigation.navigate('MyPosition')}
        onGestureStarted={stopFollowing}
      >
        <MapHeader>
          {!isFollowing && (
            <IconButton
              variant="floating"
              icon={mdiCrosshairsGps}
              label={t('map.locate')}
              onPress={() => startFollowing(FOLLOW_ZOOM)}
            />
          )}
          <PlanChangeButton fix={fix} isIconOnly={!isFollowing} />
        </MapHeader>
      </TrailMap>
      <RecordingPanel />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
