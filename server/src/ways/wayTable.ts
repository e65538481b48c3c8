// The table `ways` holds the path network of an import, cut at its obstacles.
import type { PathWay } from '@forcella/core/junctions/splitWays';
import type { Bounds } from '@forcella/core/model/bounds';
import { DEFAULT_WAY, type Way } from '@forcella/core/ways/way';
import type { Queryable } from '../database/database';
import { decodeCoordinates } from './wkb';

/** The nodes that the import adds have ids from this one, far above those of OpenStreetMap. */
export const MIN_ADDED_NODE_ID = 2 ** 40;
const WAY_KEYS = Object.keys(DEFAULT_WAY) as (keyof Way)[];
/** About 4,000 ways. */
const PAGES_PER_BATCH = 256;

export const WAY_COLUMNS = `
  id int8 NOT NULL,
  attributes jsonb NOT NULL,
  node_ids int8[] NOT NULL,
  geometry geometry(LineString, 4326) NOT NULL`;

const SELECT_WAYS = `
  SELECT attributes, to_json(node_ids) AS "nodeIds", ST_AsBinary(geometry, 'NDR') AS geometry
  FROM ways`;

/** Holds only what differs from `DEFAULT_WAY`. */
export type PackedWay = Partial<Way>;

interface WayRow {
  attributes: PackedWay;
  nodeIds: number[];
  geometry: Buffer;
}

export function packWay(way: Way): PackedWay {
  const attributes: Record<string, unknown> = {};
  for (const key of WAY_KEYS) {
    const isDefault =
      key === 'closures' ? way.closures.length === 0 : way[key] === DEFAULT_WAY[key];
    if (!isDefault) attributes[key] = way[key];
  }
  return attributes;
}

export function unpackWay(attributes: PackedWay): Way {
  return { ...DEFAULT_WAY, ...attributes };
}

function convertRow({ attributes, nodeIds, geometry }: WayRow): PathWay {
  const nodes = decodeCoordinates(geometry).map(({ lat, lon }, index) => ({
    id: nodeIds[index],
    lat,
    lon,
  }));
  return { way: unpackWay(attributes), nodes };
}

/** Resolves to every way whose bounding box touches `bounds`. */
export async function readWaysWithin(database: Queryable, bounds: Bounds): Promise<PathWay[]> {
  const { rows } = await database.query<WayRow>({
    name: 'ways-within',
    text: `${SELECT_WAYS} WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326) ORDER BY id`,
    values: bounds,
  });
  return rows.map(convertRow);
}

/** Resolves to the first table page of each batch. The rows are sorted by position. */
export async function listWayBatches(database: Queryable): Promise<number[]> {
  const { rows } = await database.query<{ page: number }>(
    `SELECT generate_series(
       0, pg_relation_size('ways') / current_setting('block_size')::int, ${PAGES_PER_BATCH}
     )::int AS page`,
  );
  return rows.map(({ page }) => page);
}

export async function readWayBatch(database: Queryable, firstPage: number): Promise<PathWay[]> {
  const { rows } = await database.query<WayRow>(
    `${SELECT_WAYS} WHERE ctid >= $1 AND ctid < $2`,
    [firstPage, firstPage + PAGES_PER_BATCH].map((page) => `(${page},0)`),
  );
  return rows.map(convertRow);
}
