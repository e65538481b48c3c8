import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';

export function useTourSearch() {
  const { search } = useStores().tours;
  return { ...search, ...useStoreState(search) };
}
