import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { importFixture } from '@forcella/test/database/importFixture';
import { createSquare } from '@forcella/test/database/readBaseFeatures';
import { expect, it, onTestFinished } from 'vitest';
import { IMPORT_STEPS } from './importSteps';

const FIXTURE = {
  nodes: [{ point: [0, 0], tags: { natural: 'peak', name: 'Horn' } }],
  ways: [
    { points: [0, 1500].map((northM) => [0, northM]), tags: { highway: 'track' } },
    { points: createSquare([1500, 0], 1000), tags: { natural: 'water' } },
  ],
  relations: [{ members: [1], tags: { type: 'route', route: 'hiking', name: 'Horn' } }],
};

async function countRowsByTable(database) {
  const { rows } = await database.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema AND tablename <> 'checkpoints'`,
  );
  const counts = {};
  for (const { name } of rows) counts[name] = (await database.query(`TABLE ${name}`)).rowCount;
  return counts;
}

it('has only steps that a resumed import can run again', async () => {
  expect.assertions(IMPORT_STEPS.length);
  const steps = IMPORT_STEPS.map((step) => ({
    ...step,
    dependencyTitles: undefined,
    async runStep(context) {
      await step.runStep(context);
      const expectedCounts = await countRowsByTable(context.database);
      await step.runStep(context);
      expect(await countRowsByTable(context.database), step.title).toEqual(expectedCounts);
    },
  }));
  const demPath = await writeElevationFile(await createTemporaryDirectory(), () => 1000);
  onTestFinished((await importFixture(FIXTURE, steps, [demPath])).removeStorage);
});
