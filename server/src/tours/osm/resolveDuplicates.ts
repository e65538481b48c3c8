import { isOnSnow } from '@forcella/core/analysis/hazard';
import { getBounds } from '@forcella/core/geometry/bounds';
import { getCategoryIndex, getTourRank } from '@forcella/core/tours/tourOrder';
import { getTourTrack, type TourRecord } from '@forcella/core/tours/tourRecord';
import type { Database } from '../../database/database';
import { createFootprint } from '../catalog/footprint';

/** Two tours that share more of both footprints are near duplicates. */
const MAX_SHARED_FRACTION = 0.7;

/** Passes `records` on, and stores what `resolveDuplicates` compares. */
export async function* recordFootprints(
  database: Database,
  records: AsyncIterable<TourRecord>,
): AsyncGenerator<TourRecord> {
  await database.query(`
    DROP TABLE IF EXISTS tour_footprints;
    CREATE UNLOGGED TABLE tour_footprints (
      id text COLLATE "C", category_index int, is_suggested boolean, is_on_snow boolean,
      duplicate_rank int, cells int[], box geometry, is_new boolean)`);
  for await (const record of records) {
    const track = getTourTrack(record);
    await database.query(
      `INSERT INTO tour_footprints VALUES ($1::text, $2, $3, $4, $5, $6,
         ST_MakeEnvelope($7, $8, $9, $10), NOT EXISTS (SELECT FROM tours WHERE id = $1))`,
      [
        record.id,
        // A suggestion must not displace a signposted route that is an outing by itself.
        getCategoryIndex(record.source === 'suggested' ? { category: 'route' } : record),
        record.source === 'suggested',
        isOnSnow(record.activity),
        getTourRank({ ...record, category: 'duplicate' }),
        [...createFootprint(track)],
        ...getBounds(track),
      ],
    );
    yield record;
  }
}

/**
 * Of two staged near duplicates, the one in the earlier category wins, then the one that users
 * already know, then the mapped one. A suggestion that loses is deleted. A mapped route that loses
 * moves to the end of the list, and only a segment can lose to a suggestion. The remaining ones
 * get `duplicateIds`, which can include deleted ids. Resolves to the number of deleted tours.
 */
export async function resolveDuplicates(database: Database): Promise<number> {
  await database.query('CREATE INDEX ON tour_footprints USING gist (box); ANALYZE tour_footprints');
  const { rowCount } = await database.query(
    `WITH duplicates AS (
       SELECT tour.id, tour.is_suggested, tour.duplicate_rank,
         array_agg(other.id ORDER BY other.id) AS other_ids,
         bool_or(
           (tour.is_suggested OR NOT other.is_suggested OR other.category_index < tour.category_index)
           AND (other.category_index, other.is_new, other.is_suggested, other.duplicate_rank, other.id)
             < (tour.category_index, tour.is_new, tour.is_suggested, tour.duplicate_rank, tour.id)
         ) AS is_outranked
       FROM tour_footprints tour, LATERAL (
         SELECT * FROM tour_footprints other
         WHERE other.box && tour.box AND other.is_on_snow = tour.is_on_snow AND other.id <> tour.id
           AND cardinality(other.cells) BETWEEN cardinality(tour.cells) * $1::float8 AND cardinality(tour.cells) / $1
           AND cardinality(ARRAY(SELECT unnest(tour.cells) INTERSECT SELECT unnest(other.cells)))
             > $1 * greatest(cardinality(tour.cells), cardinality(other.cells))
         -- Keeps this a lookup in the spatial index, and not a hash join on is_on_snow.
         OFFSET 0) other
       GROUP BY tour.id, tour.is_suggested, tour.duplicate_rank
     ), deleted AS (
       DELETE FROM staged_tours
       WHERE id IN (SELECT id FROM duplicates WHERE is_suggested AND is_outranked) RETURNING id
     ), updated AS (
       UPDATE staged_tours SET
         rank = CASE WHEN is_outranked THEN duplicate_rank ELSE rank END,
         summary = summary::jsonb || jsonb_build_object(
           'category', CASE WHEN is_outranked THEN 'duplicate' ELSE summary->>'category' END,
           'duplicateIds', other_ids)
       FROM duplicates
       WHERE duplicates.id = staged_tours.id AND NOT (is_suggested AND is_outranked)
     )
     SELECT FROM deleted`,
    [MAX_SHARED_FRACTION],
  );
  await database.query('DROP TABLE tour_footprints');
  return rowCount ?? 0;
}
