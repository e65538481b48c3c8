import { createBaseTileSource } from '@forcella/server/base-map/baseTileSource';
import { baseMapImportStep } from '@forcella/server/base-map/baseMapImportStep';
import { printProgress, runCommand } from '@forcella/server/commands/runCommand';
import { elevationImportStep } from '@forcella/server/elevation/elevationImportStep';
import { indexGeoTiffs } from '@forcella/server/elevation/elevationIndex';
import { createGeoTiffElevationModel } from '@forcella/server/elevation/geoTiffElevationModel';
import { junctionImportStep } from '@forcella/server/junctions/junctionImportStep';
import { createJunctionTileSource } from '@forcella/server/junctions/junctionTileSource';
import { placeImportStep } from '@forcella/server/places/placeImportStep';
import { createPlaceTileSource } from '@forcella/server/places/placeTileSource';
import { wayImportStep } from '@forcella/server/ways/wayImportStep';
import { importFixture } from '@forcella/test/database/importFixture';
import { convertToFixture } from './osmData';
import { createPremiumTileSource } from './output/premiumTiles';
import { writeElevationFile } from './output/writeElevationFile';
import { writePlaces } from './output/writePlaces';
import { writeSampleTrack } from './output/writeSampleTrack';
import { writeTileArchive } from './output/writeTileArchive';
import { generateRegion } from './region';
import { SAMPLE_FILES } from './sampleFiles';

// Needs DATABASE_URL, the import's tools, and GDAL.
await runCommand(async () => {
  printProgress('Generating terrain, paths and land cover');
  const region = generateRegion();
  await writeElevationFile(region.elevation);
  const elevationModel = createGeoTiffElevationModel(await indexGeoTiffs([SAMPLE_FILES.elevation]));
  await writePlaces(region.places);

  printProgress('Importing');
  const steps = [
    elevationImportStep,
    wayImportStep,
    baseMapImportStep,
    junctionImportStep,
    placeImportStep,
  ];
  const { database, removeStorage } = await importFixture(convertToFixture(region), steps, [
    SAMPLE_FILES.elevation,
  ]);
  try {
    printProgress('Rendering tiles');
    await writeTileArchive({
      base: createBaseTileSource(database),
      junctions: createJunctionTileSource(database, elevationModel),
      places: createPlaceTileSource(database),
      premium: await createPremiumTileSource(region),
    });
  } finally {
    await removeStorage();
  }
  await writeSampleTrack(elevationModel);
  printProgress('Finished');
});
