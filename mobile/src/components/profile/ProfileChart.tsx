import type { DistanceRange } from '@forcella/core/analysis/ranges';
import {
  type ElevationProfile,
  getNearestSample,
  type ProfileSample,
} from '@forcella/core/statistics/elevationProfile';
import { mdiArrowCollapseDown, mdiArrowCollapseUp } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { ColoredRange } from '../../styles/analysisColors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { ProfilePlot } from './ProfilePlot';

interface ProfileChartProps {
  /** A memoized result of `createElevationProfile`. */
  profile: ElevationProfile | null;
  /** Height of the plot, without its labels. */
  height?: number;
  /** `compact` has no row below the plot, and shows the lowest elevation beside the highest. */
  labels?: 'full' | 'compact' | 'none';
  /** The user's position. The part before it is gray. */
  progressM?: number;
  /** Distances along the track to mark, such as those of moments. */
  markDistancesM?: readonly number[];
  /** Memoized. Later ranges are drawn over earlier ones. */
  coloredRanges?: readonly ColoredRange[];
  selectedRanges?: readonly DistanceRange[];
  cursor?: ProfileSample | null;
  /** Lets the user drag the cursor. */
  onCursorChange?: (cursor: ProfileSample) => void;
}

export function ProfileChart({
  profile,
  height = 96,
  labels = 'full',
  onCursorChange,
  ...plotProps
}: ProfileChartProps) {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();
  const [{ width }, handleLayout] = useLayoutSize();
  if (!profile) {
    return (
      <AppText variant="detail" color="textMuted">
        {t('common.noElevation')}
      </AppText>
    );
  }

  const { cursor } = plotProps;
  const lowest = formatElevation(profile.minElevationM);
  const highest = formatElevation(profile.maxElevationM);
  const moveCursor = (event: GestureResponderEvent) =>
    onCursorChange?.(
      getNearestSample(profile, (event.nativeEvent.locationX / width) * profile.distanceM),
    );

  return (
    <View accessible role="img" aria-label={t('common.elevationProfile', { lowest, highest })}>
      {labels !== 'none' && (
        <Row style={styles.labels}>
          <Row>
            <ElevationLabel icon={mdiArrowCollapseUp} text={highest} />
            {labels === 'compact' && !cursor && (
              <ElevationLabel icon={mdiArrowCollapseDown} text={lowest} />
            )}
          </Row>
          {cursor && (
            <AppText variant="caption">{`${formatDistance(cursor.distanceM)} · ${cursor.isUnknown ? '–' : formatElevation(cursor.elevationM)}`}</AppText>
          )}
        </Row>
      )}
      <View
        onLayout={handleLayout}
        onStartShouldSetResponder={() => onCursorChange !== undefined}
        onResponderGrant={moveCursor}
        onResponderMove={moveCursor}
        style={[styles.plot, { height }]}
      >
        {width > 0 && (
          <ProfilePlot profile={profile} width={width} height={height} {...plotProps} />
        )}
      </View>
      {labels === 'full' && (
        <Row style={styles.labels}>
          <ElevationLabel icon={mdiArrowCollapseDown} text={lowest} />
          <AppText variant="caption" color="textMuted">
            {formatDistance(profile.distanceM)}
          </AppText>
        </Row>
      )}
    </View>
  );
}

/** The icon keeps an elevation in metres from being read as a distance. */
function ElevationLabel({ icon, text }: { icon: string; text: string }) {
  return (
    <Row gap={2}>
      <Icon path={icon} size={12} color="textMuted" />
      <AppText variant="caption" color="textMuted">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  // `locationX` is relative to the touched view, so the plot's children must take no touches.
  plot: { pointerEvents: 'box-only' },
});
