import type { TourSummary } from '@forcella/core/api/tours';
import { mdiCloudOffOutline, mdiDownloadOutline, mdiMapSearchOutline } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import { SPACING } from '../../styles/theme';
import { TourCard } from './TourCard';
import { useTourSearch } from './useTourSearch';

function ConnectionNotice() {
  const { t } = useTranslation();
  const { status, refresh } = useTourSearch();
  if (status === 'offline')
    return <Notice tone="warning" icon={mdiCloudOffOutline} message={t('tours.list.offline')} />;
  return (
    <Notice
      tone="warning"
      message={t('tours.list.failed')}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}

function PagingFooter() {
  const { t } = useTranslation();
  const { status, tours, loadNextPage } = useTourSearch();
  if (status === 'loading' && tours.length > 0) return <LoadingState />;
  if (status !== 'nextPageFailed') return null;
  return (
    <Notice
      tone="warning"
      message={t('tours.list.nextPageFailed')}
      action={{ label: t('common.retry'), onPress: loadNextPage }}
    />
  );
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
    </EmptyState>
  );
}

export function TourList() {
  const { filters, status, tours, loadNextPage } = useTourSearch();
  const listRef = useRef<FlatList<TourSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <FlatList
      ref={listRef}
      data={tours}
      renderItem={({ item }) => <TourCard tour={item} origin={filters.near} />}
      ListHeaderComponent={status === 'offline' || status === 'failed' ? ConnectionNotice : null}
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
