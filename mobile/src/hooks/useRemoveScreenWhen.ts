import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes this screen from the stack, at any index, once `hasEnded` is true. */
export function useRemoveScreenWhen(hasEnded: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!hasEnded) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [hasEnded, key, navigation]);
}
