import { writeElevationFile } from '@forcella/test/builders/elevationFile';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { importFixture } from '@forcella/test/database/importFixture';
import { expect, it, onTestFinished, vi } from 'vitest';
import { wayImportStep } from '../ways/wayImportStep';
import { coverageImportStep } from './coverageImportStep';
import { elevationImportStep } from './elevationImportStep';

it('names only the square whose paths have no elevation', async () => {
  const demPath = await writeElevationFile(await createTemporaryDirectory(), () => 1000);
  const ways = [0, 60_000].map((eastM) => ({
    points: [0, 500].map((northM) => [eastM, northM]),
    tags: { highway: 'path' },
  }));
  const region = await importFixture({ ways }, [elevationImportStep, wayImportStep], [demPath]);
  onTestFinished(region.removeStorage);
  const reportProgress = vi.fn();

  await coverageImportStep.runStep({ ...region, reportProgress });

  expect(reportProgress.mock.calls).toEqual([[expect.stringMatching(/100% .* N46E012/)]]);
});

it('rejects elevation that covers no path', async () => {
  const demPath = await writeElevationFile(await createTemporaryDirectory(), () => NaN);
  const ways = [{ points: [0, 500].map((northM) => [0, northM]), tags: { highway: 'path' } }];
  const steps = [elevationImportStep, wayImportStep, coverageImportStep];

  await expect(importFixture({ ways }, steps, [demPath])).rejects.toThrow('No elevation file');
});
