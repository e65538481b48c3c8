import { MAX_SEARCH_TEXT_LENGTH } from '@forcella/core/api/queryParameters';
import { mdiFormatListBulleted, mdiMapOutline, mdiTuneVariant } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RepairNotice } from '../../components/RepairNotice';
import { Row } from '../../components/Row';
import { TabScreen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useHasUnreadableData } from '../../hooks/useHasUnreadableData';
import { TOURS_PREFIX } from '../../stores/tours/downloadedTourStore';
import { RATINGS_PREFIX } from '../../stores/tours/ratingStore';
import { SPACING } from '../../styles/theme';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { TourList } from './TourList';
import { TourMap } from './TourMap';
import { useAreaUpdates } from './useAreaUpdates';
import { useTourSearch } from './useTourSearch';

export function ToursScreen() {
  const { t } = useTranslation();
  const { filters, updateFilters, tours: results } = useTourSearch();
  const isUnreadable = useHasUnreadableData(TOURS_PREFIX, RATINGS_PREFIX);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isMapShown, setIsMapShown] = useState(false);
  useAreaUpdates();

  const viewButton = (
    <IconButton
      icon={isMapShown ? mdiFormatListBulleted : mdiMapOutline}
      label={isMapShown ? t('tours.list.showList') : t('tours.list.showMap')}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );

  return (
    <TabScreen title={t('common.tabs.tours')} actions={viewButton}>
      <Row style={styles.searchRow}>
        <SearchField
          label={t('tours.search')}
          value={filters.text ?? ''}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          onChangeText={(text) => updateFilters({ text })}
        />
        <IconButton
          icon={mdiTuneVariant}
          label={t('tours.filters.title')}
          variant="outlined"
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <FilterChips />
      {isUnreadable && (
        <View style={styles.notice}>
          <RepairNotice scope="tours" message={t('settings.unreadable.tours')} />
        </View>
      )}
      {isMapShown && results.length > 0 ? <TourMap /> : <TourList />}
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: SPACING.md },
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
