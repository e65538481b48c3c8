import { useStores } from '../context/AppContext';
import { useStoreSelection } from '../hooks/useStoreState';
import type { Formatter } from './formatter';

export function useFormatter(): Formatter {
  return useStoreSelection(useStores().localization, (state) => state.formatter);
}
