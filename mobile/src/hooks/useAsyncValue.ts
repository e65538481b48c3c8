import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/AppContext';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Runs the memoized `load` whenever it changes. The result of an outdated call is dropped. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const { errorLog } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(() => ({ load, attemptCount }), [load, attemptCount]);
  const [settled, setSettled] = useState<{ request: object; result: AsyncValue<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: AsyncValue<Value>) => {
      if (isCurrent) setSettled({ request, result });
    };
    const retryLoad = () => setAttemptCount(request.attemptCount + 1);
    request.load().then(
      (value) => storeResult({ status: 'loaded', value }),
      (error: unknown) => {
        if (isCurrent) errorLog.logError('screen.load', error);
        storeResult({ status: 'failed', error, retry: retryLoad });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [request, errorLog]);

  return settled?.request === request ? settled.result : { status: 'loading' };
}
