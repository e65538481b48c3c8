import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportStep } from '../import/importStep';
import { runTool } from '../import/runTool';
import { writeGraphInputs } from './graphInput';
import { createValhallaConfig, getRoutingDirectory } from './valhallaConfig';
import { loadValhalla, resolveValhallaFile } from './valhallaPackage';

export const routingImportStep: ImportStep = {
  title: 'Building the routing graphs',
  async checkInput() {
    await loadValhalla();
  },
  async run(context) {
    const workDirectory = join(getRoutingDirectory(context.directory), 'work');
    await mkdir(workDirectory, { recursive: true });
    const cliPath = resolveValhallaFile('bin/valhalla-cli.js');
    for (const [profile, inputPath] of await writeGraphInputs(context, workDirectory)) {
      const configPath = join(workDirectory, `${profile}.json`);
      await writeFile(configPath, JSON.stringify(createValhallaConfig(context.directory, profile)));
      await runTool(cliPath, ['build_tiles', '--config', configPath, inputPath]);
    }
    await rm(workDirectory, { recursive: true });
  },
};
