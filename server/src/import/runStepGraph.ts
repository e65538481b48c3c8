import type { ImportStep } from './importStep';

/**
 * Starts each step once its dependencies have succeeded. After a failure, the independent steps
 * still finish, so that a resumed import can skip them. It then rejects with the first error.
 */
export async function runStepGraph(
  steps: readonly ImportStep[],
  runStep: (step: ImportStep) => Promise<void>,
): Promise<void> {
  const runs: { title: string; hasSucceeded: Promise<boolean> }[] = [];
  const errors: unknown[] = [];

  async function runAfterDependencies(step: ImportStep): Promise<boolean> {
    const dependencies = runs.filter(({ title }) => step.dependencyTitles?.includes(title) ?? true);
    const results = await Promise.all(dependencies.map(({ hasSucceeded }) => hasSucceeded));
    if (results.includes(false)) return false;
    try {
      await runStep(step);
      return true;
    } catch (error) {
      errors.push(error);
      return false;
    }
  }

  for (const step of steps)
    runs.push({ title: step.title, hasSucceeded: runAfterDependencies(step) });
  await Promise.all(runs.map(({ hasSucceeded }) => hasSucceeded));
  if (errors.length > 0) throw errors[0];
}
