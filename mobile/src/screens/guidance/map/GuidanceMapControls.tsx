import { isStarting } from '@forcella/core/guidance/progress/progressQueries';
import { mdiChevronDown, mdiCrosshairsGps, mdiFitToScreenOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PlanChangeButton } from '../../../components/plan-change/PlanChangeButton';
import { Row } from '../../../components/Row';
import { useIsSlopeEnabled } from '../../../map/terrain/useSlopeOverlay';
import { SPACING } from '../../../styles/theme';
import { ReverseButton } from '../banner/RecoveryButtons';
import { OptionsButton } from '../options/OptionsButton';
import type { GuidanceView } from '../useActiveGuidance';
import { useIsCompact } from '../useIsCompact';
import type { GuidanceCamera } from './useGuidanceCamera';

interface GuidanceMapControlsProps extends GuidanceView, Pick<ViewProps, 'onLayout'> {
  camera: GuidanceCamera;
}

/** At the start, the other direction may suit the user better. */
function isReverseOffered({ guidance, displayState: { kind } }: GuidanceView): boolean {
  return (
    !guidance.target.startsAtUser &&
    isStarting(guidance.session.progress) &&
    ['locating', 'distant', 'approaching', 'connecting', 'instruction'].includes(kind)
  );
}

/** Fills the visible part of the map, between the banner and the panel. */
export function GuidanceMapControls({ camera, onLayout, ...view }: GuidanceMapControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSlopeLegend = useIsSlopeEnabled();
  const isCompact = useIsCompact();
  const hasReverseButton = camera.isFollowing && isReverseOffered(view);
  const hasPlanChangeButton = !['distant', 'arrived'].includes(view.displayState.kind);
  return (
    <View onLayout={onLayout} style={styles.area}>
      <Row style={styles.row}>
        <IconButton
          variant="floating"
          icon={mdiChevronDown}
          label={t('guidance.minimize')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
        <Row>
          <CameraButton camera={camera} />
          <OptionsButton />
        </Row>
      </Row>
      <Row style={styles.offer}>
        {hasReverseButton && <ReverseButton isIconOnly={hasSlopeLegend || isCompact} />}
        {hasPlanChangeButton && <PlanChangeButton isIconOnly fix={view.guidance.fix} />}
      </Row>
    </View>
  );
}

function CameraButton({ camera }: { camera: GuidanceCamera }) {
  const { t } = useTranslation();
  return camera.isFollowing ? (
    <IconButton
      variant="floating"
      icon={mdiFitToScreenOutline}
      label={t('guidance.overview')}
      onPress={camera.showOverview}
    />
  ) : (
    <IconButton
      variant="floating"
      color="secondary"
      icon={mdiCrosshairsGps}
      label={t('guidance.recenter')}
      onPress={camera.followPosition}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'space-between',
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  // The margin keeps the map's attribution visible.
  offer: { alignSelf: 'flex-end', marginBottom: SPACING.md },
});
