import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/AppContext';

/** Whether the user can see this screen: it is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { visibility } = useServices();
  const isAppVisible = useSyncExternalStore(visibility.subscribe, visibility.getState);
  return useIsFocused() && isAppVisible;
}
