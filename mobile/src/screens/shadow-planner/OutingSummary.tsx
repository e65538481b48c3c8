import type { Outing } from '@forcella/core/terrain/outings';
import { endsBeforeSunset } from '@forcella/core/terrain/startAdvice';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';

/** An `unknownFraction` below 0.005 would be formatted as 0%. */
const MIN_SHOWN_FRACTION = 0.005;

function OutingStatistics({
  outing: { sunlitFraction, unknownFraction, endMs },
}: {
  outing: Outing;
}) {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatter();
  const key = unknownFraction >= MIN_SHOWN_FRACTION ? 'partlyUnknownOuting' : 'outing';
  return t(`terrain.shadow.${key}`, {
    fraction: formatPercent(sunlitFraction),
    unknownFraction: formatPercent(unknownFraction),
    end: formatTime(endMs),
  });
}

/** The two lines above the chart. They keep their height while the slider moves. */
export function OutingSummary({ outing, sunsetMs }: { outing?: Outing; sunsetMs: number | null }) {
  const { t } = useTranslation();
  const isLate = outing && !endsBeforeSunset(outing, sunsetMs);
  return (
    <>
      <AppText variant="label">
        {outing ? <OutingStatistics outing={outing} /> : t('terrain.shadow.computing')}
      </AppText>
      <AppText variant="caption" color={isLate ? 'warning' : 'textMuted'}>
        {t(isLate ? 'terrain.shadow.afterSunset' : 'terrain.shadow.chartTitle')}
      </AppText>
    </>
  );
}
