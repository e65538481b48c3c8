import { createFakeClock } from '@forcella/test/fakes/fakeClock';
import { createFakeKeyValueStorage } from '@forcella/test/fakes/fakeKeyValueStorage';
import { HttpStatusError } from '../../api/httpClient';
import { createErrorLog, MAX_ENTRY_COUNT } from './errorLog';

function createLog(storage = createFakeKeyValueStorage()) {
  const clock = createFakeClock();
  return { storage, clock, ...createErrorLog(storage, clock) };
}

async function describeEntry(error) {
  const { logError, readEntries } = createLog();
  logError('test', error);
  return (await readEntries())[0];
}

it('returns the result of best-effort work that succeeds, and logs nothing', async () => {
  const { runBestEffort, readEntries } = createLog();
  expect(await runBestEffort('test', () => Promise.resolve(5))).toBe(5);
  expect(await readEntries()).toEqual([]);
});

it.each([
  ['rejects', () => Promise.reject(new SyntaxError('x'))],
  ['throws', () => JSON.parse('{')],
])('logs best-effort work that %s', async (_, task) => {
  const { runBestEffort, readEntries } = createLog();
  expect(await runBestEffort('routes.load', task)).toBeUndefined();
  expect(await readEntries()).toEqual([
    expect.stringMatching(/^2027-07-10T07:00Z routes.load SyntaxError, errorLog.test.ts:\d+/),
  ]);
});

it.each([
  ['47.1412', 'lat must be below 40, received 47.1412'],
  ['8715', 'ENOENT: tiles/junctions/14-8715-5795'],
  ['Oma', 'Unexpected token in "Oma\n at home (Oma.gpx:1:2)"'],
])('keeps %s out of the log', async (secret, message) => {
  const error = Object.assign(new Error(message), { code: message });
  expect(await describeEntry(error)).not.toContain(secret);
  expect(await describeEntry(message)).not.toContain(secret);
});

it.each([
  ['HTTP 503', new HttpStatusError(503, null)],
  ['SQLITE_FULL', new Error('database or disk is full (code 13 SQLITE_FULL)')],
  ['ENSCOCOAERRORDOMAIN640', { code: 'ENSCOCOAERRORDOMAIN640' }],
])('names the cause %s', async (cause, error) => {
  expect(await describeEntry(error)).toContain(cause);
});

it('keeps only the newest entries, across a relaunch', async () => {
  const first = createLog();
  for (let index = 0; index < 100; index++) first.logError(`operation${index}`);
  await first.readEntries();
  const second = createLog(first.storage.reopenStorage());
  second.logError('latest');
  const entries = await second.readEntries();
  expect(entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(entries.slice(0, 2).join()).toMatch(/latest,.*operation99$/);
});

it('keeps one entry for a failure that repeats, with its latest time', async () => {
  const { logError, readEntries, clock } = createLog();
  logError('test');
  clock.setTimestampMs(clock.getTimestampMs() + 3_600_000);
  logError('test');
  expect(await readEntries()).toEqual(['2027-07-10T08:00Z test']);
});

it('keeps its entries in memory on a full disk', async () => {
  const { logError, readEntries, storage } = createLog();
  storage.setDiskFull(true);
  logError('test');
  expect(await readEntries()).toContain('2027-07-10T07:00Z test');
});
