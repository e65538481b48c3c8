import type { SlicedTask } from '@forcella/core/tasks/slicedTask';

declare const requestIdleCallback: ((callback: () => void) => unknown) | undefined;

/** Slices run back to back until they have blocked the JavaScript thread for this long. */
const MAX_BLOCKING_MS = 16;

/**
 * Timers stop in the background. React Native schedules idle callbacks on the JavaScript thread's
 * own queue, which keeps running. The timer serves runtimes that have no idle callbacks.
 */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, 0);
    if (typeof requestIdleCallback === 'function') requestIdleCallback(() => resolve());
  });
}

/** Runs `task` without blocking touches or location fixes. `onProgress` receives 0 to 1. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  onProgress?: (progressFraction: number) => void,
): Promise<Result> {
  let resumedAtMs = Date.now();
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    // The absolute value covers a system clock that is set back during the task.
    if (Math.abs(Date.now() - resumedAtMs) >= MAX_BLOCKING_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      resumedAtMs = Date.now();
    }
  }
}
