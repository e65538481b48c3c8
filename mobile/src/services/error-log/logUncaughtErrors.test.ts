import { flushPromises } from '@forcella/test/builders/stores';
import { createFakeClock } from '@forcella/test/fakes/fakeClock';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { createErrorLog } from './errorLog';
import { logUncaughtErrors } from './logUncaughtErrors';

function launchReleaseBuild() {
  const storage = createFakeKeyValueStorage();
  const errorLog = createErrorLog(storage, createFakeClock());
  const endProcess = jest.fn(() => createErrorLog(storage.reopenStorage(), createFakeClock()));
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  ErrorUtils.setGlobalHandler(endProcess);
  logUncaughtErrors(errorLog);
  return { errorLog, endProcess, ...enablePromiseRejectionTracker.mock.calls[0][0] };
}

it('stores a fatal exception before the process ends', async () => {
  const { endProcess } = launchReleaseBuild();
  const error = new TypeError('undefined is not a function');
  ErrorUtils.reportFatalError(error);
  await flushPromises();
  expect(endProcess.mock.calls).toEqual([[error, true]]);
  const [entry] = await endProcess.mock.results[0].value.readEntries();
  expect(entry).toContain('uncaught.exception TypeError');
});

it('logs a rejection that has no handler', async () => {
  const { errorLog, onUnhandled } = launchReleaseBuild();
  onUnhandled(1, new RangeError());
  expect((await errorLog.readEntries())[0]).toContain('uncaught.rejection RangeError');
});
