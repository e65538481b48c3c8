import { randomBytes } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createOsmXml } from '@forcella/test/builders/osm';
import { importFixture } from '@forcella/test/database/importFixture';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { junctionImportStep } from '../junctions/junctionImportStep';
import { wayImportStep } from '../ways/wayImportStep';
import { flushFiles } from './flushFiles';
import { createImport } from './importRecords';
import { importRegion } from './importRegion';

vi.mock('./flushFiles', { spy: true });

const FIXTURE = {
  ways: [
    {
      points: [
        [0, 0],
        [765, 1112],
      ],
      tags: { highway: 'path' },
    },
    {
      points: [
        [0, 0],
        [50_000, 0],
      ],
      tags: { power: 'line' },
    },
  ],
};

async function importFirstRegion() {
  const region = await importFixture(FIXTURE, []);
  onTestFinished(region.removeStorage);
  return region;
}

async function listImports({ database, dataDirectory }) {
  const { rows } = await database.query(
    `SELECT nspname FROM pg_namespace WHERE nspname LIKE 'import%' ORDER BY 1`,
  );
  return {
    schemas: rows.map(({ nspname }) => nspname),
    directories: await readdir(join(dataDirectory, 'imports')),
  };
}

describe('importRegion', () => {
  it('removes what a killed import left', async () => {
    const region = await importFirstRegion();
    await createImport(region.database, region.dataDirectory, 'other input');
    await importRegion(region);
    expect(await listImports(region)).toEqual({
      schemas: ['import_1', 'import_3'],
      directories: ['1', '3'],
    });
  });

  it('removes an import that servers have switched away from', async () => {
    const region = await importFirstRegion();
    await importRegion(region);
    await region.database.query(`UPDATE imports SET finished_at = now() - interval '1 hour'`);
    await importRegion(region);
    expect(await listImports(region)).toEqual({
      schemas: ['import_2', 'import_3'],
      directories: ['2', '3'],
    });
  });

  it.each([
    ['resumes after its last finished step', () => {}, 1],
    ['starts again when the input has changed', ({ osmPath }) => utimes(osmPath, 1, 1), 2],
  ])('after a failure, %s', async (_title, changeInput, expectedRunCount) => {
    const region = await importFirstRegion();
    const steps = [
      { title: 'First', runStep: vi.fn(async () => {}) },
      { title: 'Second', runStep: vi.fn(async () => {}).mockRejectedValueOnce(new Error('full')) },
    ];
    await expect(importRegion({ ...region, steps })).rejects.toThrow('full');
    await changeInput(region);
    await importRegion({ ...region, steps });
    expect(steps.map(({ runStep }) => runStep.mock.calls.length)).toEqual([expectedRunCount, 2]);
  });

  it('repeats a step whose files did not reach the disk', async () => {
    const region = await importFirstRegion();
    const runStep = vi.fn().mockImplementationOnce(async () => {
      vi.mocked(flushFiles).mockRejectedValueOnce(new Error('power loss'));
    });
    // With a Lua module, the step waits for the load, so the next flush is its own.
    const steps = [{ title: 'Files', luaModule: junctionImportStep.luaModule, runStep }];
    await expect(importRegion({ ...region, steps })).rejects.toThrow('power loss');
    await importRegion({ ...region, steps });
    expect(runStep).toHaveBeenCalledTimes(2);
  });

  it('refuses before it loads anything when the disk is too small', async () => {
    const region = await importFirstRegion();
    const steps = [{ title: 'Large', estimateFileBytes: () => 1e18, runStep: async () => {} }];
    await expect(importRegion({ ...region, steps })).rejects.toThrow(/needs about .* GB/);
    expect((await listImports(region)).schemas).toEqual(['import_1']);
  });

  it('does not require the space again that a failed step has filled', async () => {
    const region = await importFirstRegion();
    const runStep = vi
      .fn(async () => {})
      .mockImplementationOnce(async ({ directory }) => {
        await writeFile(join(directory, 'partial'), randomBytes(6e7));
        throw new Error('killed');
      });
    const reportProgress = vi.fn();
    const steps = [{ title: 'Large', estimateFileBytes: () => 1e8, runStep }];
    await expect(importRegion({ ...region, steps })).rejects.toThrow('killed');
    await importRegion({ ...region, steps, reportProgress });
    expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining('0.0 GB for files'));
  });

  it('publishes nothing when a later step fails to publish', async () => {
    const region = await importFirstRegion();
    const createStep = (sql) => ({
      title: sql,
      runStep: async () => {},
      publishStep: (transaction) => transaction.query(sql),
    });
    const steps = [createStep(`INSERT INTO tour_words VALUES ('new')`), createStep('SELECT 1 / 0')];
    await expect(importRegion({ ...region, steps })).rejects.toThrow('division by zero');
    expect((await region.database.query('SELECT * FROM tour_words')).rows).toEqual([]);
  });

  it('takes the bounds from the paths when the header has none', async () => {
    const region = await importFirstRegion();
    const osmPath = join(region.dataDirectory, 'unbounded.osm');
    await writeFile(osmPath, createOsmXml(FIXTURE).replace(/<bounds.*/, ''));
    const { bounds } = await importRegion({ ...region, osmPath, steps: [wayImportStep] });
    expect(bounds).toEqual([11.5, 46.5, 11.51, 46.51].map((degrees) => expect.closeTo(degrees, 3)));
  });
});
