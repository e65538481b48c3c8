import type { Requester } from '../http/requester';

interface SharedLoad<Result> {
  result: Promise<Result>;
  controller: AbortController;
  requesterCount: number;
}

/** Returns a function that runs one load per key at a time, and aborts it once nobody waits. */
export function createSharedLoads<Result>() {
  const loads = new Map<string, SharedLoad<Result>>();

  function startLoad(
    key: string,
    load: (requester: Requester) => Promise<Result>,
    clientId = '',
  ): SharedLoad<Result> {
    const controller = new AbortController();
    const result = load({ clientId, signal: controller.signal }).finally(() => {
      if (!controller.signal.aborted) loads.delete(key);
    });
    return { result, controller, requesterCount: 0 };
  }

  return async (
    key: string,
    load: (requester: Requester) => Promise<Result>,
    requester?: Requester,
  ): Promise<Result> => {
    requester?.signal.throwIfAborted();
    const sharedLoad = loads.get(key) ?? startLoad(key, load, requester?.clientId);
    loads.set(key, sharedLoad);
    sharedLoad.requesterCount++;

    function handleAbort(): void {
      if (--sharedLoad.requesterCount > 0) return;
      loads.delete(key);
      sharedLoad.controller.abort(requester?.signal.reason);
    }

    requester?.signal.addEventListener('abort', handleAbort);
    return sharedLoad.result.finally(() =>
      requester?.signal.removeEventListener('abort', handleAbort),
    );
  };
}
