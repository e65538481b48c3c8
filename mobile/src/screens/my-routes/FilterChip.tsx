import { mdiMenuDown, mdiViewGridOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import type { ListFilter } from './listQuery';

interface FilterChipProps<Item> {
  filter: ListFilter<Item>;
  items: readonly Item[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Shows a filter's value, and opens a choice among the values that `items` have. */
export function FilterChip<Item>({ filter, items, value, onChange }: FilterChipProps<Item>) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedOption = filter.options.find((option) => option.value === value);
  const anyOption = {
    value: undefined,
    label: t('routes.filter.all'),
    icon: filter.options[0].icon && mdiViewGridOutline,
  };

  function listOptions() {
    const usedValues = new Set([value, ...items.map(filter.getValue)]);
    return [anyOption, ...filter.options.filter((option) => usedValues.has(option.value))];
  }

  return (
    <>
      <Chip
        isSelected={selectedOption !== undefined}
        icon={selectedOption?.icon}
        label={selectedOption?.label ?? filter.title}
        trailingIcon={mdiMenuDown}
        accessibilityLabel={`${filter.title}: ${(selectedOption ?? anyOption).label}`}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet<string | undefined>
          title={filter.title}
          options={listOptions()}
          value={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
