import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader, so its entry point is JavaScript.
register();
const { createGeoTiffElevationModel } = await import('../../elevation/geoTiffElevationModel.ts');
const { suggestCellTours } = await import('./suggestCellTours.ts');

const elevationModel = createGeoTiffElevationModel(workerData.elevationIndex);

export default (cell) => suggestCellTours(workerData.connectionConfig, elevationModel, cell);
