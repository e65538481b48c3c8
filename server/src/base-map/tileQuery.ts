import { TILE_SETS } from '@forcella/core/api/tileSets';
import { MIN_WINTER_ZOOM, type SourceLayer } from '@forcella/core/map-style/tileSchema';
import { getPixelSize, getTableName, getTileSize, TILE_SIZE_PX } from './zoomLevels';

interface TileLayer {
  name: SourceLayer;
  /** Features whose columns are equal become one feature. */
  columns: string[];
  /** How far geometry reaches beyond the tile: at least half the widest stroke. */
  bufferPx: number;
  /** The feature's geometry, from `parts` in tile coordinates. */
  geometry: string;
  minZoom?: number;
  /** In a town, it takes longer than the fast layers together, so it has a query of its own. */
  isSlow?: boolean;
}

/** No style labels a way below this zoom, and ways without names merge into longer lines. */
const MIN_WAY_NAME_ZOOM = 14;
const SIMPLIFY_TOLERANCE_PX = 0.35;
/** Coordinate units per pixel. Tiles of the highest zoom are enlarged up to 32 times. */
const UNITS_PER_PIXEL = { maxZoom: 16, lowerZooms: 4 };

const POLYGONS = 'ST_ForcePolygonCCW(ST_CollectionExtract(parts, 3))';
const LINES = 'ST_CollectionExtract(parts, 2)';
const MERGED_LINES = `ST_LineMerge(${LINES})`;
const POINTS = 'ST_CollectionExtract(parts, 1)';

function listLayers(zoom: number): TileLayer[] {
  const wayColumns = [
    ...['kind', 'sac_grade', 'mtb_grade', 'is_tunnel', 'is_walking_banned', 'is_cycling_banned'],
    ...['hiking_rank', 'hiking_ref', 'cycling_rank', 'cycling_ref'],
    ...(zoom >= MIN_WAY_NAME_ZOOM ? ['name'] : []),
  ];
  const pointColumns = ['kind', 'name', 'name_de', 'name_en', 'name_it', 'ele', 'rank', 'min_zoom'];
  const layers: TileLayer[] = [
    { name: 'areas', columns: ['kind'], bufferPx: 2, geometry: POLYGONS },
    { name: 'buildings', columns: [], bufferPx: 2, geometry: POLYGONS, minZoom: 13, isSlow: true },
    // Merging these lines could reverse a cliff.
    { name: 'lines', columns: ['kind', 'name', 'is_tunnel'], bufferPx: 8, geometry: LINES },
    // Dashes and labels run on across the joints of merged ways.
    { name: 'ways', columns: wayColumns, bufferPx: 8, geometry: MERGED_LINES, isSlow: true },
    {
      name: 'winter_lines',
      columns: ['kind', 'name'],
      bufferPx: 8,
      geometry: MERGED_LINES,
      minZoom: MIN_WINTER_ZOOM,
    },
    { name: 'sanctuaries', columns: [], bufferPx: 8, geometry: POLYGONS, minZoom: MIN_WINTER_ZOOM },
    // MapLibre draws a label across tile edges from the one tile that holds its point.
    { name: 'points', columns: pointColumns, bufferPx: 1, geometry: POINTS },
  ];
  return layers.filter(({ minZoom = 0 }) => zoom >= minZoom);
}

/** Avoids `ST_AsMVTGeom`, which spends most of a town's tile on validating each polygon. */
function buildLayerQuery({ name, columns, bufferPx, geometry }: TileLayer, zoom: number): string {
  const isMaxZoom = zoom === TILE_SETS.base.maxZoom;
  const pixelSize = getPixelSize(zoom);
  const extent = TILE_SIZE_PX * (isMaxZoom ? UNITS_PER_PIXEL.maxZoom : UNITS_PER_PIXEL.lowerZooms);
  const scale = extent / getTileSize(zoom);
  const [offsetX, offsetY] = ['$1', '$2'].map(
    (index) => `(${2 ** (zoom - 1)} - ${index}::int) * ${extent}`,
  );
  // As a subquery, the box is computed once instead of once per row.
  const box = `(SELECT ST_Expand(ST_TileEnvelope(${zoom}, $1, $2), ${bufferPx * pixelSize}))`;
  const clipped = `ST_ClipByBox2D(geom, ${box})`;
  const part = isMaxZoom
    ? clipped
    : `ST_Simplify(${clipped}, ${SIMPLIFY_TOLERANCE_PX * pixelSize})`;
  const selectList = columns.map((column) => `${column}, `).join('');
  return `
    SELECT ST_AsMVT(features, '${name}', ${extent}) FROM (
      SELECT ${selectList}${geometry} AS geom FROM (
        SELECT ${selectList}
          ST_SnapToGrid(ST_Affine(ST_Collect(${part}), ${scale}, 0, 0, -${scale}, ${offsetX}, ${offsetY}), 1) AS parts
        FROM ${getTableName(name, zoom)}
        WHERE geom && ${box} ${isMaxZoom ? '' : `AND min_zoom <= ${zoom}`}
        GROUP BY (${columns.join(', ')})
      ) groups
      OFFSET 0 -- Keeps the planner from computing each geometry again for the filter below.
    ) features
    WHERE NOT ST_IsEmpty(geom)`;
}

/**
 * Returns queries whose concatenated results are a tile at `zoom`, and which can run in parallel.
 * Their parameters are its column and row.
 */
export function buildTileQueries(zoom: number): string[] {
  const layers = listLayers(zoom);
  const groups = [
    layers.filter(({ isSlow }) => !isSlow),
    ...layers.filter(({ isSlow }) => isSlow).map((layer) => [layer]),
  ];
  return groups.map((group) => {
    const layerQueries = group.map((layer) => `(${buildLayerQuery(layer, zoom)})`);
    return `SELECT ${layerQueries.join(' || ')} AS layers`;
  });
}
