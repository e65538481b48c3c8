import CommunitySlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../styles/theme';
import { useTheme } from '../styles/useTheme';

interface SliderProps {
  label: string;
  value: number;
  /** The accessibility text of `value`. */
  valueText: string;
  /** `min`, `max`, `step` and `value` are integers: native accessibility values take no fractions. */
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const { colors } = useTheme();
  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.secondary}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.secondary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
