import type { SlicedTask } from './slicedTask';

/** Runs `task` as the part of a larger task that lies between `startShare` and `endShare`. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  startShare: number,
  endShare: number,
): SlicedTask<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield startShare + step.value * (endShare - startShare);
  }
}
