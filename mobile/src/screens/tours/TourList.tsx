import type { TourSummary } from '@forcella/core/api/tours';
import { mdiDownloadOutline, mdiMapSearchOutline } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { WidenRadiusButton } from './RadiusControls';
import { SearchNotice } from './SearchNotice';
import { TourCard } from './TourCard';
import { useTourSearch } from './useTourSearch';

function PagingFooter() {
  const { status, tours, nextCursor } = useTourSearch();
  if (tours.length === 0) return null;
  if (status === 'loading') return <LoadingState />;
  if (status === 'nextPageFailed') return <SearchNotice />;
  return nextCursor === null && <WidenRadiusButton />;
}

function EmptyList() {
  const { t } = useTranslation();
  const { status, resetFilters } = useTourSearch();
  const downloadCount = useStoreState(useStores().tours.downloads).length;
  if (status === 'idle' || status === 'loading') return <LoadingState />;
  if (status !== 'loaded' && downloadCount === 0) {
    return (
      <EmptyState
        icon={mdiDownloadOutline}
        title={t('tours.list.noDownloads')}
        message={t('tours.list.noDownloadsHint')}
      />
    );
  }
  return (
    <EmptyState icon={mdiMapSearchOutline} title={t('tours.list.noMatch')}>
      <Button label={t('tours.filters.resetAll')} onPress={() => resetFilters()} />
      <WidenRadiusButton />
    </EmptyState>
  );
}

export function TourList() {
  const { query, status, tours, userPosition, loadNextPage } = useTourSearch();
  const listRef = useRef<FlatList<TourSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={tours}
      renderItem={({ item }) => <TourCard tour={item} origin={userPosition} />}
      ListHeaderComponent={status === 'offline' || status === 'failed' ? SearchNotice : null}
      ListEmptyComponent={EmptyList}
      ListFooterComponent={PagingFooter}
      // After a failed page, only its Retry button asks again.
      onEndReached={status === 'loaded' ? loadNextPage : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, gap: 12 },
});
