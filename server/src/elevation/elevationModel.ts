import type { Bounds } from '@forcella/core/model/bounds';
import type { Coordinate } from '@forcella/core/model/track';
import type { Grid, GridWindow } from '@forcella/core/terrain/grid';
import type { Kernel } from './kernels';

/** Terrain elevations in metres above sea level. */
export interface ElevationModel {
  bounds: Bounds;
  /** North-south cell size of the coarsest source. */
  resolutionM: number;
  /** Returns one elevation per coordinate, `undefined` where unknown. Fastest along a line. */
  getElevations: (coordinates: readonly Coordinate[]) => Promise<(number | undefined)[]>;
  readGrid: (window: GridWindow, kernel: Kernel) => Promise<Grid>;
}

export type ElevationReader = Pick<ElevationModel, 'getElevations'>;
