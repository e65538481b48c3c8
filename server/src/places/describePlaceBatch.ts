import type { PlaceRecord } from '@forcella/core/places/placeRecord';
import type { ClientConfig } from 'pg';
import type { Queryable } from '../database/database';
import { openImportedElevation } from '../elevation/importedElevation';
import { withWorkerConnection } from '../import/workerConnection';
import { describePlace, type PlaceFeature } from './describePlace';

/** In Web Mercator units: 20 km in the Alps. */
const MAX_SETTLEMENT_DISTANCE = 30_000;

/** Ids follow a space-filling curve, so a batch needs few blocks of the elevation model. */
async function readFeatures(
  database: Queryable,
  firstId: number,
  count: number,
): Promise<PlaceFeature[]> {
  const { rows } = await database.query<PlaceFeature>(
    `SELECT kind, place.tags, ele, settlement.tags AS "settlementTags",
       round(ST_Y(coordinate)::numeric, 6)::float8 AS lat, round(ST_X(coordinate)::numeric, 6)::float8 AS lon
     FROM merged_places place
     CROSS JOIN ST_Transform(geom, 4326) coordinate
     LEFT JOIN LATERAL (
       SELECT tags FROM (
         SELECT kind, tags, geom <-> place.geom AS distance FROM merged_places
         WHERE kind IN ('city', 'town', 'village', 'hamlet') AND id <> place.id
         ORDER BY distance LIMIT 12
       ) nearest
       WHERE distance < ${MAX_SETTLEMENT_DISTANCE}
         AND (kind <> 'hamlet' OR place.kind NOT IN ('town', 'village'))
       -- A larger settlement reaches further from its centre, and is better known.
       ORDER BY distance / CASE kind WHEN 'city' THEN 10 WHEN 'town' THEN 6 WHEN 'village' THEN 4 ELSE 1 END
       LIMIT 1
     ) settlement ON kind <> 'city'
     WHERE id >= $1 AND id < $1 + $2::int
     ORDER BY id`,
    [firstId, count],
  );
  return rows;
}

/** A worker task. Resolves to the records of `count` rows of `merged_places`, from `firstId`. */
export async function describePlaceBatch(
  config: ClientConfig,
  importDirectory: string,
  firstId: number,
  count: number,
): Promise<PlaceRecord[]> {
  const features = await withWorkerConnection(config, (connection) =>
    readFeatures(connection, firstId, count),
  );
  const elevationModel = await openImportedElevation(importDirectory);
  const elevationsM = await elevationModel.getElevations(features);
  return features.map((feature, index) => describePlace(feature, elevationsM[index]));
}
