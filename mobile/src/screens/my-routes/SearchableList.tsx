import { mdiMagnify, mdiSortVariant } from '@mdi/js';
import type { TFunction } from 'i18next';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../styles/theme';
import { FilterChip } from './FilterChip';
import {
  getSortOrder,
  type ListDefinition,
  type ListItem,
  queryItems,
  UNFILTERED_QUERY,
} from './listQuery';
import type { QueryControl } from './useLibraryTabs';

export interface LibraryListProps {
  queryControl: QueryControl;
  /** Scrolls with the content, so that it does not take the rows' space on a small screen. */
  notice: ReactElement | null;
  onImport: () => void;
}

interface SearchableListProps<Item> extends QueryControl, Pick<LibraryListProps, 'notice'> {
  items: readonly Item[];
  defineList: (t: TFunction) => ListDefinition<NoInfer<Item>>;
  renderItem: (item: Item) => ReactElement;
}

export function SearchableList<Item extends ListItem>({
  items,
  defineList,
  query,
  updateQuery,
  notice,
  renderItem,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const definition = useMemo(() => defineList(t), [defineList, t]);
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => queryItems(items, definition, deferredQuery),
    [items, definition, deferredQuery],
  );
  const { searchText, valueByFilterId } = query;

  return (
    <>
      <Row style={styles.toolbar}>
        <SearchField
          label={t('routes.search')}
          value={searchText}
          onChangeText={(text) => updateQuery({ searchText: text })}
        />
        <IconButton
          variant="outlined"
          icon={mdiSortVariant}
          label={t('routes.sort.title')}
          onPress={() => setIsChoosingOrder(true)}
        />
      </Row>
      <ChipBar>
        {definition.filters.map((filter) => (
          <FilterChip
            key={filter.id}
            filter={filter}
            items={items}
            value={valueByFilterId[filter.id]}
            onChange={(value) =>
              updateQuery({ valueByFilterId: { ...valueByFilterId, [filter.id]: value } })
            }
          />
        ))}
      </ChipBar>
      {matches.length === 0 ? (
        <EmptyState icon={mdiMagnify} title={t('routes.noMatch')}>
          <Button
            variant="secondary"
            label={t('routes.filter.reset')}
            onPress={() => updateQuery(UNFILTERED_QUERY)}
          />
          {notice}
        </EmptyState>
      ) : (
        <FlatList
          // Another order or filter starts at the top.
          key={JSON.stringify([deferredQuery.sortOrderId, deferredQuery.valueByFilterId])}
          data={matches}
          ListHeaderComponent={notice}
          renderItem={({ item }) => renderItem(item)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      {isChoosingOrder && (
        <OptionSheet
          title={t('routes.sort.title')}
          options={definition.sortOrders.map(({ id }) => ({
            value: id,
            label: t(`routes.sort.${id}`),
          }))}
          value={getSortOrder(definition, query).id}
          onChange={(sortOrderId) => updateQuery({ sortOrderId })}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  list: { padding: SPACING.md, paddingTop: 0, gap: SPACING.sm },
});
