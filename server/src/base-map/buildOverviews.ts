import { getTileRange, listTiles, type TileAddress } from '@forcella/core/geometry/tiles';
import type { AreaKind, SourceLayer } from '@forcella/core/map-style/tileSchema';
import type { Bounds } from '@forcella/core/model/bounds';
import type { LimitFunction } from 'p-limit';
import type { Database } from '../database/database';
import { getPixelSize, getTableName, OVERVIEW_ZOOMS } from './zoomLevels';

const SIMPLIFY_TOLERANCE_PX = 0.5;
const MIN_AREA_PX = 4;
/** Areas are simplified with this margin and cut afterwards, so that adjacent cells leave no gap. */
const CELL_MARGIN_PX = 4;
/** The time of a union grows faster than its input, so areas are dissolved in cells this wide. */
const AREA_CELL_SIZE_PX = 128;

const OVERVIEW_AREA_KINDS: AreaKind[] = [
  'settlement',
  'scrub',
  'forest',
  'scree',
  'rock',
  'glacier',
  'water',
  'sea',
];

const WAY_COLUMNS =
  'kind, sac_grade, mtb_grade, is_walking_banned, is_cycling_banned, hiking_rank, cycling_rank';

const CELL = 'ST_TileEnvelope($1, $2, $3)';

/**
 * Adjacent areas are dissolved first, since a forest is often mapped as many small ones. A buffer of
 * width 0 gives the same area as `ST_Union`, several times faster.
 */
function buildAreaQuery(zoom: number): string {
  const pixelSize = getPixelSize(zoom);
  return `
    INSERT INTO ${getTableName('areas', zoom)} (kind, min_zoom, geom)
    SELECT kind, 0, piece.geom
    FROM ST_SquareGrid(${AREA_CELL_SIZE_PX * pixelSize}, ST_Expand(${CELL}, -1)) cell,
      ST_Expand(cell.geom, ${CELL_MARGIN_PX * pixelSize}) box,
      LATERAL (
        SELECT kind, (ST_Dump(ST_Buffer(ST_Collect(ST_ClipByBox2D(geom, box)), 0))).geom
        FROM ${getTableName('areas', zoom + 1)}
        WHERE geom && box AND kind = ANY ('{${OVERVIEW_AREA_KINDS.join()}}')
        GROUP BY kind
      ) dissolved,
      ST_MakeValid(ST_Simplify(dissolved.geom, ${SIMPLIFY_TOLERANCE_PX * pixelSize}), 'method=structure keepcollapsed=false') simplified,
      ST_Dump(CASE WHEN simplified @ cell.geom THEN simplified ELSE ST_Intersection(simplified, cell.geom) END) piece
    WHERE ST_Area(dissolved.geom) >= ${MIN_AREA_PX * pixelSize ** 2} AND ST_Area(piece.geom) > 0`;
}

function buildLineQuery(layerName: SourceLayer, columns: string, zoom: number): string {
  return `
    INSERT INTO ${getTableName(layerName, zoom)} (${columns}, min_zoom, geom)
    SELECT ${columns}, min_zoom, ST_Simplify(line.geom, ${SIMPLIFY_TOLERANCE_PX * getPixelSize(zoom)}, true)
    FROM (
      SELECT ${columns}, min_zoom, ST_Collect(ST_ClipByBox2D(geom, ST_Expand(${CELL}, 1))) AS geom
      FROM ${getTableName(layerName, zoom + 1)}
      WHERE geom && ${CELL} AND min_zoom <= ${zoom}
      GROUP BY ${columns}, min_zoom
    ) clipped, ST_Dump(ST_LineMerge(ST_CollectionExtract(clipped.geom, 2))) line`;
}

function buildPointQuery(zoom: number): string {
  return `
    INSERT INTO ${getTableName('points', zoom)}
    SELECT * FROM ${getTableName('points', zoom + 1)}
    WHERE ST_Intersects(geom, ${CELL}) AND min_zoom <= ${zoom}`;
}

const QUERY_BUILDERS = {
  areas: buildAreaQuery,
  lines: (zoom: number) => buildLineQuery('lines', 'kind, name, is_tunnel', zoom),
  ways: (zoom: number) => buildLineQuery('ways', WAY_COLUMNS, zoom),
  points: buildPointQuery,
};

function listChildTiles({ z, x, y }: TileAddress): TileAddress[] {
  return listTiles({ z: z + 1, minX: 2 * x, minY: 2 * y, maxX: 2 * x + 1, maxY: 2 * y + 1 });
}

/**
 * Builds each overview of a layer from the next finer one, cell by cell, so memory is bounded by a
 * cell. Every query runs under `limit`.
 */
export async function buildOverviews(
  database: Database,
  limit: LimitFunction,
  bounds: Bounds,
  layerName: keyof typeof QUERY_BUILDERS,
): Promise<void> {
  const runQuery = (text: string, values?: number[]) => limit(() => database.query(text, values));
  for (const zoom of OVERVIEW_ZOOMS) {
    const table = getTableName(layerName, zoom);
    const query = QUERY_BUILDERS[layerName](zoom);
    const tiles = listTiles(getTileRange(bounds, zoom - 1));
    // Areas take most of the time, so smaller cells spread them over the cores.
    const cells =
      layerName === 'areas' ? tiles.flatMap(listChildTiles).flatMap(listChildTiles) : tiles;
    await runQuery(
      `DROP TABLE IF EXISTS ${table}; CREATE TABLE ${table} (LIKE ${getTableName(layerName, zoom + 1)})`,
    );
    await Promise.all(cells.map(({ z, x, y }) => runQuery(query, [z, x, y])));
    await runQuery(`CREATE INDEX ON ${table} USING gist (geom); ANALYZE ${table}`);
  }
}
