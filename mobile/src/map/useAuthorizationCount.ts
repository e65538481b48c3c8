import type { BaseMap } from '@forcella/core/map-style/createMapStyle';
import { useStores } from '../context/AppContext';
import { useStoreSelection } from '../hooks/useStoreState';

/** Changes when the server stops refusing the tiles of `baseMap`. Constant for a free map. */
export function useAuthorizationCount(baseMap: BaseMap): number {
  return useStoreSelection(useStores().premiumToken, ({ authorizationCount }) =>
    typeof baseMap === 'string' ? 0 : authorizationCount,
  );
}
