import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readConfig } from '../config';
import { importRegion } from '../import/importRegion';
import type { ImportInput } from '../import/importStep';
import { IMPORT_STEPS } from './importSteps';
import { printProgress, runCommand } from './runCommand';

const USAGE =
  'npm run import-region -- --osm FILE --dem FILE... [--dem-attribution TEXT] [--sea FILE]';

function parseInput(): ImportInput {
  const { values, positionals } = parseArgs({
    options: {
      // Accepted, so that it leads to the usage line.
      help: { type: 'boolean' },
      osm: { type: 'string' },
      dem: { type: 'string', multiple: true },
      'dem-attribution': { type: 'string' },
      sea: { type: 'string' },
    },
    // The shell expands `--dem *.tif` to one option value followed by positionals.
    allowPositionals: true,
  });
  if (!values.osm || !values.dem) throw new Error(`--osm and --dem are required: ${USAGE}`);
  return {
    osmPath: resolve(values.osm),
    demPaths: [...values.dem, ...positionals].map((path) => resolve(path)),
    elevationAttribution: values['dem-attribution'],
    seaPath: values.sea ? resolve(values.sea) : undefined,
  };
}

await runCommand(async () => {
  const { id } = await importRegion({
    ...parseInput(),
    ...readConfig(process.env),
    steps: IMPORT_STEPS,
    reportProgress: printProgress,
  });
  printProgress(`Import ${id} is finished`);
});
