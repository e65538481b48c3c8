import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Queryable } from '../../database/database';
import { projectBounds } from '../../database/webMercator';
import { runTool } from '../../import/runTool';

export async function checkSeaFile(seaPath: string): Promise<void> {
  await runTool('ogr2ogr', ['--version']);
  await runTool('ogrinfo', ['-ro', '-so', seaPath]).catch((cause: unknown) => {
    throw new Error(`Cannot read --sea ${seaPath}: expected the unzipped water_polygons.shp`, {
      cause,
    });
  });
}

/** OpenStreetMap publishes land polygons in the same format, which would swap land and sea. */
async function assertWaysOnLand(transaction: Queryable, seaPath: string): Promise<void> {
  const { rows } = await transaction.query<{ isLand: boolean }>(
    `SELECT 2 * count(*) > (SELECT count(*) FROM map_ways) AS "isLand"
     FROM sea JOIN map_ways way ON way.geom && sea.geom AND ST_Intersects(sea.geom, ST_StartPoint(way.geom))`,
  );
  if (rows[0].isLand)
    throw new Error(`--sea must hold water polygons, but ${seaPath} covers most roads and paths`);
}

/** Fills the table `sea` with the part of OpenStreetMap's water polygons that lies in `bounds`. */
export async function loadSeaFile(
  transaction: Queryable,
  seaPath: string,
  bounds: Bounds,
  workDirectory: string,
): Promise<void> {
  const featurePath = join(workDirectory, 'sea.geojsonl');
  await rm(featurePath, { force: true });
  await runTool('ogr2ogr', [
    '-spat',
    ...bounds.map(String),
    '-spat_srs',
    'EPSG:4326',
    featurePath,
    seaPath,
  ]);
  for await (const feature of createInterface({ input: createReadStream(featurePath) })) {
    await transaction.query(
      `INSERT INTO sea
       SELECT ST_Subdivide(ST_Intersection(ST_MakeValid(polygon), ST_MakeEnvelope($1, $2, $3, $4, 3857)))
       FROM ST_Transform(ST_GeomFromGeoJSON($5::json ->> 'geometry'), 3857) polygon`,
      [...projectBounds(bounds), feature],
    );
  }
  await rm(featurePath);
  await assertWaysOnLand(transaction, seaPath);
}
