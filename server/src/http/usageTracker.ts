import { LRUCache } from 'lru-cache';

const HALF_LIFE_MS = 1000;
const MAX_KEY_COUNT = 10_000;

interface Usage {
  /** As of `updatedAtMs`. */
  durationMs: number;
  updatedAtMs: number;
  runningCount: number;
}

/** Tracks how long the jobs of each key have run. That time halves every `HALF_LIFE_MS`. */
export function createUsageTracker() {
  const usages = new LRUCache<string, Usage>({ max: MAX_KEY_COUNT });

  function updateUsage(key: string, nowMs: number): Usage {
    const usage = usages.get(key) ?? { durationMs: 0, updatedAtMs: nowMs, runningCount: 0 };
    const elapsedMs = nowMs - usage.updatedAtMs;
    usage.durationMs *= 0.5 ** (elapsedMs / HALF_LIFE_MS);
    usage.durationMs += usage.runningCount * elapsedMs;
    usage.updatedAtMs = nowMs;
    usages.set(key, usage);
    return usage;
  }

  return {
    getUsageMs: (key: string, nowMs: number) => updateUsage(key, nowMs).durationMs,
    countRunningJob(key: string, change: 1 | -1): void {
      updateUsage(key, performance.now()).runningCount += change;
    },
  };
}
