import type { LineMetrics } from '@forcella/core/statistics/lineMetrics';
import { mdiClockAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { markAsMinimum } from '../../i18n/statisticText';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

/** Gives guidance's time where it differs from the estimate: as a warning if it is much longer. */
export function GradientTimeNotice({ metrics }: { metrics: LineMetrics }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { longerTime, guidanceSec, elevationCoverage } = metrics;
  const durationSec = longerTime?.durationSec ?? guidanceSec;
  if (durationSec === null) return null;
  const duration = markAsMinimum(formatDuration(durationSec), elevationCoverage);
  if (!longerTime) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('common.guidanceTime', { duration })}
      </AppText>
    );
  }
  return (
    <Notice
      tone="warning"
      icon={mdiClockAlertOutline}
      message={t(`common.longerTime.${longerTime.reason}`, { duration })}
    />
  );
}
