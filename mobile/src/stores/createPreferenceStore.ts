import { createObservable, type Observable } from '../events/observable';
import type { DocumentKey } from '../storage/documentKey';
import type { DocumentStorage } from '../storage/documentStorage';

export interface PreferenceStore<State> extends Observable<State> {
  /** Reads the stored state. A missing or corrupt document leaves the defaults. */
  loadState: () => Promise<void>;
  /** Applies `changes` at once. Rejects when they could not be stored; they then last until exit. */
  updateState: (changes: Partial<State>) => Promise<void>;
}

/** A store for a small state with defaults that is kept in one document. */
export function createPreferenceStore<State extends object>(
  storage: DocumentStorage,
  key: DocumentKey<State>,
  defaults: NoInfer<State>,
): PreferenceStore<State> {
  const { getState, setState, subscribe } = createObservable<State>(defaults);
  return {
    getState,
    subscribe,
    async loadState() {
      const result = await storage.readDocument(key);
      if (result.status === 'found') setState(result.value);
    },
    async updateState(changes) {
      setState({ ...getState(), ...changes });
      await storage.writeDocument(key, getState());
    },
  };
}
