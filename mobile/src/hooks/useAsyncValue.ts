import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/AppContext';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown; retryLoad: () => void };

/** Runs the memoized `loadValue` whenever it changes. The result of an outdated call is dropped. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const { errorLog } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(() => ({ loadValue, attemptCount }), [loadValue, attemptCount]);
  const [settled, setSettled] = useState<{ request: object; result: AsyncValue<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: AsyncValue<Value>) => {
      if (isCurrent) setSettled({ request, result });
    };
    const retryLoad = () => setAttemptCount(request.attemptCount + 1);
    request.loadValue().then(
      (value) => storeResult({ status: 'loaded', value }),
      (error: unknown) => {
        if (isCurrent) errorLog.logError('screen.load', error);
        storeResult({ status: 'failed', error, retryLoad });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [request, errorLog]);

  return settled?.request === request ? settled.result : { status: 'loading' };
}
