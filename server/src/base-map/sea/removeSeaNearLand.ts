import { convertTileYToLat, type TileAddress } from '@forcella/core/geometry/tiles';
import type { Coordinate } from '@forcella/core/model/track';
import {
  CELLS_PER_TILE,
  expandWindow,
  getCellSizeM,
  getPixelWindow,
  type Grid,
} from '@forcella/core/terrain/grid';
import { contours } from 'd3-contour';
import type { Queryable } from '../../database/database';
import type { ElevationModel } from '../../elevation/elevationModel';
import { LINEAR_KERNEL } from '../../elevation/kernels';
import { getTileSize } from '../zoomLevels';

const ZOOM = 11;
/** In Web Mercator units. */
const SAMPLE_SPACING = getTileSize(ZOOM) / CELLS_PER_TILE;
/** Tidal flats and the noise of a water surface are lower. */
const MIN_LAND_ELEVATION_M = 5;
/** Land contains a circle of this radius. Bridges, ships and spikes do not. */
const MIN_LAND_RADIUS_M = 100;
/** The largest offset between a coastline and the shore in the elevation model. */
const COAST_TOLERANCE_M = 300;
/** How far an island's low ground is assumed to extend from its high ground. */
const LAND_MARGIN_M = 3000;

const SELECT_TILES = `
  SELECT DISTINCT ${ZOOM} AS z, ${2 ** (ZOOM - 1)} + i AS x, ${2 ** (ZOOM - 1) - 1} - j AS y
  FROM sea, ST_SquareGrid(${getTileSize(ZOOM)}, sea.geom)
  ORDER BY x, y`;

/** $1 is the high ground as GeoJSON, and $2 the number of Web Mercator units per metre. */
const INSERT_UNMAPPED_LAND = `
  INSERT INTO unmapped_land
  SELECT ST_Buffer(ST_ConvexHull(ST_Collect(vertex.geom)), ${LAND_MARGIN_M} * $2::float8)
  FROM ST_Dump(ST_Buffer(ST_Simplify(ST_SetSRID(ST_GeomFromGeoJSON($1::text), 3857), 1), -${MIN_LAND_RADIUS_M} * $2::float8, 2)) land
    JOIN sea ON ST_Intersects(sea.geom, land.geom),
    ST_DumpPoints(ST_Intersection(sea.geom, land.geom)) vertex
  WHERE NOT EXISTS (
    SELECT FROM map_coastlines coastline
    WHERE ST_DWithin(coastline.geom, vertex.geom, ${COAST_TOLERANCE_M} * $2::float8)
  )
  GROUP BY land.path`;

function isHighGround(elevationM: number): boolean {
  return elevationM >= MIN_LAND_ELEVATION_M;
}

/** Returns the high ground as a GeoJSON geometry in Web Mercator. */
function traceHighGround({ left, top, width, height, values }: Grid) {
  const mask = Array.from(values, (elevationM) => Number(isHighGround(elevationM)));
  const { type, coordinates } = contours().size([width, height]).contour(mask, 0.5);
  const projectPosition = ([column, row]: number[]) => [
    (left - 0.5 + column) * SAMPLE_SPACING - getTileSize(1),
    getTileSize(1) - (top - 0.5 + row) * SAMPLE_SPACING,
  ];
  return {
    type,
    coordinates: coordinates.map((rings) => rings.map((ring) => ring.map(projectPosition))),
  };
}

/**
 * Deletes the rows of `sea` around land that `model` shows and no coastline encloses: an island that
 * the extract's polygon omits. The deletion is local, because an artefact or a glacier that has since
 * retreated gives the same evidence. Resolves to the position of one such area, if there is any.
 */
export async function removeSeaNearLand(
  transaction: Queryable,
  model: ElevationModel,
): Promise<Coordinate | undefined> {
  await transaction.query(`
    CREATE INDEX ON sea USING gist (geom);
    ANALYZE sea;
    CREATE TEMPORARY TABLE unmapped_land (geom geometry)`);
  for (const tile of (await transaction.query<TileAddress>(SELECT_TILES)).rows) {
    const cellSizeM = getCellSizeM(convertTileYToLat(tile.y, ZOOM), ZOOM);
    const overlapCount = Math.ceil(MIN_LAND_RADIUS_M / cellSizeM);
    const window = expandWindow(getPixelWindow(tile, CELLS_PER_TILE), overlapCount);
    const grid = await model.readGrid(window, LINEAR_KERNEL);
    if (!grid.values.some(isHighGround)) continue;
    await transaction.query(INSERT_UNMAPPED_LAND, [
      traceHighGround(grid),
      SAMPLE_SPACING / cellSizeM,
    ]);
  }
  await transaction.query(
    'DELETE FROM sea USING unmapped_land land WHERE ST_Intersects(sea.geom, land.geom)',
  );
  const { rows } = await transaction.query<Coordinate>(`
    SELECT ST_Y(centre) AS lat, ST_X(centre) AS lon
    FROM unmapped_land, ST_Transform(ST_Centroid(geom), 4326) centre
    ORDER BY ST_Area(geom) DESC LIMIT 1`);
  return rows.at(0);
}
