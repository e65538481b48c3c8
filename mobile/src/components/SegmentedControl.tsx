import { View } from 'react-native';
import { createStyleHook } from '../styles/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the radio group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row gap={6} style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon path={option.icon} size={18} color={color} />}
              <AppText variant="label" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
