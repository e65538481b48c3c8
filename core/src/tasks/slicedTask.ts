/**
 * Long work cut into short slices. Each `yield` gives the finished fraction from 0 to 1, and lets the
 * caller return to the event loop.
 */
export type SlicedTask<Result> = Generator<number, Result, void>;

export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
