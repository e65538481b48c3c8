import { useEffect, useMemo, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Runs the memoized `load` whenever it changes. The result of an outdated call is dropped. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const request = useMemo(() => ({ load, attemptCount }), [load, attemptCount]);
  const [settled, setSettled] = useState<{ request: object; result: AsyncValue<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    const storeResult = (result: AsyncValue<Value>) => {
      if (isCurrent) setSettled({ request, result });
    };
    const retry = () => setAttemptCount(request.attemptCount + 1);
    request.load().then(
      (value) => storeResult({ status: 'loaded', value }),
      (error: unknown) => storeResult({ status: 'failed', error, retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  return settled?.request === request ? settled.result : { status: 'loading' };
}
