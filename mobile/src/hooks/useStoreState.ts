import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/AppContext';
import type { Observable } from '../events/observable';

/**
 * Returns a part of a store's state. `selector` must return a primitive or an object that the state
 * holds. Changes in the background are rendered when the app returns to the foreground.
 */
export function useStoreSelection<State, Selection>(
  store: Observable<State>,
  selector: (state: State) => Selection,
): Selection {
  const { visibility } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyIfVisible = () => {
        if (visibility.getState()) onChange();
      };
      const subscriptions = [
        store.subscribe(notifyIfVisible),
        visibility.subscribe(notifyIfVisible),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, visibility],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useStoreState<State>(store: Observable<State>): State {
  return useStoreSelection(store, (state) => state);
}
