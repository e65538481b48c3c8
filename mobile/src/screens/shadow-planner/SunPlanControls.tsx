import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SunPlan } from '../../stores/terrain/sunPlan';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { useTheme } from '../../styles/useTheme';
import { OutingSummary } from './OutingSummary';
import { StartTimeChart } from './StartTimeChart';
import { SunlitShareLegend } from './SunlitShareLegend';
import { SunniestStart } from './SunniestStart';
import { TimeHeader } from './TimeHeader';
import { TimeSlider } from './TimeSlider';
import type { PlannerTime } from './usePlannerTime';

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
  return (
    <>
      <SunlitShareLegend dayMs={time.noonMs} />
      <View>
        <TimeHeader time={time} />
        <OutingSummary outing={outings.at(time.stepIndex)} sunsetMs={sunsetMs} />
      </View>
      <View>
        <StartTimeChart outings={outings} time={time} />
        <TimeSlider time={time} />
      </View>
      {plan ? (
        <SunniestStart outings={outings} time={time} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.secondary} style={styles.spinner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { height: MIN_TOUCH_SIZE } });
