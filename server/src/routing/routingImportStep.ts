import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportStep } from '../import/importStep';
import { runTool } from '../import/runTool';
import { writeGraphInputs } from './graphInput';
import { createValhallaConfig, getRoutingDirectory } from './valhallaConfig';
import { findValhallaProgram, loadValhalla } from './valhallaPackage';

/** The graphs and Valhalla's temporary files, per byte of the extract. */
const FILE_RATIO = 7;

export const routingImportStep: ImportStep = {
  title: 'Building the routing graphs',
  async checkInput() {
    await loadValhalla();
  },
  estimateFileBytes: ({ osmBytes }) => FILE_RATIO * osmBytes,
  async runStep(context) {
    const routingDirectory = getRoutingDirectory(context.directory);
    await rm(routingDirectory, { recursive: true, force: true });
    const workDirectory = join(routingDirectory, 'work');
    await mkdir(workDirectory, { recursive: true });
    const programPath = await findValhallaProgram('valhalla_build_tiles');
    const inputPaths = await writeGraphInputs(context, workDirectory);
    for (const [profile, inputPath] of inputPaths) {
      const configPath = join(workDirectory, `${profile}.json`);
      await writeFile(configPath, JSON.stringify(createValhallaConfig(context.directory, profile)));
      await runTool(programPath, ['--config', configPath, inputPath]);
    }
    await rm(workDirectory, { recursive: true });
  },
};
