import { getElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import { getReroutedRemainder } from '@forcella/core/guidance/rerouting/reroutedRemainder';
import { createElevationProfile } from '@forcella/core/statistics/elevationProfile';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProfileChart } from '../../../components/profile/ProfileChart';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { StatisticGrid } from '../../../components/StatisticGrid';
import { useServices } from '../../../context/AppContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatSpokenArrivalTime, markAsMinimum } from '../../../i18n/statisticText';
import type { ActiveGuidance } from '../../../stores/guidance/guidanceState';
import { useIsCompact } from '../useIsCompact';
import { NextMilestone } from './NextMilestone';

const CHART_HEIGHT = 36;

export function RemainingStatistics({ guidance }: { guidance: ActiveGuidance }) {
  const { t } = useTranslation();
  const nowMs = useServices().clock.getTimestampMs();
  const formatter = useFormatter();
  const { formatArrivalTime, formatDistance, formatDuration, formatElevation } = formatter;
  const isCompact = useIsCompact();
  const { track, totalDistanceM } = guidance.route.routeIndex;
  const profile = useMemo(() => createElevationProfile(track), [track]);
  const elevationCoverage = useMemo(() => getElevationCoverage(track), [track]);
  const { distanceAlongM } = guidance.session.progress;
  const { distanceM, ascentM, durationSec, basis } = getReroutedRemainder(guidance);
  const distanceCoverage = basis === 'straightLine' ? 'partial' : 'complete';
  const coverage = basis === 'straightLine' ? 'partial' : elevationCoverage;
  const distance = markAsMinimum(formatDistance(distanceM), distanceCoverage);
  const ascent = markAsMinimum(formatElevation(ascentM), coverage);
  const arrival = {
    label: t('guidance.figure.arrival'),
    value: markAsMinimum(formatArrivalTime(nowMs, durationSec), coverage),
    spokenValue: markAsMinimum(
      formatSpokenArrivalTime({ t, formatter }, nowMs, durationSec),
      coverage,
    ),
  };
  const timeLeft = markAsMinimum(formatDuration(durationSec), coverage);
  return (
    <>
      <StatisticGrid
        isFixedSize={isCompact}
        items={[
          { label: t('guidance.figure.remaining'), value: distance },
          ...(profile ? [{ label: t('common.ascent'), value: ascent }] : []),
          ...(basis === 'routeOnly' ? [] : [arrival]),
        ]}
      />
      {!isCompact && (
        <Row gap={12}>
          <View style={styles.timeline}>
            {profile ? (
              <ProfileChart
                profile={profile}
                progressM={distanceAlongM}
                height={CHART_HEIGHT}
                labels="none"
              />
            ) : (
              <ProgressBar
                label={t('guidance.figure.progress')}
                progress={distanceAlongM / Math.max(1, totalDistanceM)}
              />
            )}
          </View>
          {basis !== 'routeOnly' && (
            <AppText variant="label">
              {t('guidance.figure.timeLeft', { duration: timeLeft })}
            </AppText>
          )}
        </Row>
      )}
      {!guidance.rerouting && <NextMilestone route={guidance.route} session={guidance.session} />}
    </>
  );
}

const styles = StyleSheet.create({ timeline: { flex: 1 } });
