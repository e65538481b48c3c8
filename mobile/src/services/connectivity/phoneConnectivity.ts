import NetInfo from '@react-native-community/netinfo';
import { createObservable, type Observable } from '../../events/observable';

export function createPhoneConnectivity(
  visibility: Observable<boolean>,
): Record<'connectivity' | 'meteredConnection', Observable<boolean>> {
  const connectivity = createObservable(true);
  const meteredConnection = createObservable(true);
  // The reachability test would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, details }) => {
    meteredConnection.setState(details?.isConnectionExpensive ?? true);
    connectivity.setState(isConnected !== false);
  });
  // iOS does not report a change that happened while the app was suspended.
  visibility.subscribe((isVisible) => {
    if (isVisible) void NetInfo.refresh();
  });
  return { connectivity, meteredConnection };
}
