import { getTileBounds } from '@forcella/core/geometry/tiles';
import type { Landmark, Sanctuary } from '@forcella/core/junctions/junctionTile';
import { splitWays } from '@forcella/core/junctions/splitWays';
import { encodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import type { Bounds } from '@forcella/core/model/bounds';
import type { Database } from '../database/database';
import type { ElevationReader } from '../elevation/elevationModel';
import type { TileSource } from '../tiles/tileSource';
import { readWaysWithin } from '../ways/wayTable';

const LANDMARKS_QUERY = {
  name: 'junction-landmarks',
  text: `
    SELECT kind, name, ele, ST_Y(geometry) AS lat, ST_X(geometry) AS lon
    FROM landmarks
    WHERE ST_Intersects(geometry, ST_MakeEnvelope($1, $2, $3, $4, 4326))
    ORDER BY osm_id, osm_type`,
};

const SANCTUARIES_QUERY = {
  name: 'junction-sanctuaries',
  text: `
    SELECT tags ->> 'name' AS name, closures,
      ST_AsGeoJSON(ST_Multi(ST_CollectionExtract(ST_Intersection(geometry, tile), 3)), 6)::json
        -> 'coordinates' AS polygons
    FROM sanctuaries, ST_MakeEnvelope($1, $2, $3, $4, 4326) tile
    WHERE ST_Intersects(geometry, tile)
    ORDER BY area_id`,
};

interface SanctuaryRow extends Omit<Sanctuary, 'rings'> {
  polygons: [lon: number, lat: number][][][];
}

async function readLandmarks(
  database: Database,
  elevationModel: ElevationReader,
  bounds: Bounds,
): Promise<Landmark[]> {
  const { rows } = await database.query<Landmark>({ ...LANDMARKS_QUERY, values: bounds });
  const elevationsM = await elevationModel.getElevations(rows);
  return rows.map((landmark, index) => {
    const ele = landmark.ele ?? elevationsM[index];
    return { ...landmark, ele: ele === undefined ? null : Math.round(ele) };
  });
}

async function readSanctuaries(database: Database, bounds: Bounds): Promise<Sanctuary[]> {
  const { rows } = await database.query<SanctuaryRow>({ ...SANCTUARIES_QUERY, values: bounds });
  return rows.map(({ polygons, ...sanctuary }) => ({
    ...sanctuary,
    rings: polygons.flat().map((ring) => ring.map(([lon, lat]) => ({ lat, lon }))),
  }));
}

export function createJunctionTileSource(
  database: Database,
  elevationModel: ElevationReader,
): TileSource {
  return {
    contentType: 'application/octet-stream',
    async getTile(address) {
      const bounds = getTileBounds(address);
      const edges = splitWays(await readWaysWithin(database, bounds), bounds);
      const landmarks = await readLandmarks(database, elevationModel, bounds);
      const sanctuaries = await readSanctuaries(database, bounds);
      if (edges.length + landmarks.length + sanctuaries.length === 0) return null;
      return encodeJunctionTile({ address, edges, landmarks, sanctuaries });
    },
  };
}
