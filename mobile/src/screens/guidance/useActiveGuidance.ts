import {
  getDisplayState,
  type GuidanceDisplayState,
} from '@forcella/core/guidance/session/displayState';
import { useStores } from '../../context/AppContext';
import { useStoreState } from '../../hooks/useStoreState';
import type { ActiveGuidance } from '../../stores/guidance/guidanceState';

export interface GuidanceView {
  guidance: ActiveGuidance;
  displayState: GuidanceDisplayState;
}

/** Returns `null` while guidance is not running. */
export function useActiveGuidance(): GuidanceView | null {
  const stores = useStores();
  const guidance = useStoreState(stores.guidance);
  const { access } = useStoreState(stores.location);
  return guidance.status === 'active'
    ? { guidance, displayState: getDisplayState(guidance, access) }
    : null;
}
