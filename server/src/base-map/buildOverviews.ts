import { getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import type { AreaKind, SourceLayer } from '@forcella/core/map-style/tileSchema';
import type { Bounds } from '@forcella/core/model/bounds';
import pLimit from 'p-limit';
import type { ImportContext } from '../import/importStep';
import { THREAD_COUNT } from '../import/workers';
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

/** Builds each overview from the next finer one, cell by cell, so memory is bounded by a cell. */
export async function buildOverviews(
  { database, reportProgress }: ImportContext,
  bounds: Bounds,
): Promise<void> {
  const limit = pLimit(THREAD_COUNT);
  for (const zoom of OVERVIEW_ZOOMS) {
    reportProgress(`Generalizing the map for zoom ${zoom}`);
    const cells = listTiles(getTileRange(bounds, zoom - 1));
    const queriesByLayer = {
      areas: buildAreaQuery(zoom),
      lines: buildLineQuery('lines', 'kind, name, is_tunnel', zoom),
      ways: buildLineQuery(
        'ways',
        'kind, sac_grade, mtb_grade, is_walking_banned, is_cycling_banned, hiking_rank, cycling_rank',
        zoom,
      ),
      points: buildPointQuery(zoom),
    };
    for (const [layerName, query] of Object.entries(queriesByLayer)) {
      const table = getTableName(layerName, zoom);
      await database.query(
        `CREATE TABLE IF NOT EXISTS ${table} (LIKE ${getTableName(layerName, zoom + 1)}); TRUNCATE ${table}`,
      );
      await limit
        .map(cells, ({ z, x, y }) => database.query(query, [z, x, y]))
        .finally(() => limit.clearQueue());
      await database.query(
        `CREATE INDEX IF NOT EXISTS ${table}_geom ON ${table} USING gist (geom); ANALYZE ${table}`,
      );
    }
  }
}
