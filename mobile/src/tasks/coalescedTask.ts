/**
 * Runs `task` on request, one run at a time. All requests during a run share one further run, and
 * `isSuperseded` tells the task that it is due. `task` must not reject.
 */
export function createCoalescedTask(task: (isSuperseded: () => boolean) => Promise<void>) {
  let isRequested = false;
  let activeRuns: Promise<void> | undefined;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await task(() => isRequested);
    }
    activeRuns = undefined;
  }

  function requestRun(): void {
    isRequested = true;
    activeRuns ??= Promise.resolve().then(runWhileRequested);
  }

  return { requestRun, waitUntilIdle: () => activeRuns ?? Promise.resolve() };
}
