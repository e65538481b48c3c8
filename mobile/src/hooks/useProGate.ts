import { useNavigation } from '@react-navigation/native';
import { useStores } from '../context/AppContext';
import type { ProFeature } from '../stores/entitlement/entitlementStore';
import { useStoreSelection } from './useStoreState';

export function useIsPro(): boolean {
  return useStoreSelection(useStores().entitlement, (state) => state.pro);
}

/**
 * Returns the entitlement check of every Pro feature. With Pro it calls `openFeature` at once.
 * Otherwise it opens the paywall, which calls `openFeature` after a purchase.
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
