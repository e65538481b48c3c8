import { boundsSchema } from '@forcella/core/geometry/schemas';
import type { Bounds } from '@forcella/core/model/bounds';
import { z } from 'zod';
import type { Database } from '../database/database';
import { getErrorMessage } from '../errors/getErrorMessage';
import { runTool } from './runTool';

export const HIGHWAY_BOUNDS_MODULE = new URL('highwayBounds.lua', import.meta.url);

const fileInfoSchema = z.object({ header: z.object({ boxes: z.array(boundsSchema) }) });

/** Resolves to the bounds in the file's header, which not every extract has. */
export async function readHeaderBounds(osmPath: string): Promise<Bounds | undefined> {
  try {
    const output = await runTool('osmium', ['fileinfo', '--json', osmPath]);
    return fileInfoSchema.parse(JSON.parse(output)).header.boxes.at(0);
  } catch (cause) {
    throw new Error(`Cannot read ${osmPath}: ${getErrorMessage(cause)}`, { cause });
  }
}

/**
 * Resolves to the extent of the roads and paths that `HIGHWAY_BOUNDS_MODULE` has loaded. The extent
 * of all nodes is too large: an extract keeps power lines and boundaries whole, far past its edge.
 */
export async function measureHighwayBounds(database: Database): Promise<Bounds> {
  const { rows } = await database.query<{ bounds: unknown }>(
    'SELECT ARRAY[min(west), min(south), max(east), max(north)] AS bounds FROM highway_bounds',
  );
  await database.query('DROP TABLE highway_bounds');
  const bounds = boundsSchema.safeParse(rows[0].bounds).data;
  if (!bounds) throw new Error('The OpenStreetMap file holds no road or path');
  return bounds;
}
