import type { Language } from '@forcella/core/model/language';
import { useStores } from '../context/AppContext';
import { useStoreSelection } from './useStoreState';

export function useLanguage(): Language {
  return useStoreSelection(useStores().localization, (state) => state.language);
}
