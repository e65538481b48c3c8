import type { PlanSummary } from '@forcella/core/planner/planSummary';
import type { ProfileSample } from '@forcella/core/statistics/elevationProfile';
import { mdiArrowBottomRight, mdiArrowTopRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { ProfileChart } from '../../components/profile/ProfileChart';
import { Row } from '../../components/Row';
import { StatisticGrid } from '../../components/StatisticGrid';
import { GradientTimeNotice } from '../../components/statistics/GradientTimeNotice';
import { useFormatter } from '../../hooks/useFormatter';
import { formatClimb, markAsMinimum } from '../../i18n/statisticText';
import { SPACING } from '../../styles/theme';
import { AnalysisSummary } from '../analysis/AnalysisSummary';
import { useIsPanelNarrow } from './useIsPanelNarrow';
import type { PlanAnalysis } from './usePlanAnalysis';

const CHART_HEIGHT_DP = 44;

export interface PlanStatisticsProps {
  summary: PlanSummary | null;
  analysis: PlanAnalysis;
  cursor: ProfileSample | null;
  onCursorChange: (cursor: ProfileSample) => void;
}

export function PlanStatistics({ summary, analysis, cursor, onCursorChange }: PlanStatisticsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsPanelNarrow();
  if (!summary) return null;

  const { distanceM, durationSec, ascentM, descentM, elevationProfile, elevationCoverage } =
    summary;
  const climbs = (
    <>
      <IconLabel
        icon={mdiArrowTopRight}
        iconLabel={t('common.ascent')}
        text={formatClimb(formatter, ascentM, elevationCoverage)}
      />
      <IconLabel
        icon={mdiArrowBottomRight}
        iconLabel={t('common.descent')}
        text={formatClimb(formatter, descentM, elevationCoverage)}
      />
    </>
  );

  return (
    <View style={styles.container}>
      <Row>
        <View style={styles.mainItems}>
          <StatisticGrid
            items={[
              { label: t('common.distance'), value: formatter.formatDistance(distanceM) },
              {
                label: t('common.estimatedTime'),
                value: markAsMinimum(formatter.formatDuration(durationSec), elevationCoverage),
              },
            ]}
          />
        </View>
        {!isNarrow && <View style={styles.climbs}>{climbs}</View>}
      </Row>
      <AnalysisSummary view={analysis}>
        {isNarrow && <Row style={styles.inlineClimbs}>{climbs}</Row>}
      </AnalysisSummary>
      <GradientTimeNotice metrics={summary} />
      <ProfileChart
        profile={elevationProfile}
        coloredRanges={analysis.coloredRanges}
        selectedRanges={analysis.selectedRanges}
        height={CHART_HEIGHT_DP}
        labels={isNarrow ? 'compact' : 'full'}
        cursor={cursor}
        onCursorChange={onCursorChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  mainItems: { flex: 1 },
  inlineClimbs: { marginRight: SPACING.xs },
  climbs: { gap: SPACING.xs },
});
