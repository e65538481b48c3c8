import { SAMPLE_FILES } from '@forcella/dev/sample-region/sampleFiles';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { indexGeoTiffs } from '../elevation/elevationIndex';
import { createTileCache } from '../tiles/tileCache';
import { openTerrain } from './openTerrain';

it('serves a full-size elevation tile far from the data', async () => {
  const terrain = openTerrain(await indexGeoTiffs([SAMPLE_FILES.elevation]), createTileCache());
  onTestFinished(terrain.close);

  const tile = await terrain.tileSources.elevation.getTile({ z: 8, x: 10, y: 100 });

  expect(await sharp(tile).metadata()).toMatchObject({ width: 512, height: 512 });
});
