import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { Piscina } from 'piscina';

export const THREAD_COUNT = Math.min(availableParallelism(), 8);
/** Below 2,048 MB, V8 lets a heap grow to twice its live size instead of four times. */
export const MAX_HEAP_MB = 1900;
/** Starting a thread costs about 1 s of CPU time, so the next step reuses it. */
const IDLE_TIMEOUT_MS = 60_000;
/** Results are yielded in order, so the threads need further tasks while one task is slow. */
const PENDING_TASKS_PER_THREAD = 4;
/** On Linux, the threads then yield to osm2pgsql, which has only one, and to a running server. */
const NICE_INCREMENT = 5;

type AsyncFunction = (...parameters: never[]) => Promise<unknown>;

const poolsByHeapMb = new Map<number, Piscina>();

function getPool(maxHeapMb: number): Piscina {
  const pool =
    poolsByHeapMb.get(maxHeapMb) ??
    new Piscina({
      filename: new URL('importWorker.js', import.meta.url).href,
      // A dependency of geotiff destructures it on import.
      workerData: {},
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
      minThreads: 0,
      maxThreads: THREAD_COUNT,
      niceIncrement: NICE_INCREMENT,
      idleTimeout: IDLE_TIMEOUT_MS,
    });
  poolsByHeapMb.set(maxHeapMb, pool);
  return pool;
}

/**
 * Returns a function that calls the exports of the module at `moduleUrl` in worker threads.
 * Parameters and results are copied, so they must be plain data.
 */
export function createWorkerCaller<Module extends Record<keyof Module, AsyncFunction>>(
  moduleUrl: URL,
  maxHeapMb = MAX_HEAP_MB,
) {
  return <Name extends keyof Module>(name: Name, ...parameters: Parameters<Module[Name]>) => {
    return getPool(maxHeapMb).run({ moduleUrl: moduleUrl.href, name, parameters }) as ReturnType<
      Module[Name]
    >;
  };
}

/** Yields the result of `runTask` for each item, in order, with enough tasks pending for all threads. */
export function mapConcurrently<Item, Result>(
  items: Iterable<Item> | AsyncIterable<Item>,
  runTask: (item: Item) => Promise<Result>,
): AsyncIterable<Result> {
  return Readable.from(items).map(runTask, {
    concurrency: THREAD_COUNT * PENDING_TASKS_PER_THREAD,
  });
}
