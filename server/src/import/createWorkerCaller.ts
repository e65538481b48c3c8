import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

/** A thread can take 400 MB. */
const MAX_THREAD_COUNT = 8;
/** Long enough for a thread to be reused by the next part of a step. */
const IDLE_TIMEOUT_MS = 5000;

type AsyncFunction = (...parameters: never[]) => Promise<unknown>;

let pool: Piscina | undefined;

/**
 * Returns a function that calls the exports of the module at `moduleUrl` in worker threads.
 * Parameters and results are copied, so they must be plain data.
 */
export function createWorkerCaller<Module extends Record<keyof Module, AsyncFunction>>(
  moduleUrl: URL,
) {
  return <Name extends keyof Module>(name: Name, ...parameters: Parameters<Module[Name]>) => {
    pool ??= new Piscina({
      filename: new URL('importWorker.js', import.meta.url).href,
      // A dependency of geotiff destructures it on import.
      workerData: {},
      execArgv: [],
      minThreads: 0,
      maxThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
      idleTimeout: IDLE_TIMEOUT_MS,
    });
    return pool.run({ moduleUrl: moduleUrl.href, name, parameters }) as ReturnType<Module[Name]>;
  };
}
