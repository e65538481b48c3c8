import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipBar } from '../../components/ChipBar';
import { useFormatter } from '../../hooks/useFormatter';
import { listActiveFilters } from './activeFilters';
import { AreaChips } from './AreaChips';
import { RadiusChip } from './RadiusControls';
import { useTourSearch } from './useTourSearch';

/** The active filters, each removed by a tap, then shortcuts to the area filters. */
export function FilterChips() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { filters, updateFilters } = useTourSearch();
  return (
    <ChipBar>
      {listActiveFilters(filters, t, formatter).map(({ icon, label, removal }) => (
        <Chip
          key={`${Object.keys(removal).join()} ${label}`}
          isSelected
          icon={icon}
          label={label}
          trailingIcon={mdiClose}
          accessibilityLabel={t('tours.filters.remove', { label })}
          onPress={() => updateFilters(removal)}
        />
      ))}
      {filters.area ? <RadiusChip /> : <AreaChips />}
    </ChipBar>
  );
}
