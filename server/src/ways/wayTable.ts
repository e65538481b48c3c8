// The table `ways` holds the path network of an import, cut at its obstacles.
import type { PathWay } from '@forcella/core/junctions/splitWays';
import type { Bounds } from '@forcella/core/model/bounds';
import { DEFAULT_WAY, type Way } from '@forcella/core/ways/way';
import type { Queryable } from '../database/database';

/** The nodes that the import adds have ids from this one, far above those of OpenStreetMap. */
export const MIN_ADDED_NODE_ID = 2 ** 40;
const BATCH_SIZE = 5000;

export const CREATE_WAY_TABLE = `
  CREATE TABLE ways (
    id int NOT NULL,
    attributes jsonb NOT NULL,
    node_ids int8[] NOT NULL,
    geometry geometry(LineString, 4326) NOT NULL)`;

const SELECT_WAYS = `
  SELECT id, attributes, to_json(node_ids) AS "nodeIds",
    ST_AsGeoJSON(geometry, 7)::json -> 'coordinates' AS positions
  FROM ways`;

/** Holds only what differs from `DEFAULT_WAY`. */
export type PackedWay = Partial<Way>;

interface StoredWay extends PathWay {
  id: number;
}

interface WayRow {
  id: number;
  attributes: PackedWay;
  nodeIds: number[];
  positions: [lon: number, lat: number][];
}

export function packWay(way: Way): PackedWay {
  return Object.fromEntries(
    Object.entries(way).filter(([key, value]) =>
      key === 'closures' ? way.closures.length > 0 : value !== DEFAULT_WAY[key as keyof Way],
    ),
  );
}

export function unpackWay(attributes: PackedWay): Way {
  return { ...DEFAULT_WAY, ...attributes };
}

function convertRow({ id, attributes, nodeIds, positions }: WayRow): StoredWay {
  const nodes = positions.map(([lon, lat], index) => ({ id: nodeIds[index], lat, lon }));
  return { id, way: unpackWay(attributes), nodes };
}

export async function insertWays(database: Queryable, ways: readonly StoredWay[]): Promise<void> {
  const rows = ways.map(({ id, way, nodes }) => ({
    id,
    attributes: packWay(way),
    node_ids: nodes.map((node) => node.id),
    geometry: `SRID=4326;LINESTRING(${nodes.map(({ lat, lon }) => `${lon} ${lat}`).join()})`,
  }));
  await database.query('INSERT INTO ways SELECT * FROM json_populate_recordset(NULL::ways, $1)', [
    JSON.stringify(rows),
  ]);
}

/** Resolves to every way whose bounding box touches `bounds`. */
export async function readWaysWithin(database: Queryable, bounds: Bounds): Promise<StoredWay[]> {
  const { rows } = await database.query<WayRow>({
    name: 'ways-within',
    text: `${SELECT_WAYS} WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326) ORDER BY id`,
    values: bounds,
  });
  return rows.map(convertRow);
}

/** Yields all ways in batches of nearby ones: the table is clustered by geometry. */
export async function* readAllWays(transaction: Queryable): AsyncGenerator<StoredWay[]> {
  await transaction.query(`DECLARE all_ways CURSOR FOR ${SELECT_WAYS}`);
  for (;;) {
    const { rows } = await transaction.query<WayRow>(`FETCH ${BATCH_SIZE} FROM all_ways`);
    if (rows.length === 0) return;
    yield rows.map(convertRow);
  }
}
