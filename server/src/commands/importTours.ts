import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readConfig } from '../config';
import { importEditorialTours } from '../tours/editorial/importEditorialTours';
import { printProgress, runCommand } from './runCommand';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { prune: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('One file is required: npm run import-tours -- FILE.jsonl [--prune]');
  }
  const { importedCount, rejections } = await importEditorialTours({
    ...readConfig(process.env),
    filePath: resolve(positionals[0]),
    shouldPrune: values.prune,
  });
  for (const rejection of rejections) process.stderr.write(`Rejected ${rejection}\n`);
  printProgress(`Tours imported: ${importedCount}`);
  if (rejections.length > 0) {
    throw new Error(
      `Records rejected: ${rejections.length}${values.prune ? '; nothing was pruned' : ''}`,
    );
  }
});
