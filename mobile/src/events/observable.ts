export type Unsubscribe = () => void;

/** State that lives outside React. Components read it with `useStoreState`. */
export interface Observable<State> {
  getState: () => State;
  subscribe: (listener: (state: State) => void) => Unsubscribe;
}

interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Creates the state of a store. A store does not expose `setState`. */
export function createObservable<State>(
  initialState: State,
): Observable<State> & { setState: (state: State) => void } {
  const { emit, subscribe } = createEmitter<State>();
  let currentState = initialState;
  return {
    subscribe,
    getState: () => currentState,
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      emit(state);
    },
  };
}
