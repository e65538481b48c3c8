import { useStores } from '../../context/AppContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreSelection } from '../../hooks/useStoreState';

/** Whether the next segment can be routed: online, or inside a downloaded region. */
export function useCanRoute(): boolean {
  const { planner } = useStores();
  const isOnline = useIsOnline();
  const canRoute = useStoreSelection(planner, planner.canRoute);
  return isOnline || canRoute;
}
