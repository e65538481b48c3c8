import type { Outing } from '@forcella/core/terrain/outings';
import { endsBeforeSunset } from '@forcella/core/terrain/startAdvice';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../i18n/useFormatter';

/** A smaller share would read as 0%. */
const MIN_SHOWN_SHARE = 0.005;

export function OutingSummary({ outing, sunsetMs }: { outing?: Outing; sunsetMs: number | null }) {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatter();
  if (!outing)
    return (
      <AppText variant="label" color="textMuted">
        {t('terrain.shadow.computing')}
      </AppText>
    );

  const share = formatPercent(outing.sunlitShare);
  const isInTime = endsBeforeSunset(outing, sunsetMs);
  return (
    <AppText variant="label" color={isInTime ? 'text' : 'warning'}>
      {isInTime
        ? t('terrain.shadow.outing', { share, end: formatTime(outing.endMs) })
        : t('terrain.shadow.outingAfterSunset', { share })}
      {outing.unknownShare >= MIN_SHOWN_SHARE &&
        ` (${t('terrain.shadow.unknownShare', { share: formatPercent(outing.unknownShare) })})`}
    </AppText>
  );
}
