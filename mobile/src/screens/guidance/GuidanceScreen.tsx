import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRemoveScreenWhen } from '../../hooks/useRemoveScreenWhen';
import { SPACING } from '../../styles/theme';
import { Banner } from './banner/Banner';
import { GuidanceMap } from './map/GuidanceMap';
import { GuidanceMapControls } from './map/GuidanceMapControls';
import { useGuidanceCamera } from './map/useGuidanceCamera';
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
  const insets = useSafeAreaInsets();
  const [top, handleTopLayout] = useLayoutSize();
  const [visible, handleVisibleLayout] = useLayoutSize();
  const [bottom, handleBottomLayout] = useLayoutSize();
  const camera = useGuidanceCamera(guidance, {
    top: top.height,
    visible,
    bottom: bottom.height,
  });

  return (
    <GuidanceMap guidance={guidance} camera={camera} bottomInset={bottom.height}>
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <View
          onLayout={handleTopLayout}
          style={[styles.edge, { paddingTop: insets.top + SPACING.sm }]}
        >
          <Banner displayState={displayState} courseDeg={guidance.motion?.courseDeg} />
          <Warnings
            missedSunsetMs={guidance.session.daylight?.missedSunsetMs ?? null}
            hasMissingTiles={guidance.hasMissingTiles}
            hasUnknownSlopes={guidance.hasUnknownSlopes}
            hasArrived={displayState.kind === 'arrived'}
          />
        </View>
        <GuidanceMapControls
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
    </GuidanceMap>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  edge: { paddingHorizontal: SPACING.sm, gap: SPACING.sm },
});
