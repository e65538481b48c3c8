import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { runStepGraph } from './runStepGraph';

const STEPS = [
  { title: 'a', dependencyTitles: [] },
  { title: 'b', dependencyTitles: [] },
  { title: 'c', dependencyTitles: ['b'] },
  { title: 'd' },
];

/** Resolves to the starts in lower case and the ends in upper case, and to the error. */
async function recordRun(failingTitle?) {
  let events = '';
  const error = await runStepGraph(STEPS, async ({ title }) => {
    events += title;
    await setImmediate();
    if (title === failingTitle) throw new Error(title);
    events += title.toUpperCase();
  }).catch(({ message }) => message);
  return { events, error };
}

it('runs independent steps at the same time, and each after its dependencies', async () => {
  expect((await recordRun()).events).toBe('abABcCdD');
});

it('finishes the steps that do not depend on a failed one', async () => {
  expect(await recordRun('a')).toEqual({ events: 'abBcC', error: 'a' });
});
