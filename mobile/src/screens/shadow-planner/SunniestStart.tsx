import type { Outing } from '@forcella/core/terrain/outings';
import { getNoonMs } from '@forcella/core/terrain/plannerDay';
import { getStartAdvice } from '@forcella/core/terrain/startAdvice';
import { mdiWhiteBalanceSunny } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/AppContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlannerTime } from './usePlannerTime';

const DAY_MS = 24 * 3_600_000;

/** Offers the sunniest start that ends before sunset, or says why there is none. */
export function SunniestStart({
  outings,
  time,
}: {
  outings: readonly Outing[];
  time: PlannerTime;
}) {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatter();
  const nowMs = useServices().clock.getTimestampMs();
  const isToday = getNoonMs(nowMs) === time.noonMs;
  const advice = getStartAdvice(outings, time.day.sunsetMs, isToday ? nowMs : undefined);

  if (advice.kind !== 'sunniestStart') {
    const nextDay = {
      label: t('terrain.shadow.nextDay'),
      onPress: () => time.selectDay(time.noonMs + DAY_MS),
    };
    return (
      <Notice
        tone="warning"
        message={t(`terrain.shadow.${advice.kind}`)}
        action={advice.kind === 'noStartToday' ? nextDay : undefined}
      />
    );
  }
  const { startMs, sunlitFraction } = advice.outing;
  return (
    <Button
      icon={mdiWhiteBalanceSunny}
      label={t('terrain.shadow.sunniestStart', {
        time: formatTime(startMs),
        fraction: formatPercent(sunlitFraction),
      })}
      onPress={() => time.selectTime(startMs)}
    />
  );
}
