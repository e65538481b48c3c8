import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readImportedElevation } from '../elevation/elevationImportStep';
import type { ImportStep } from '../import/importStep';
import { runTool } from '../import/runTool';
import { writeGraphElevation } from './graphElevation';
import { writeGraphInput } from './graphInput';
import { loadValhalla, resolveValhallaFile } from './valhallaPackage';
import { createValhallaConfig, getRoutingDirectory } from './valhallaConfig';

export const routingImportStep: ImportStep = {
  title: 'Building the routing graph',
  luaModule: new URL('routing_ways.lua', import.meta.url),
  async checkInput() {
    await loadValhalla();
  },
  async run(context) {
    const workDirectory = join(getRoutingDirectory(context.directory), 'work');
    await mkdir(workDirectory, { recursive: true });
    const graphInputPath = await writeGraphInput(context, workDirectory);
    await context.database.query('DROP TABLE routing_ways, routing_barriers');

    const elevationDirectory = join(workDirectory, 'elevation');
    const elevationIndex = await readImportedElevation(context.directory);
    await writeGraphElevation(elevationIndex, context.bounds, elevationDirectory);

    const configPath = join(workDirectory, 'valhalla.json');
    const config = {
      ...createValhallaConfig(context.directory),
      additional_data: { elevation: elevationDirectory },
    };
    await writeFile(configPath, JSON.stringify(config));
    const runValhalla = (command: string, inputPath: string) =>
      runTool(resolveValhallaFile('bin/valhalla-cli.js'), [
        command,
        '--config',
        configPath,
        inputPath,
      ]);
    // Without country borders, Valhalla assumes left-hand traffic.
    await runValhalla('build_admins', context.osmPath);
    await runValhalla('build_tiles', graphInputPath);
    await rm(workDirectory, { recursive: true });
  },
};
