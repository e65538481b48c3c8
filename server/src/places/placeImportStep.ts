import { readFile } from 'node:fs/promises';
import type { Database } from '../database/database';
import { readImportedElevation } from '../elevation/elevationImportStep';
import { createGeoTiffElevationModel } from '../elevation/geoTiffElevationModel';
import type { ImportStep } from '../import/importStep';
import { describePlace, type PlaceFeature } from './describePlace';
import { createPlaceTable, indexPlaces, insertPlaces } from './placeTables';

const BATCH_SIZE = 5000;
/** In Web Mercator units: 20 km in the Alps. */
const MAX_SETTLEMENT_DISTANCE = 30_000;

/** Ids follow a space-filling curve, so a batch needs few blocks of the elevation model. */
async function readFeatures(database: Database, afterId: number): Promise<PlaceFeature[]> {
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
     WHERE id > $1 AND id <= $1 + ${BATCH_SIZE}
     ORDER BY id`,
    [afterId],
  );
  return rows;
}

/** Follows the elevation step. */
export const placeImportStep: ImportStep = {
  title: 'Indexing places',
  luaModule: new URL('places.lua', import.meta.url),
  async runStep({ database, directory }) {
    const elevationModel = createGeoTiffElevationModel(await readImportedElevation(directory));
    await database.query(await readFile(new URL('mergeFeatures.sql', import.meta.url), 'utf8'));
    await createPlaceTable(database);
    for (let afterId = 0; ; afterId += BATCH_SIZE) {
      const features = await readFeatures(database, afterId);
      if (features.length === 0) break;
      const elevationsM = await elevationModel.getElevations(features);
      await insertPlaces(
        database,
        features.map((feature, index) => describePlace(feature, elevationsM[index])),
      );
    }
    await database.query('DROP TABLE merged_places');
    await indexPlaces(database);
  },
  async afterPublish(database) {
    await database.query('DROP TABLE place_features');
  },
};
