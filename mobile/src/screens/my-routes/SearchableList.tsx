import { mdiMagnify, mdiSortVariant } from '@mdi/js';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../styles/theme';
import { type ListItem, queryItems, type SortOrder } from './listQuery';

interface SearchableListProps<Item> {
  items: readonly Item[];
  /** The first is the default. */
  sortOrders: SortOrder<NoInfer<Item>>[];
  renderItem: (item: Item) => ReactElement;
}

export function SearchableList<Item extends ListItem>({
  items,
  sortOrders,
  renderItem,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState(sortOrders[0]);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(
    () => queryItems(items, deferredText, sortOrder),
    [items, deferredText, sortOrder],
  );

  return (
    <>
      <Row style={styles.toolbar}>
        <SearchField label={t('routes.search')} value={searchText} onChangeText={setSearchText} />
        <IconButton
          variant="outlined"
          icon={mdiSortVariant}
          label={t('routes.sort.title')}
          onPress={() => setIsChoosingOrder(true)}
        />
      </Row>
      {matches.length === 0 ? (
        <EmptyState icon={mdiMagnify} title={t('routes.noMatch')} />
      ) : (
        <FlatList
          key={sortOrder.id}
          data={matches}
          renderItem={({ item }) => renderItem(item)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      {isChoosingOrder && (
        <OptionSheet
          title={t('routes.sort.title')}
          options={sortOrders.map((value) => ({ value, label: t(`routes.sort.${value.id}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  list: { padding: SPACING.md, paddingTop: SPACING.xs, gap: SPACING.sm },
});
