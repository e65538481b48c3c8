import type { SlicedTask } from './slicedTask';

/** Runs `task` as the part of a larger task that lies between `startFraction` and `endFraction`. */
export function* scaleProgress<Result>(
  task: SlicedTask<Result>,
  startFraction: number,
  endFraction: number,
): SlicedTask<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield startFraction + step.value * (endFraction - startFraction);
  }
}
