import type { RouteSummary } from '@forcella/core/model/route';
import { useStores } from '../../context/AppContext';
import { useStoreSelection } from '../../hooks/useStoreState';

/** The saved route that the plan edits. */
export function useSourceRoute(): RouteSummary | undefined {
  const { planner } = useStores();
  return useStoreSelection(planner, planner.getSourceRoute);
}
