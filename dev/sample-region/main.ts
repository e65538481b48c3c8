import { createBaseTileSource } from '@forcella/server/base-map/baseTileSource';
import { baseMapImportStep } from '@forcella/server/base-map/baseMapImportStep';
import { printProgress, runCommand } from '@forcella/server/commands/runCommand';
import { indexGeoTiffs } from '@forcella/server/elevation/elevationIndex';
import { createGeoTiffElevationModel } from '@forcella/server/elevation/geoTiffElevationModel';
import type { ImportStep } from '@forcella/server/import/importStep';
import { junctionImportStep } from '@forcella/server/junctions/junctionImportStep';
import { createJunctionTileSource } from '@forcella/server/junctions/junctionTileSource';
import { routingImportStep } from '@forcella/server/routing/routingImportStep';
import { importFixture } from '@forcella/test/database/importFixture';
import { convertToFixture } from './osmData';
import { createPremiumTileSource } from './output/premiumTiles';
import { writeElevationFile } from './output/writeElevationFile';
import { writeNetwork } from './output/writeNetwork';
import { writeSampleTrack } from './output/writeSampleTrack';
import { writeTileArchive } from './output/writeTileArchive';
import { generateRegion } from './region';
import { SAMPLE_FILES } from './sampleFiles';

// Needs DATABASE_URL, the import's tools, and GDAL.
await runCommand(async () => {
  printProgress('Generating terrain, paths and land cover');
  const region = generateRegion();
  await writeElevationFile(region.elevation);

  const networkStep: ImportStep = {
    title: 'Writing the path network',
    luaModule: routingImportStep.luaModule,
    run: ({ database }) => writeNetwork(region, database),
  };
  printProgress('Importing');
  const steps = [baseMapImportStep, junctionImportStep, networkStep];
  const { database, remove } = await importFixture(convertToFixture(region), steps);
  try {
    printProgress('Rendering tiles');
    await writeTileArchive({
      base: createBaseTileSource(database),
      junctions: createJunctionTileSource(database),
      premium: await createPremiumTileSource(region),
    });
  } finally {
    await remove();
  }
  await writeSampleTrack(
    createGeoTiffElevationModel(await indexGeoTiffs([SAMPLE_FILES.elevation])),
  );
  printProgress('Finished');
});
