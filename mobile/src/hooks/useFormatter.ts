import { useStores } from '../context/AppContext';
import type { Formatter } from '../i18n/formatter';
import { useStoreSelection } from './useStoreState';

export function useFormatter(): Formatter {
  return useStoreSelection(useStores().localization, (state) => state.formatter);
}
