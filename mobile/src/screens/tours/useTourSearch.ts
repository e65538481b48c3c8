import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';

export function useTourSearch() {
  const { search } = useStores().tours;
  const state = useStoreState(search);
  const userPosition = state.filters.area?.kind === 'nearMe' ? state.query.near : undefined;
  return { ...search, ...state, userPosition };
}
