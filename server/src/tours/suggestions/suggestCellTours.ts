import { expandBounds } from '@forcella/core/geometry/bounds';
import { getTileBounds, type TileAddress } from '@forcella/core/geometry/tiles';
import type { TourRecord } from '@forcella/core/tours/tourRecord';
import pg from 'pg';
import { readImportedElevation } from '../../elevation/elevationImportStep';
import { createGeoTiffElevationModel } from '../../elevation/geoTiffElevationModel';
import { readWaysWithin } from '../../ways/wayTable';
import { readLandmarks } from '../osm/readLandmarks';
import { CELL_MARGIN_M, suggestTours } from './suggestTours';

async function readCell(connectionConfig: pg.ClientConfig, cell: TileAddress) {
  const bounds = getTileBounds(cell);
  const outerBounds = expandBounds(bounds, CELL_MARGIN_M);
  const connection = new pg.Client(connectionConfig);
  await connection.connect();
  try {
    const { rows } = await connection.query<{ id: string }>(
      'SELECT id FROM tour_search WHERE start_lon BETWEEN $1 AND $3 AND start_lat BETWEEN $2 AND $4',
      outerBounds,
    );
    return {
      bounds,
      publishedIds: new Set(rows.map(({ id }) => id)),
      landmarks: await readLandmarks(connection, [outerBounds]),
      ways: await readWaysWithin(connection, outerBounds),
    };
  } finally {
    await connection.end();
  }
}

/** The task of a worker thread. It reads the cell itself, so the main thread is no bottleneck. */
export async function suggestCellTours(
  connectionConfig: pg.ClientConfig,
  importDirectory: string,
  cell: TileAddress,
): Promise<TourRecord[]> {
  const elevationModel = createGeoTiffElevationModel(await readImportedElevation(importDirectory));
  return suggestTours({ ...(await readCell(connectionConfig, cell)), elevationModel });
}
