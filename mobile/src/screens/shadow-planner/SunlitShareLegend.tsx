import { SHARE_END_HOUR, SHARE_START_HOUR } from '@forcella/core/terrain/daySteps';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { ColorScale } from '../../map/terrain/ColorScale';
import { SPACING } from '../../styles/theme';
import { SUNLIT_SHARE_COLORS } from './sunlitOverlay';

const CLASS_COUNT = SUNLIT_SHARE_COLORS.length;
const CLASS_LIMITS = Array.from({ length: CLASS_COUNT + 1 }, (_, index) => index / CLASS_COUNT);

export function SunlitShareLegend({ dayMs }: { dayMs: number }) {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatter();
  const formatHour = (hour: number) => formatTime(new Date(dayMs).setHours(hour, 0));
  return (
    <View style={styles.legend}>
      <AppText variant="caption" color="textMuted">
        {t('terrain.shadow.sunlitShare', {
          from: formatHour(SHARE_START_HOUR),
          to: formatHour(SHARE_END_HOUR),
        })}
      </AppText>
      <ColorScale
        label={t('terrain.shadow.sunlitShareScale')}
        colors={SUNLIT_SHARE_COLORS}
        tickLabels={CLASS_LIMITS.map(formatPercent)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ legend: { gap: SPACING.xs } });
