import { runInSlices } from './runInSlices';

function* createTask(sliceDurationMs) {
  for (const fraction of [0.25, 0.5, 0.75]) {
    jest.setSystemTime(Date.now() + sliceDurationMs);
    yield fraction;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  delete globalThis.requestIdleCallback;
  jest.useRealTimers();
});

it('finishes a short task without waiting for a timer', async () => {
  expect(await runInSlices(createTask(1))).toBe('result');
});

it('returns to the event loop after a long slice', async () => {
  const onProgress = jest.fn();
  const running = runInSlices(createTask(20), onProgress);
  await Promise.resolve();
  expect(onProgress.mock.calls).toEqual([[0.25]]);
  await jest.runAllTimersAsync();
  expect(await running).toBe('result');
});

it('finishes in the background, where idle callbacks run and no timer fires', async () => {
  globalThis.requestIdleCallback = (callback) => Promise.resolve().then(callback);
  expect(await runInSlices(createTask(20))).toBe('result');
});
