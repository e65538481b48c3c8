import { useEffect, useMemo, useState } from 'react';
import { useStores } from '../../context/AppContext';
import { type ListQuery, UNFILTERED_QUERY } from './listQuery';

export const TABS = ['routes', 'pois'] as const;
type Tab = (typeof TABS)[number];

export interface QueryControl {
  query: ListQuery;
  updateQuery: (changes: Partial<ListQuery>) => void;
}

/**
 * The selected list and its query. Each list keeps its query, and has the other's sort order until
 * it is given its own. An import selects the list that it has added to, with no filter.
 */
export function useLibraryTabs() {
  const { gpxImport } = useStores();
  const [tab, setTab] = useState<Tab>('routes');
  const [queries, setQueries] = useState({ routes: UNFILTERED_QUERY, pois: UNFILTERED_QUERY });

  function changeQuery(changedTab: Tab, changes: Partial<ListQuery>): void {
    setQueries((current) => ({ ...current, [changedTab]: { ...current[changedTab], ...changes } }));
  }

  useEffect(
    () =>
      gpxImport.subscribeToImportedItems(({ routeIds }) => {
        const importedTab = routeIds.length > 0 ? 'routes' : 'pois';
        setTab(importedTab);
        changeQuery(importedTab, UNFILTERED_QUERY);
      }),
    [gpxImport],
  );

  const query = useMemo(
    () => ({
      sortOrderId: queries.routes.sortOrderId ?? queries.pois.sortOrderId,
      ...queries[tab],
    }),
    [queries, tab],
  );
  const queryControl: QueryControl = { query, updateQuery: (changes) => changeQuery(tab, changes) };
  return { tab, setTab, queryControl };
}
