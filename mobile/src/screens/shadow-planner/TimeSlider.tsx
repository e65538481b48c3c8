import { TIME_STEP_MS } from '@forcella/core/terrain/daySteps';
import { mdiMinus, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { SunTimesSummary } from './SunTimesSummary';
import type { PlannerTime } from './usePlannerTime';

/** The buttons reach into the screen's margin, so that their icons line up with the text. */
const BUTTON_OVERHANG_DP = 12;
const THUMB_RADIUS_DP = 12;
/** The distance from either side of this component to the end of the thumb's travel. */
export const SLIDER_INSET_DP = MIN_TOUCH_SIZE - BUTTON_OVERHANG_DP + THUMB_RADIUS_DP;

export function TimeSlider({ time }: { time: PlannerTime }) {
  const { day, stepIndex, timestampMs, selectTime } = time;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const maxIndex = day.selectableStepsMs.length - 1;
  const selectStep = (index: number) => selectTime(day.selectableStepsMs[0] + index * TIME_STEP_MS);
  return (
    <View>
      <Row gap={0} style={styles.row}>
        <IconButton
          icon={mdiMinus}
          label={t('terrain.shadow.earlier')}
          isDisabled={stepIndex === 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <View style={styles.slider}>
          <Slider
            label={t('terrain.shadow.time')}
            value={stepIndex}
            valueText={formatTime(timestampMs)}
            min={0}
            max={maxIndex}
            step={1}
            onChange={selectStep}
          />
        </View>
        <IconButton
          icon={mdiPlus}
          label={t('terrain.shadow.later')}
          isDisabled={stepIndex === maxIndex}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </Row>
      <SunTimesSummary time={time} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -BUTTON_OVERHANG_DP },
  slider: { flex: 1 },
});
