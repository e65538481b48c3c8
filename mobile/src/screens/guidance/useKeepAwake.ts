import { useEffect } from 'react';
import { useServices, useStores } from '../../context/AppContext';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useStoreSelection } from '../../hooks/useStoreState';

/** Keeps the display on while this screen is shown, if the user has asked for that. */
export function useKeepAwake(): void {
  const { device } = useServices();
  const isRequested = useStoreSelection(useStores().settings, (state) => state.keepScreenOn);
  const isEnabled = useIsScreenActive() && isRequested;
  useEffect(() => {
    if (!isEnabled) return undefined;
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, isEnabled]);
}
