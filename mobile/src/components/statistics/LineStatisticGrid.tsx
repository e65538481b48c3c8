import { getElevationCoverage } from '@forcella/core/elevation/elevationCoverage';
import type { RouteSummary } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import { estimateDurationSec } from '@forcella/core/statistics/duration';
import { measureLine } from '@forcella/core/statistics/lineMetrics';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useFormatter } from '../../hooks/useFormatter';
import { formatClimb, markAsMinimum } from '../../i18n/statisticText';
import { runInSlices } from '../../tasks/runInSlices';
import { Notice } from '../Notice';
import { StatisticGrid } from '../StatisticGrid';
import { GradientTimeNotice } from './GradientTimeNotice';

interface LineStatisticGridProps {
  /** The stored totals of a route or tour, which show before a long track has been measured. */
  line: Pick<RouteSummary, 'activity' | 'distanceM' | 'ascentM' | 'descentM'>;
  track: Track;
  /** A recording's own time, which replaces the estimates. */
  recordedSec?: number;
  /** A tour's estimated time, which its editor may have set. */
  catalogSec?: number;
}

/** The statistics of a route or tour, with notices for partial elevations and a longer time. */
export function LineStatisticGrid({
  line,
  track,
  recordedSec,
  catalogSec,
}: LineStatisticGridProps) {
  const { activity, distanceM, ascentM, descentM } = line;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const coverage = useMemo(() => getElevationCoverage(track), [track]);
  const measurement = useAsyncValue(
    useCallback(
      () => runInSlices(measureLine(track, activity, catalogSec)),
      [track, activity, catalogSec],
    ),
  );
  const isEstimated = recordedSec === undefined;
  const estimatedSec = catalogSec ?? estimateDurationSec(activity, distanceM, ascentM);
  const time = isEstimated
    ? {
        label: t('common.estimatedTime'),
        value: markAsMinimum(formatter.formatDuration(estimatedSec), coverage),
      }
    : { label: t('common.duration'), value: formatter.formatDuration(recordedSec) };
  return (
    <>
      <StatisticGrid
        items={[
          { label: t('common.distance'), value: formatter.formatDistance(distanceM) },
          time,
          { label: t('common.ascent'), value: formatClimb(formatter, ascentM, coverage) },
          { label: t('common.descent'), value: formatClimb(formatter, descentM, coverage) },
        ]}
      />
      {coverage === 'partial' && <Notice message={t('common.partialElevations')} />}
      {isEstimated && measurement.status === 'loaded' && (
        <GradientTimeNotice metrics={measurement.value} />
      )}
    </>
  );
}
