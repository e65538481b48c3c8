import { createObservable, type Observable } from '../events/observable';
import { hasReadFailed, type DocumentKey, type ReadResult } from '../storage/documentKey';
import type { DocumentStorage } from '../storage/documentStorage';

export interface PreferenceStore<State> extends Observable<State> {
  /** Reads the stored state, until that succeeds. A missing or corrupt one leaves the defaults. */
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
  /** The changes to apply to the stored state once it is read. `null` from then on. */
  let unmergedChanges: Partial<State> | null = {};

  async function mergeStoredState(): Promise<ReadResult<State>> {
    const result = await storage.readDocument(key);
    const changes = unmergedChanges;
    if (result.status !== 'corrupt') unmergedChanges = null;
    if (changes && result.status === 'found') setState({ ...result.value, ...changes });
    return result;
  }

  return {
    getState,
    subscribe,
    async loadState() {
      if (unmergedChanges) await mergeStoredState();
    },
    async updateState(changes) {
      unmergedChanges &&= { ...unmergedChanges, ...changes };
      setState({ ...getState(), ...changes });
      // A write would replace the stored values with defaults.
      if (unmergedChanges && hasReadFailed(await mergeStoredState()))
        throw new Error(`Reading the document ${key.name} failed`);
      unmergedChanges = null;
      await storage.writeDocument(key, getState());
    },
  };
}
