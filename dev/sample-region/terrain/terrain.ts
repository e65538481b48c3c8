import { computeDrainage, type Drainage } from './drainage';
import { shapeElevation } from './elevation';
import { createErodedSurface } from './erosion';
import type { SquareGrid } from './grid';
import { flattenLake } from './lake';

const STREAM_JITTER = 0.4;

export interface SampleTerrain extends Drainage {
  elevation: SquareGrid;
}

export function createTerrain(): SampleTerrain {
  const basinElevation = shapeElevation(createErodedSurface());
  // Water is routed before the lake is levelled, since a level surface gives it no direction.
  return {
    elevation: flattenLake(basinElevation),
    ...computeDrainage(basinElevation, STREAM_JITTER),
  };
}
