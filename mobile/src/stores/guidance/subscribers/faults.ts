import { createObservable, type Observable } from '../../../events/observable';
import type { ErrorLog } from '../../../services/error-log/errorLog';

type FaultKind = 'storage' | 'speech' | 'foregroundService';

/** Receives each asynchronous operation of a subscriber. */
export type OutcomeReporter = (operation: Promise<unknown>) => void;

/** Whether the last operation of each subscriber failed. Guidance goes on, and its screen warns. */
export interface FaultStore extends Observable<Record<FaultKind, boolean>> {
  createReporter: (kind: FaultKind) => OutcomeReporter;
}

export function createFaultStore(errorLog: ErrorLog): FaultStore {
  const { getState, setState, subscribe } = createObservable({
    storage: false,
    speech: false,
    foregroundService: false,
  });

  function setFault(kind: FaultKind, hasFailed: boolean): void {
    if (getState()[kind] !== hasFailed) setState({ ...getState(), [kind]: hasFailed });
  }

  return {
    getState,
    subscribe,
    createReporter: (kind) => (operation) => {
      operation.then(
        () => setFault(kind, false),
        (error: unknown) => {
          errorLog.logError(`guidance.${kind}`, error);
          setFault(kind, true);
        },
      );
    },
  };
}
