import NetInfo from '@react-native-community/netinfo';
import { createObservable, type Observable } from '../../events/observable';

export function createPhoneConnectivity(visibility: Observable<boolean>): Observable<boolean> {
  const { setState, ...connectivity } = createObservable(true);
  // The reachability test would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => setState(isConnected !== false));
  // iOS does not report a change that happened while the app was suspended.
  visibility.subscribe((isVisible) => {
    if (isVisible) void NetInfo.refresh();
  });
  return connectivity;
}
