import { getTimeZoneInfo } from '@forcella/core/terrain/timeZone';
import { mdiWeatherSunsetDown, mdiWeatherSunsetUp } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { Row } from '../../components/Row';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlannerTime } from './usePlannerTime';

function getZoneName(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone.replaceAll('_', ' ');
}

/** Sunrise, sunset and the time zone of every time on the screen. */
export function SunTimesSummary({ time: { day, timestampMs } }: { time: PlannerTime }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [zone] = useState(getZoneName);
  const { offset, isDaylightSaving } = getTimeZoneInfo(timestampMs);
  const { sunriseMs, sunsetMs } = day;
  return (
    <Row>
      {sunriseMs !== null && (
        <IconLabel
          icon={mdiWeatherSunsetUp}
          iconLabel={t('terrain.shadow.sunrise')}
          text={formatTime(sunriseMs)}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.zone}>
        {t(`terrain.shadow.${isDaylightSaving ? 'daylightSavingTimeZone' : 'timeZone'}`, {
          zone,
          offset,
        })}
      </AppText>
      {sunsetMs !== null && (
        <IconLabel
          icon={mdiWeatherSunsetDown}
          iconLabel={t('terrain.shadow.sunset')}
          text={formatTime(sunsetMs)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ zone: { flex: 1, textAlign: 'center' } });
