import { RadioRow } from './ListRow';
import { ListSection } from './Section';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet with one choice among `options`. It closes when the user has chosen. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListSection>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
