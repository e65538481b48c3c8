import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import { getTileAddress } from '@forcella/core/geometry/tiles';
import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { ORIGIN } from '@forcella/test/builders/track';
import { startDatabaseProxy } from '@forcella/test/database/databaseProxy';
import { writeOsmFile } from '@forcella/test/database/importFixture';
import { spawnServer } from '@forcella/test/database/serverProcess';
import { createTemporaryStorage } from '@forcella/test/database/temporaryStorage';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { withImportLock } from './import/withImportLock';

const IMPORT_SCRIPT = fileURLToPath(new URL('commands/importRegion.ts', import.meta.url));
const TILE_PATH = getTilePath(TILE_SETS.base, getTileAddress(ORIGIN, 14));
const POLL_OPTIONS = { timeout: 30_000, interval: 200 };

const storage = await createTemporaryStorage();
const { databaseUrl, dataDirectory } = storage;
const demPath = await writeElevationFile(dataDirectory, () => 1000);
const proxy = await startDatabaseProxy(databaseUrl);
let server;

/** Writes an extract with one peak and one tour, both called `name`. */
function writeExtract(name) {
  return writeOsmFile(dataDirectory, {
    nodes: [{ point: [0, 0], tags: { natural: 'peak', name } }],
    ways: [
      {
        points: [
          [0, 0],
          [0, 1500],
        ],
        tags: { highway: 'track' },
      },
    ],
    relations: [{ members: [1], tags: { type: 'route', route: 'hiking', name } }],
  });
}

function spawnImport(osmPath, environment = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', IMPORT_SCRIPT, '--osm', osmPath, '--dem', demPath],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        DATA_DIRECTORY: dataDirectory,
        ...environment,
      },
    },
  );
  child.stdout.setEncoding('utf8').resume();
  const result = Promise.all([text(child.stderr), once(child, 'close')]);
  return { child, result: result.then(([errorOutput, [exitCode]]) => ({ errorOutput, exitCode })) };
}

const getStatus = async (path) => (await fetch(`${server.url}${path}`)).status;

/** Resolves to the name in the map tile and the name in the catalog. */
function getServedNames() {
  const findName = async (path) =>
    /[A-Z][a-z]+horn/.exec(await (await fetch(`${server.url}${path}`)).text())[0];
  return Promise.all([findName(TILE_PATH), findName('/tours')]);
}

function createFailure(reason) {
  return { exitCode: 1, errorOutput: expect.stringMatching(`^Error: .*${reason}.*\n$`) };
}

beforeAll(async () => {
  expect(await spawnImport(await writeExtract('Firsthorn')).result).toEqual({
    exitCode: 0,
    errorOutput: '',
  });
  server = await spawnServer({ databaseUrl: proxy.databaseUrl, dataDirectory });
});

afterAll(async () => {
  await server?.stop();
  await proxy.stop();
  await storage.removeStorage();
});

describe('import-region', () => {
  it.each([
    ['DATABASE_URL', { DATABASE_URL: '' }],
    ['Cannot connect', { DATABASE_URL: `${databaseUrl}_missing` }],
    ['osm2pgsql is not installed', { PATH: '/nonexistent' }],
  ])('fails with one line that says "%s"', async (reason, environment) => {
    expect(await spawnImport(await writeExtract('Failhorn'), environment).result).toEqual(
      createFailure(reason),
    );
  });

  it('refuses to run beside another import', async () => {
    const osmPath = await writeExtract('Failhorn');
    expect(await withImportLock(databaseUrl, () => spawnImport(osmPath).result)).toEqual(
      createFailure('Another import'),
    );
  });

  it('fails with one line for a truncated file, and leaves the served data whole', async () => {
    const servedNames = await getServedNames();
    const osmPath = await writeExtract('Failhorn');
    await writeFile(osmPath, (await readFile(osmPath)).subarray(0, -20));
    expect(await spawnImport(osmPath).result).toEqual(createFailure('PBF'));
    expect(await getServedNames()).toEqual(servedNames);
  });

  it('leaves the served data whole when it is killed', async () => {
    const servedNames = await getServedNames();
    const { child, result } = spawnImport(await writeExtract('Killhorn'));
    child.stdout.on('data', (output) => output.includes('routing graph') && child.kill('SIGKILL'));
    expect((await result).exitCode).toBeNull();
    await server.stop();
    server = await spawnServer({ databaseUrl: proxy.databaseUrl, dataDirectory });
    expect(await getServedNames()).toEqual(servedNames);
  });

  it('replaces the data and the cached tiles of a running server', async () => {
    await getServedNames();
    await spawnImport(await writeExtract('Nexthorn')).result;
    await expect.poll(getServedNames, POLL_OPTIONS).toEqual(['Nexthorn', 'Nexthorn']);
  });
});

describe('server', () => {
  it('answers 503 while the database is down, and recovers', async () => {
    await getServedNames();
    await proxy.stop();
    expect(await Promise.all(['/health', '/tours', TILE_PATH].map(getStatus))).toEqual([
      503, 503, 200,
    ]);
    await proxy.start();
    await expect.poll(() => getStatus('/tours'), POLL_OPTIONS).toBe(200);
  });

  it('exits with 0 on SIGTERM', async () => {
    expect(await (await spawnServer(storage)).stop()).toBe(0);
  });
});
