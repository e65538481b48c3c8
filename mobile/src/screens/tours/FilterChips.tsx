import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../styles/theme';
import { listActiveFilters } from './activeFilters';
import { AreaChips } from './AreaChips';
import { useTourSearch } from './useTourSearch';

/** The active filters, each removed by a tap, then shortcuts to the area filters. */
export function FilterChips() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { filters, updateFilters } = useTourSearch();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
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
      {!filters.near && !filters.bounds && <AreaChips />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, gap: SPACING.sm },
});
