import type { LineMetrics } from '@forcella/core/statistics/lineMetrics';
import { mdiClockAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { markAsMinimum } from '../../i18n/statisticText';
import { Notice } from '../Notice';

/** Shows the duration and reason of `metrics.longerTime`, if it is set. */
export function LongerTimeNotice({ metrics }: { metrics: LineMetrics }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { longerTime, elevationCoverage } = metrics;
  if (!longerTime) return null;
  const duration = markAsMinimum(formatDuration(longerTime.durationSec), elevationCoverage);
  return (
    <Notice
      tone="warning"
      icon={mdiClockAlertOutline}
      message={t(`common.longerTime.${longerTime.reason}`, { duration })}
    />
  );
}
