import type { PlanSummary } from '@forcella/core/planner/planSummary';
import type { ProfileSample } from '@forcella/core/statistics/elevationProfile';
import { mdiArrowBottomRight, mdiArrowTopRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FigureGrid } from '../../components/FigureGrid';
import { IconLabel } from '../../components/IconLabel';
import { ProfileChart } from '../../components/profile/ProfileChart';
import { Row } from '../../components/Row';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../styles/theme';
import { GradeBadges } from './GradeBadges';
import { useIsNarrow } from './useIsNarrow';

const CHART_HEIGHT = 44;

export interface PlanFiguresProps {
  summary: PlanSummary | null;
  cursor: ProfileSample | null;
  onCursorChange: (cursor: ProfileSample) => void;
}

export function PlanFigures({ summary, cursor, onCursorChange }: PlanFiguresProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatElevation } = useFormatter();
  const isNarrow = useIsNarrow();
  if (!summary) return null;

  const { distanceM, durationSec, ascentM, descentM, elevationProfile, lacksElevations } = summary;
  const lowerBoundSign = lacksElevations ? '≥' : '';
  const formatClimb = (climbM: number) =>
    elevationProfile ? lowerBoundSign + formatElevation(climbM) : '–';
  const climbs = (
    <>
      <IconLabel
        icon={mdiArrowTopRight}
        iconLabel={t('common.ascent')}
        text={formatClimb(ascentM)}
      />
      <IconLabel
        icon={mdiArrowBottomRight}
        iconLabel={t('common.descent')}
        text={formatClimb(descentM)}
      />
    </>
  );

  return (
    <View style={styles.container}>
      <Row>
        <View style={styles.mainFigures}>
          <FigureGrid
            figures={[
              { label: t('common.distance'), value: formatDistance(distanceM) },
              { label: t('common.duration'), value: lowerBoundSign + formatDuration(durationSec) },
            ]}
          />
        </View>
        {!isNarrow && <View style={styles.climbs}>{climbs}</View>}
      </Row>
      <Row isWrapping>
        {isNarrow && climbs}
        <GradeBadges grades={summary.grades} />
      </Row>
      <ProfileChart
        profile={elevationProfile}
        height={CHART_HEIGHT}
        cursor={cursor}
        onCursorChange={onCursorChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  mainFigures: { flex: 1 },
  climbs: { gap: SPACING.xs },
});
