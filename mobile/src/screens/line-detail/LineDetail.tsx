import { getBounds } from '@forcella/core/geometry/bounds';
import { thinTrack } from '@forcella/core/geometry/thinTrack';
import type { Activity } from '@forcella/core/model/activity';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Moment } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import {
  createElevationProfile,
  getDistanceAtTimeM,
  type ProfileSample,
} from '@forcella/core/statistics/elevationProfile';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProfileChart } from '../../components/profile/ProfileChart';
import { Row } from '../../components/Row';
import { MapHeader, ScreenFooter } from '../../components/Screen';
import { createFittingCamera } from '../../map/createFittingCamera';
import { createCursorOverlay } from '../../map/overlays/cursorOverlay';
import {
  createEndpointOverlay,
  createLineOverlay,
  MAX_DRAWN_POINT_COUNT,
} from '../../map/overlays/lineOverlay';
import { createMomentOverlay, MOMENT_LAYER_ID } from '../../map/overlays/momentOverlay';
import { TrailMap } from '../../map/TrailMap';
import { createStyleHook } from '../../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { AnalysisBadges } from '../analysis/AnalysisBadges';
import { AnalysisSections } from '../analysis/AnalysisSections';
import { useAnalysisView } from '../analysis/useAnalysisView';

const MAP_HEIGHT_FRACTION = 0.4;

interface LineDetailProps {
  name: string;
  /** Not empty. */
  track: Track;
  activity: Activity;
  /** Badges and labels under the name. */
  tags: ReactNode;
  statistics: ReactNode;
  moments?: readonly Moment[];
  onMomentPress?: (momentId: string) => void;
  /** Floating icon buttons over the map. */
  actions?: ReactNode;
  footer: ReactNode;
  /** Sections below the statistics, the profile and the analysis. */
  children: ReactNode;
}

/** The screen of a route or tour. The map stays in view, to show the cursor and the findings. */
export function LineDetail({
  name,
  track,
  activity,
  tags,
  statistics,
  moments,
  onMomentPress,
  actions,
  footer,
  children,
}: LineDetailProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const [cursor, setCursor] = useState<ProfileSample | null>(null);
  const [selectedBounds, setSelectedBounds] = useState<Bounds | null>(null);
  const analysisView = useAnalysisView({ track, activity }, setSelectedBounds);
  const profile = useMemo(() => createElevationProfile(track), [track]);
  const camera = useMemo(
    () =>
      createFittingCamera(selectedBounds ?? getBounds(thinTrack(track, MAX_DRAWN_POINT_COUNT)), {
        top: insets.top + MIN_TOUCH_SIZE + SPACING.md,
        bottom: 2 * RADIUS.panel,
      }),
    [track, selectedBounds, insets.top],
  );
  const lineOverlay = useMemo(() => createLineOverlay('route', track), [track]);
  const pointOverlays = useMemo(
    () => [createEndpointOverlay('endpoints', track), createMomentOverlay(moments ?? [])],
    [track, moments],
  );

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <TrailMap
        camera={camera}
        overlays={[
          analysisView.highlightOverlay,
          lineOverlay,
          analysisView.coloredLineOverlay,
          ...pointOverlays,
          createCursorOverlay(cursor),
        ]}
        pressableLayerIds={[MOMENT_LAYER_ID]}
        onPress={({ featureProperties }) =>
          featureProperties && onMomentPress?.(String(featureProperties.momentId))
        }
        bottomInset={RADIUS.panel}
        style={{ height: mapHeight }}
      >
        <MapHeader>{actions}</MapHeader>
      </TrailMap>
      <View style={styles.sheet}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.titleBlock}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
              {name}
            </AppText>
            <Row isWrapping>
              {tags}
              <AnalysisBadges view={analysisView} />
            </Row>
          </View>
          <Card style={styles.statistics}>
            {statistics}
            <ProfileChart
              profile={profile}
              coloredRanges={analysisView.coloredRanges}
              selectedRanges={analysisView.selectedRanges}
              cursor={cursor}
              onCursorChange={setCursor}
              markDistancesM={
                profile
                  ? moments?.map(({ timestampMs }) => getDistanceAtTimeM(profile, timestampMs))
                  : []
              }
            />
          </Card>
          <AnalysisSections view={analysisView} />
          {children}
        </ScrollView>
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sheet: {
    flex: 1,
    marginTop: -RADIUS.panel,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.background,
  },
  content: { padding: SPACING.md, paddingTop: 12, gap: SPACING.md },
  titleBlock: { gap: SPACING.sm },
  statistics: { gap: SPACING.md },
}));
