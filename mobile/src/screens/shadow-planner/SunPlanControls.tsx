import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SunPlan } from '../../stores/terrain/sunPlan';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { OutingSummary } from './OutingSummary';
import { StartTimeChart } from './StartTimeChart';
import { SunlitFractionLegend } from './SunlitFractionLegend';
import { SunniestStart } from './SunniestStart';
import { TimeHeader } from './TimeHeader';
import { TimeSlider } from './TimeSlider';
import type { PlannerTime } from './usePlannerTime';

/** Below 700 dp the controls scroll, so the legend moves below the sunniest start button. */
const MIN_REGULAR_HEIGHT_DP = 700;

interface SunPlanControlsProps {
  /** `null` while it is computed. The layout stays the same, so the map does not jump. */
  plan: SunPlan | null;
  time: PlannerTime;
}

/** The time controls for a route, where the selected time is also the outing's start. */
export function SunPlanControls({ plan, time }: SunPlanControlsProps) {
  const { colors } = useTheme();
  const { selectableStepsMs, sunsetMs } = time.day;
  const outings = plan?.outings.filter(({ startMs }) => selectableStepsMs.includes(startMs)) ?? [];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT_DP;
  const legend = <SunlitFractionLegend dayMs={time.noonMs} />;
  return (
    <>
      {!isCompact && legend}
      <View>
        <TimeHeader time={time} />
        <OutingSummary outing={outings.at(time.stepIndex)} sunsetMs={sunsetMs} />
        <StartTimeChart outings={outings} time={time} />
        <TimeSlider time={time} />
      </View>
      {plan ? (
        <SunniestStart outings={outings} time={time} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.secondary} style={styles.spinner} />
      )}
      {isCompact && legend}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { height: MIN_TOUCH_SIZE } });
