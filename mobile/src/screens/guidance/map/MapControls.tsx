import { isStarting } from '@forcella/core/guidance/progress/progressQueries';
import {
  mdiChevronDown,
  mdiCompassOutline,
  mdiCrosshairsGps,
  mdiFitToScreenOutline,
  mdiNavigation,
} from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PlanChangeButton } from '../../../components/plan-change/PlanChangeButton';
import { Row } from '../../../components/Row';
import { useStores } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreSelection } from '../../../hooks/useStoreState';
import { LayersButton } from '../../../map/layers/LayersButton';
import { useIsSlopeEnabled } from '../../../map/terrain/useSlopeOverlay';
import { SPACING } from '../../../styles/theme';
import { ReverseButton } from '../banner/RemedyButtons';
import type { GuidanceView } from '../useActiveGuidance';
import { useIsCompact } from '../useIsCompact';
import type { GuidanceCamera } from './useGuidanceCamera';

interface MapControlsProps extends GuidanceView, Pick<ViewProps, 'onLayout'> {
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
export function MapControls({ camera, onLayout, ...view }: MapControlsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSlopeLegend = useIsSlopeEnabled();
  const isCompact = useIsCompact();
  const hasReverseButton = camera.isFollowing && isReverseOffered(view);
  return (
    <View onLayout={onLayout} style={styles.area}>
      <Row style={styles.row}>
        <Row>
          <IconButton
            variant="floating"
            icon={mdiChevronDown}
            label={t('guidance.minimize')}
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
          <LayersButton />
        </Row>
        <Row>
          <IconButton
            variant="floating"
            icon={mdiFitToScreenOutline}
            label={t('guidance.overview')}
            onPress={camera.showOverview}
          />
          <OrientationButton onChanged={camera.recenter} />
        </Row>
      </Row>
      <Row style={styles.offer}>
        {!camera.isFollowing && (
          <IconButton
            variant="floating"
            color="secondary"
            icon={mdiCrosshairsGps}
            label={t('guidance.recenter')}
            onPress={camera.recenter}
          />
        )}
        {hasReverseButton && <ReverseButton isIconOnly={hasSlopeLegend || isCompact} />}
        {view.displayState.kind !== 'distant' && (
          <PlanChangeButton
            fix={view.guidance.fix}
            isIconOnly={hasSlopeLegend || isCompact || hasReverseButton}
          />
        )}
      </Row>
    </View>
  );
}

function OrientationButton({ onChanged }: { onChanged: () => void }) {
  const { t } = useTranslation();
  const { settings } = useStores();
  const isHeadingUp = useStoreSelection(
    settings,
    (state) => state.guidanceOrientation === 'headingUp',
  );
  const guidanceOrientation = isHeadingUp ? 'northUp' : 'headingUp';
  const updateSettings = useAsyncAction(settings.update);
  return (
    <IconButton
      variant="floating"
      icon={isHeadingUp ? mdiNavigation : mdiCompassOutline}
      color="secondary"
      label={t(`guidance.orientation.${guidanceOrientation}`)}
      onPress={() => {
        updateSettings.run({ guidanceOrientation });
        onChanged();
      }}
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
