import { boundsSchema } from '@forcella/core/geometry/schemas';
import type { Bounds } from '@forcella/core/model/bounds';
import { z } from 'zod';
import { getErrorMessage } from '../errors/getErrorMessage';
import type { ImportContext } from './importStep';
import { runTool } from './runTool';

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
 * Resolves to the area that the extract covers: the bounds in its header, or else the extent of the
 * roads and paths that `wayImportStep` has loaded. The extent of all nodes is too large, because an
 * extract keeps power lines and boundaries whole.
 */
export async function readRegionBounds({
  osmPath,
  database,
}: Pick<ImportContext, 'osmPath' | 'database'>): Promise<Bounds> {
  const headerBounds = await readHeaderBounds(osmPath);
  if (headerBounds) return headerBounds;
  const { rows } = await database.query<{ bounds: unknown }>(
    `SELECT ARRAY[ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)] AS bounds
     FROM ST_Transform(ST_SetSRID((SELECT ST_Extent(geom) FROM map_ways), 3857), 4326) box`,
  );
  const bounds = boundsSchema.safeParse(rows[0].bounds).data;
  if (!bounds) throw new Error('The OpenStreetMap file holds no road or path');
  return bounds;
}
