import type { Outing } from '@forcella/core/terrain/outings';
import { endsBeforeSunset } from '@forcella/core/terrain/startAdvice';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { SLIDER_INSET_DP } from './TimeSlider';
import type { PlannerTime } from './usePlannerTime';

const CHART_HEIGHT_DP = 44;
/** The fraction of a step's width that its bar fills. */
const BAR_WIDTH_FRACTION = 0.72;

interface StartTimeChartProps {
  /** One for each selectable step, or none while they are computed. */
  outings: readonly Outing[];
  time: PlannerTime;
}

/** Returns SVG path data. The x unit is one time step, and the y unit is the chart's height. */
function drawBars(heights: readonly number[]): string {
  return heights
    .map((height, index) => `M${index} 1v${(-height).toFixed(3)}h${BAR_WIDTH_FRACTION}V1z`)
    .join('');
}

/** Bars of the fraction in the sun. Starts that end after sunset are gray. */
export function StartTimeChart({ outings, time: { day, stepIndex } }: StartTimeChartProps) {
  const { selectableStepsMs, sunsetMs } = day;
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { colors } = useTheme();
  const drawFractions = (isDrawn: (outing: Outing, index: number) => boolean) =>
    drawBars(outings.map((outing, index) => (isDrawn(outing, index) ? outing.sunlitFraction : 0)));
  return (
    <View accessible role="img" aria-label={t('terrain.shadow.chartTitle')} style={styles.chart}>
      <View style={styles.axis}>
        {[1, 0].map((fraction) => (
          <AppText key={fraction} variant="caption" color="textMuted" allowFontScaling={false}>
            {formatPercent(fraction)}
          </AppText>
        ))}
      </View>
      <Svg
        width="100%"
        height={CHART_HEIGHT_DP}
        viewBox={`0 0 ${selectableStepsMs.length - 1 + BAR_WIDTH_FRACTION} 1`}
        preserveAspectRatio="none"
      >
        <Path d={drawBars(selectableStepsMs.map(() => 1))} fill={colors.border} opacity={0.4} />
        <Path
          d={drawFractions((outing) => endsBeforeSunset(outing, sunsetMs))}
          fill={colors.warningFill}
        />
        <Path
          d={drawFractions((outing) => !endsBeforeSunset(outing, sunsetMs))}
          fill={colors.textMuted}
          opacity={0.6}
        />
        <Path
          d={drawBars(outings.map((_, index) => Number(index === stepIndex)))}
          fill={colors.primary}
        />
        <Path d={drawFractions((_, index) => index === stepIndex)} fill={colors.secondary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: SPACING.sm, paddingHorizontal: SLIDER_INSET_DP },
  axis: { position: 'absolute', left: 0, top: 0, bottom: 0, justifyContent: 'space-between' },
});
