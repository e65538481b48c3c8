import { TILE_SETS } from '../api/tileSets';
import { expandBounds, getBounds } from '../geometry/bounds';
import { formatTileAddress, getTileRange, listTiles, type TileAddress } from '../geometry/tiles';
import type { JunctionTile, Landmark, PathEdge } from '../junctions/junctionTile';
import { connectEdge, type Branch, type GraphNode } from '../junctions/pathGraph';
import { decodeJunctionTileInSlices } from '../junctions/tileCodec';
import type { Bounds } from '../model/bounds';
import { loadHeights, type GraphHeights } from './graphHeights';
import { requestTiles, type TileTask } from './tileTask';

/** A cell is about 220 m high. */
const CELLS_PER_DEGREE = 500;
const CELL_COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const EDGES_PER_SLICE = 500;
/** Tiles round their coordinates, which can move a node across a tile's border. */
const ROUNDING_MARGIN_M = 1;

type TileContent = Pick<JunctionTile, 'edges' | 'landmarks'>;

export interface GraphCell {
  /** The forward branch of each edge whose bounding box touches the cell. */
  branches: Branch[];
  landmarks: Landmark[];
  /** Whether a tile under the cell is out of reach, so that the cell may hold more. */
  hasMissingTiles: boolean;
}

/**
 * The path network, loaded as searches reach it. A town's tile has thousands of edges, so edges are
 * only sorted into a grid when their tile is read, and connected when their cell is opened.
 */
export interface TileGraph {
  nodes: Map<number, GraphNode>;
  openCells: Map<number, GraphCell>;
  unopenedCells: Map<number, TileContent>;
  /** By `formatTileAddress`. */
  tileStates: Map<string, 'loaded' | 'missing'>;
  /** The loaded tiles that have data, so that a path's maneuvers need no second decoding. */
  tiles: JunctionTile[];
  heights: GraphHeights;
}

/** A graph serves any number of searches, one at a time and under any rules. It never shrinks. */
export function createTileGraph(): TileGraph {
  return {
    nodes: new Map(),
    openCells: new Map(),
    unopenedCells: new Map(),
    tileStates: new Map(),
    tiles: [],
    heights: new Map(),
  };
}

export function getCellKey(lat: number, lon: number): number {
  return (
    (((lat + 90) * CELLS_PER_DEGREE) | 0) * CELL_COLUMN_COUNT +
    (((lon + 180) * CELLS_PER_DEGREE) | 0)
  );
}

function getCellBounds(key: number): Bounds {
  const west = (key % CELL_COLUMN_COUNT) / CELLS_PER_DEGREE - 180;
  const south = Math.floor(key / CELL_COLUMN_COUNT) / CELLS_PER_DEGREE - 90;
  return [west, south, west + 1 / CELLS_PER_DEGREE, south + 1 / CELLS_PER_DEGREE];
}

export function listCellKeys(bounds: Bounds): number[] {
  const firstKey = getCellKey(bounds[1], bounds[0]);
  const lastKey = getCellKey(bounds[3], bounds[2]);
  if (firstKey === lastKey) return [firstKey];
  const lastColumn = (lastKey - firstKey) % CELL_COLUMN_COUNT;
  const keys: number[] = [];
  for (let rowKey = firstKey; rowKey <= lastKey; rowKey += CELL_COLUMN_COUNT) {
    for (let column = 0; column <= lastColumn; column++) keys.push(rowKey + column);
  }
  return keys;
}

function getUnopenedCell({ unopenedCells }: TileGraph, key: number) {
  let cell = unopenedCells.get(key);
  if (!cell) {
    cell = { edges: [], landmarks: [] };
    unopenedCells.set(key, cell);
  }
  return cell;
}

function addEdge(graph: TileGraph, edge: PathEdge): void {
  const { line } = edge;
  const firstKey = getCellKey(line[0].lat, line[0].lon);
  // Most edges in a town are one short segment.
  if (line.length === 2 && getCellKey(line[1].lat, line[1].lon) === firstKey) {
    getUnopenedCell(graph, firstKey).edges.push(edge);
    return;
  }
  const keys = listCellKeys(getBounds(line));
  for (let index = 0; index < keys.length; index++) {
    getUnopenedCell(graph, keys[index]).edges.push(edge);
  }
}

/** A corrupt tile gives `null`, so that the search goes around it as around a missing one. */
function* decodeTile(bytes: Uint8Array): TileTask<JunctionTile | null> {
  try {
    return yield* decodeJunctionTileInSlices(bytes);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Requests each tile at most once per graph. */
export function* loadTiles(graph: TileGraph, allAddresses: readonly TileAddress[]): TileTask<void> {
  const addresses = allAddresses.filter(
    (address) => !graph.tileStates.has(formatTileAddress(address)),
  );
  const contents = yield* requestTiles('junctions', addresses);
  for (const [index, bytes] of contents.entries()) {
    const tile = bytes?.length ? yield* decodeTile(bytes) : null;
    const isLoaded = tile !== null || bytes?.length === 0;
    graph.tileStates.set(formatTileAddress(addresses[index]), isLoaded ? 'loaded' : 'missing');
    if (!tile) continue;
    graph.tiles.push(tile);
    const { edges, landmarks } = tile;
    for (let start = 0; start < edges.length; start += EDGES_PER_SLICE) {
      yield 0;
      edges.slice(start, start + EDGES_PER_SLICE).forEach((edge) => addEdge(graph, edge));
    }
    for (const landmark of landmarks) {
      getUnopenedCell(graph, getCellKey(landmark.lat, landmark.lon)).landmarks.push(landmark);
    }
  }
}

/** Afterwards, every node in the cell has all its branches, and their heights are loaded. */
export function* openCell(graph: TileGraph, key: number): TileTask<GraphCell> {
  const openedCell = graph.openCells.get(key);
  if (openedCell) return openedCell;
  const bounds = expandBounds(getCellBounds(key), ROUNDING_MARGIN_M);
  const addresses = listTiles(getTileRange(bounds, TILE_SETS.junctions.maxZoom));
  const getState = (address: TileAddress) => graph.tileStates.get(formatTileAddress(address));
  yield* loadTiles(graph, addresses);

  const { edges, landmarks } = getUnopenedCell(graph, key);
  const cell = {
    branches: edges.map((edge) => connectEdge(edge, graph.nodes)),
    landmarks,
    hasMissingTiles: addresses.some((address) => getState(address) === 'missing'),
  };
  const reachM = cell.branches.reduce((maxM, { lengthM }) => (lengthM > maxM ? lengthM : maxM), 0);
  if (reachM > 0) yield* loadHeights(graph.heights, expandBounds(bounds, reachM));
  graph.unopenedCells.delete(key);
  graph.openCells.set(key, cell);
  yield 0;
  return cell;
}
