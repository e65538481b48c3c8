import type { IconKind } from '@forcella/core/map-style/tileSchema';
import type { Database } from '../database/database';
import { getPixelSize } from './zoomLevels';

interface IsolationRule {
  kind: IconKind;
  /** The SQL condition that selects the points to rank. */
  condition: string;
  /** When a `neighbor` counts against a `point`. */
  competition: string;
  spacingPx: number;
  minZoom: number;
  maxZoom: number;
}

const AMENITY_RULE = {
  condition: 'true',
  competition: 'true',
  spacingPx: 60,
  minZoom: 13,
  maxZoom: 16,
};

const ISOLATION_RULES: IsolationRule[] = [
  {
    kind: 'peak',
    condition: 'name IS NOT NULL',
    competition: 'neighbor.rank < point.rank',
    spacingPx: 64,
    minZoom: 7,
    maxZoom: 13,
  },
  // One of several adjacent car parks at a trailhead stands for all.
  {
    ...AMENITY_RULE,
    kind: 'parking',
    competition: 'neighbor.row_id < point.row_id',
    spacingPx: 110,
  },
  // A stop has a node on each side of the road.
  {
    ...AMENITY_RULE,
    kind: 'busStop',
    competition: 'neighbor.row_id < point.row_id',
    spacingPx: 110,
    maxZoom: 15,
  },
  { ...AMENITY_RULE, kind: 'guidepost', minZoom: 14, maxZoom: 15 },
  { ...AMENITY_RULE, kind: 'restaurant' },
  { ...AMENITY_RULE, kind: 'drinkingWater' },
];

/**
 * Shows each point from the zoom at which its nearest competitor is far enough away. A range's main
 * summit then appears before its side peaks, and a lone mountain inn before a town's restaurants.
 */
export async function rankPoints(database: Database): Promise<void> {
  for (const { kind, condition, competition, spacingPx, minZoom, maxZoom } of ISOLATION_RULES) {
    await database.query(`
      CREATE TEMPORARY TABLE candidates ON COMMIT DROP AS
      SELECT ctid AS row_id, rank, geom FROM map_points WHERE kind = '${kind}' AND ${condition};
      CREATE INDEX ON candidates USING gist (geom);
      ANALYZE candidates;

      UPDATE map_points
      SET min_zoom = least(${maxZoom}, greatest(${minZoom}, (
        SELECT ceil(ln(${spacingPx * getPixelSize(0)} / greatest(neighbor.geom <-> point.geom, 1)) / ln(2))
        FROM candidates neighbor
        WHERE neighbor.row_id <> point.row_id AND ${competition}
          -- Without this bound, a point with few competitors would search the whole region.
          AND ST_DWithin(neighbor.geom, point.geom, ${spacingPx * getPixelSize(minZoom)})
        ORDER BY neighbor.geom <-> point.geom
        LIMIT 1
      )))
      FROM candidates point
      WHERE map_points.ctid = point.row_id`);
  }
}
