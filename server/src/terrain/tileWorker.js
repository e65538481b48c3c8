import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader, so its entry point is JavaScript.
register();
const { createGeoTiffElevationModel } = await import('../elevation/geoTiffElevationModel.ts');
const { createTileRenderer } = await import('./tileRenderer.ts');

export default createTileRenderer(
  createGeoTiffElevationModel(workerData),
  workerData.surfaceDirectory,
  workerData.horizonDirectory,
);
