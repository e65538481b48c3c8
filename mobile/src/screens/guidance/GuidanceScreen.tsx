import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useCompassHeadingDeg } from '../../hooks/usePosition';
import { TrailMap } from '../../map/TrailMap';
import { useRemoveScreenWhen } from '../../navigation/useRemoveScreenWhen';
import { SPACING } from '../../styles/theme';
import { Banner } from './banner/Banner';
import { MapControls } from './map/MapControls';
import { getShownPosition } from './map/shownPosition';
import { useGuidanceCamera } from './map/useGuidanceCamera';
import { useGuidanceOverlays } from './map/useGuidanceOverlays';
import { GuidancePanel } from './panel/GuidancePanel';
import { useActiveGuidance, type GuidanceView } from './useActiveGuidance';
import { useKeepAwake } from './useKeepAwake';
import { Warnings } from './Warnings';

export function GuidanceScreen() {
  const view = useActiveGuidance();
  useKeepAwake();
  useRemoveScreenWhen(view === null);
  return view && <RunningGuidance {...view} />;
}

function RunningGuidance({ guidance, displayState }: GuidanceView) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [top, handleTopLayout] = useLayoutSize();
  const [visible, handleVisibleLayout] = useLayoutSize();
  const [bottom, handleBottomLayout] = useLayoutSize();
  const compassHeadingDeg = useCompassHeadingDeg();
  const headingDeg = compassHeadingDeg ?? guidance.motion?.courseDeg ?? null;
  const overlays = useGuidanceOverlays(guidance, getShownPosition(guidance), headingDeg);
  const camera = useGuidanceCamera(guidance, compassHeadingDeg, {
    top: top.height,
    visible,
    bottom: bottom.height,
  });

  return (
    <TrailMap
      camera={camera.target}
      overlays={overlays}
      isSlopeAllowed
      bottomInset={bottom.height}
      onPositionPress={() => navigation.navigate('MyPosition')}
      onGestureStarted={camera.hold}
      onViewportChanged={camera.adoptZoom}
    >
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          onLayout={handleTopLayout}
          style={[styles.edge, { paddingTop: insets.top + SPACING.sm }]}
        >
          <Banner displayState={displayState} headingDeg={headingDeg ?? 0} />
          <Warnings
            missedSunsetMs={guidance.session.daylight?.missedSunsetMs ?? null}
            hasMissingTiles={guidance.hasMissingTiles && displayState.kind !== 'arrived'}
          />
        </View>
        <MapControls
          camera={camera}
          guidance={guidance}
          displayState={displayState}
          onLayout={handleVisibleLayout}
        />
        <View
          onLayout={handleBottomLayout}
          style={[styles.edge, { paddingBottom: insets.bottom + SPACING.sm }]}
        >
          <GuidancePanel guidance={guidance} />
        </View>
      </View>
    </TrailMap>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  edge: { paddingHorizontal: SPACING.sm, gap: SPACING.sm },
});
