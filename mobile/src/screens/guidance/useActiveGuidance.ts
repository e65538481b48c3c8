import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import type { ActiveGuidance } from '../../stores/guidance/guidanceState';
import { getSituation, type Situation } from '../../stores/guidance/situation';

export interface GuidanceView {
  guidance: ActiveGuidance;
  situation: Situation;
}

/** Returns `null` while guidance is not running. */
export function useActiveGuidance(): GuidanceView | null {
  const stores = useStores();
  const guidance = useStoreState(stores.guidance);
  const { access } = useStoreState(stores.location);
  return guidance.status === 'active'
    ? { guidance, situation: getSituation(guidance, access) }
    : null;
}
