import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Slider } from '../../components/Slider';
import { formatRange } from './activeFilters';

interface LimitSliderProps {
  /** What is limited, such as "Distance". */
  title: string;
  bound: 'min' | 'max';
  /** The selectable limits, ascending. The slider has one more position, for no limit. */
  steps: readonly number[];
  value: number | undefined;
  formatValue: (value: number) => string;
  onChange: (value: number | undefined) => void;
}

export function LimitSlider({
  title,
  bound,
  steps,
  value,
  formatValue,
  onChange,
}: LimitSliderProps) {
  const { t } = useTranslation();
  const positions = bound === 'min' ? [undefined, ...steps] : [...steps, undefined];
  // After a change of units, `value` lies between two steps.
  const shownStep = value && (steps.find((step) => step >= value) ?? steps.at(-1));
  const valueText =
    formatRange(t, formatValue, { [bound]: value }) ?? t(`tours.filters.unlimited.${bound}`);
  return (
    <View style={styles.limit}>
      <AppText
        aria-hidden
        variant={value ? 'label' : 'detail'}
        color={value ? 'text' : 'textMuted'}
      >
        {valueText}
      </AppText>
      <Slider
        label={t(`tours.filters.limit.${bound}`, { title })}
        value={positions.indexOf(shownStep)}
        valueText={valueText}
        min={0}
        max={steps.length}
        step={1}
        onChange={(index) => onChange(positions[index])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ limit: { flex: 1 } });
