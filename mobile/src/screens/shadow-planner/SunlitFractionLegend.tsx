import {
  SUNLIT_FRACTION_END_HOUR,
  SUNLIT_FRACTION_START_HOUR,
} from '@forcella/core/terrain/daySteps';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { ColorScale } from '../../map/terrain/ColorScale';
import { SPACING } from '../../styles/theme';
import { SUNLIT_FRACTION_COLORS } from './sunlitOverlay';

const CLASS_COUNT = SUNLIT_FRACTION_COLORS.length;
const CLASS_LIMITS = Array.from({ length: CLASS_COUNT + 1 }, (_, index) => index / CLASS_COUNT);

export function SunlitFractionLegend({ dayMs }: { dayMs: number }) {
  const { t } = useTranslation();
  const { formatPercent, formatTime } = useFormatter();
  const formatHour = (hour: number) => formatTime(new Date(dayMs).setHours(hour, 0));
  return (
    <View style={styles.legend}>
      <AppText variant="caption" color="textMuted">
        {t('terrain.shadow.sunlitFraction', {
          from: formatHour(SUNLIT_FRACTION_START_HOUR),
          to: formatHour(SUNLIT_FRACTION_END_HOUR),
        })}
      </AppText>
      <ColorScale
        label={t('terrain.shadow.sunlitFractionScale')}
        colors={SUNLIT_FRACTION_COLORS}
        tickLabels={CLASS_LIMITS.map(formatPercent)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ legend: { gap: SPACING.xs } });
