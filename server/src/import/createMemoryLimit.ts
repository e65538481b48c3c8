/**
 * Returns a function that starts tasks in order, as long as their sizes sum to at most `budgetMb`.
 * A task that exceeds the budget runs alone.
 */
export function createMemoryLimit(budgetMb: number) {
  const queue: { sizeMb: number; resolve: () => void }[] = [];
  let usedMb = 0;

  function startQueuedTasks(): void {
    while (queue.length > 0 && (usedMb === 0 || usedMb + queue[0].sizeMb <= budgetMb)) {
      usedMb += queue[0].sizeMb;
      queue.shift()?.resolve();
    }
  }

  /** `sizeMb` is an integer. */
  return async <Result>(sizeMb: number, runTask: () => Promise<Result>): Promise<Result> => {
    await new Promise<void>((resolve) => {
      queue.push({ sizeMb, resolve });
      startQueuedTasks();
    });
    return runTask().finally(() => {
      usedMb -= sizeMb;
      startQueuedTasks();
    });
  };
}
