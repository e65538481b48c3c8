import { TILE_SETS } from '@forcella/core/api/tileSets';
import type { SourceLayer } from '@forcella/core/map-style/tileSchema';
import { getPixelSize, getTableName, TILE_SIZE_PX } from './zoomLevels';

interface TileLayer {
  name: SourceLayer;
  columns: string[];
  /** How far geometry reaches beyond the tile: at least half the widest stroke. */
  bufferPx: number;
  /** An aggregate over `geom` that joins the features whose columns are equal. */
  mergeExpression?: string;
}

const MIN_BUILDING_ZOOM = 13;
/** No style labels a way below this zoom, and ways without names merge into longer lines. */
const MIN_WAY_NAME_ZOOM = 14;
const SIMPLIFY_TOLERANCE_PX = 0.35;
/** Coordinate units per pixel. Tiles of the highest zoom are enlarged up to 32 times. */
const UNITS_PER_PIXEL = { maxZoom: 16, lowerZooms: 4 };

function listLayers(zoom: number): TileLayer[] {
  const wayColumns = [
    ...['kind', 'sac_grade', 'mtb_grade', 'is_tunnel', 'is_walking_banned', 'is_cycling_banned'],
    ...['hiking_rank', 'hiking_ref', 'cycling_rank', 'cycling_ref'],
    ...(zoom >= MIN_WAY_NAME_ZOOM ? ['name'] : []),
  ];
  const collectPolygons = 'ST_CollectionExtract(ST_Collect(geom), 3)';
  const collectLines = 'ST_CollectionExtract(ST_Collect(geom), 2)';
  const layers: TileLayer[] = [
    { name: 'areas', columns: ['kind'], bufferPx: 2, mergeExpression: collectPolygons },
    { name: 'buildings', columns: [], bufferPx: 2, mergeExpression: collectPolygons },
    // Merging these lines could reverse a cliff.
    {
      name: 'lines',
      columns: ['kind', 'name', 'is_tunnel'],
      bufferPx: 8,
      mergeExpression: collectLines,
    },
    // Dashes and labels run on across the joints of merged ways.
    {
      name: 'ways',
      columns: wayColumns,
      bufferPx: 8,
      mergeExpression: `ST_LineMerge(${collectLines})`,
    },
    // MapLibre draws a label across tile edges from the one tile that holds its point.
    {
      name: 'points',
      columns: ['kind', 'name', 'name_de', 'name_en', 'name_it', 'ele', 'rank', 'min_zoom'],
      bufferPx: 1,
    },
  ];
  return layers.filter(({ name }) => name !== 'buildings' || zoom >= MIN_BUILDING_ZOOM);
}

function buildLayerQuery(
  { name, columns, bufferPx, mergeExpression }: TileLayer,
  zoom: number,
): string {
  const isMaxZoom = zoom === TILE_SETS.base.maxZoom;
  const pixelSize = getPixelSize(zoom);
  const unitsPerPixel = isMaxZoom ? UNITS_PER_PIXEL.maxZoom : UNITS_PER_PIXEL.lowerZooms;
  const extent = TILE_SIZE_PX * unitsPerPixel;
  const geometry = isMaxZoom ? 'geom' : `ST_Simplify(geom, ${SIMPLIFY_TOLERANCE_PX * pixelSize})`;
  // As a subquery, the envelope is computed once instead of once per row.
  const envelope = `(SELECT ST_TileEnvelope(${zoom}, $1, $2))`;
  const selectList = columns.map((column) => `${column}, `).join('');
  return `
    SELECT ST_AsMVT(features, '${name}', ${extent}) FROM (
      SELECT ${selectList}${mergeExpression ?? 'geom'} AS geom FROM (
        SELECT ${selectList}ST_AsMVTGeom(${geometry}, ${envelope}, ${extent}, ${bufferPx * unitsPerPixel}) AS geom
        FROM ${getTableName(name, zoom)}
        WHERE geom && ST_Expand(${envelope}, ${bufferPx * pixelSize})
          ${isMaxZoom ? '' : `AND min_zoom <= ${zoom}`}
        OFFSET 0 -- Keeps the planner from computing each geometry again for the filter below.
      ) clipped
      WHERE geom IS NOT NULL
      ${mergeExpression ? `GROUP BY (${columns.join(', ')})` : ''}
    ) features`;
}

/** Returns the query for a tile at `zoom`. Its parameters are the tile's column and row. */
export function buildTileQuery(zoom: number): string {
  const layerQueries = listLayers(zoom).map((layer) => `(${buildLayerQuery(layer, zoom)})`);
  return `SELECT ${layerQueries.join(' || ')} AS tile`;
}
