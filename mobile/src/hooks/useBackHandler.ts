import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` for Android's back button, in place of the default action, while `isEnabled`. */
export function useBackHandler(onBack: () => void, isEnabled: boolean): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
