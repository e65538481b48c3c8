import { useNavigation } from '@react-navigation/native';
import { useStores } from '../context/AppContext';
import type { ProFeature } from '../stores/entitlement/entitlementStore';
import { useStoreSelection } from './useStoreState';

export function useIsPro(): boolean {
  return useStoreSelection(useStores().entitlement, (state) => state.pro);
}

/**
 * Returns the gate in front of every Pro feature. It calls `openFeature` at once for a Pro user.
 * Others see the paywall, which calls it after a purchase.
 */
export function useProGate(): (feature: ProFeature, openFeature: () => void) => void {
  const navigation = useNavigation();
  const { entitlement } = useStores();

  return function requirePro(feature, openFeature) {
    if (entitlement.getState().pro) {
      openFeature();
      return;
    }
    entitlement.setPendingAction(openFeature);
    navigation.navigate('Paywall', { feature });
  };
}
