import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { expect, it } from 'vitest';
import { assertImportReadable } from './importFormat';

it('asks for a new import if an earlier version wrote the directory', async () => {
  const directory = await createTemporaryDirectory();
  expect(() => assertImportReadable(directory)).toThrow('needs a new import');
});
