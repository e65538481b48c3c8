import { useStores } from '../context/AppContext';
import { useStoreSelection } from './useStoreState';

/** Whether a document whose name starts with one of `prefixes` could not be read. */
export function useHasUnreadableData(...prefixes: string[]): boolean {
  return useStoreSelection(useStores().unreadableNames, (names) =>
    Array.from(names).some((name) => prefixes.some((prefix) => name.startsWith(prefix))),
  );
}
