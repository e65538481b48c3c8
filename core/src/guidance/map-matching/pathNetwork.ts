import { containsCoordinate, expandBounds, getBounds, type Bounds } from '../../geometry/bounds';
import { createSegmentProjector } from '../../geometry/segmentProjector';
import { getTileBounds } from '../../geometry/tiles';
import type { JunctionTile, PathEdge } from '../../junctions/junctionTile';
import type { Coordinate } from '../../model/track';
import type { SlicedTask } from '../../tasks/slicedTask';
import { connectEdges, type BranchPair, type GraphNode } from './pathGraph';

const MAX_POSITION_COUNT = 6;
/** A cell is about 110 m high. */
const CELLS_PER_DEGREE = 1000;
const CELL_COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/** The point of an edge that is closest to a sample of the route. */
export interface EdgePosition {
  pair: BranchPair;
  /** Distance from the edge's first point. */
  distanceM: number;
  offsetM: number;
}

/** A grid of the paths near a route. */
export interface PathNetwork {
  /** There is a cell only where the route has a sample. */
  cells: Map<number, { pair: BranchPair; searchBounds: Bounds }[]>;
  searchRadiusM: number;
}

function getCellKey(lat: number, lon: number): number {
  return (
    Math.floor(lat * CELLS_PER_DEGREE) * CELL_COLUMN_COUNT + Math.floor(lon * CELLS_PER_DEGREE)
  );
}

function listCells(network: PathNetwork, bounds: Bounds) {
  const cells = [];
  const firstKey = getCellKey(bounds[1], bounds[0]);
  const lastRowKey = getCellKey(bounds[3], bounds[0]);
  const lastColumn = getCellKey(bounds[1], bounds[2]) - firstKey;
  for (let rowKey = firstKey; rowKey <= lastRowKey; rowKey += CELL_COLUMN_COUNT) {
    for (let column = 0; column <= lastColumn; column++) {
      const cell = network.cells.get(rowKey + column);
      if (cell) cells.push(cell);
    }
  }
  return cells;
}

function addTile(network: PathNetwork, nodes: Map<number, GraphNode>, tile: JunctionTile): void {
  const tileBounds = getTileBounds(tile.address);
  const margins = expandBounds(tileBounds, network.searchRadiusM).map(
    (limit, side) => limit - tileBounds[side],
  );
  function getSearchBounds({ line }: PathEdge): Bounds {
    const bounds = getBounds(line);
    for (let side = 0; side < bounds.length; side++) bounds[side] += margins[side];
    return bounds;
  }

  const nearbyEdges = tile.edges.filter(
    (edge) => listCells(network, getSearchBounds(edge)).length > 0,
  );
  for (const pair of connectEdges(nearbyEdges, nodes)) {
    const entry = { pair, searchBounds: getSearchBounds(pair[0].edge) };
    for (const cell of listCells(network, entry.searchBounds)) cell.push(entry);
  }
}

export function* createPathNetwork(
  tiles: readonly JunctionTile[],
  samples: readonly Coordinate[],
  searchRadiusM: number,
): SlicedTask<PathNetwork> {
  const network: PathNetwork = { cells: new Map(), searchRadiusM };
  const nodes = new Map<number, GraphNode>();
  for (const { lat, lon } of samples) network.cells.set(getCellKey(lat, lon), []);
  for (let index = 0; index < tiles.length; index++) {
    yield index / tiles.length;
    addTile(network, nodes, tiles[index]);
  }
  return network;
}

/** Returns the closest point of each edge near one of the network's samples, nearest first. */
export function findEdgePositions(network: PathNetwork, sample: Coordinate): EdgePosition[] {
  const project = createSegmentProjector(sample);
  const positions: EdgePosition[] = [];
  network.cells.get(getCellKey(sample.lat, sample.lon))?.forEach(({ pair, searchBounds }) => {
    if (!containsCoordinate(searchBounds, sample)) return;
    const { edge, distancesM } = pair[0];
    const nearest = { pair, distanceM: 0, offsetM: Infinity };
    for (let index = 1; index < edge.line.length; index++) {
      const { fraction, offsetM } = project(edge.line[index - 1], edge.line[index]);
      if (offsetM >= nearest.offsetM) continue;
      nearest.offsetM = offsetM;
      nearest.distanceM = distancesM[index - 1] * (1 - fraction) + distancesM[index] * fraction;
    }
    if (nearest.offsetM <= network.searchRadiusM) positions.push(nearest);
  });
  return positions
    .sort((first, second) => first.offsetM - second.offsetM)
    .slice(0, MAX_POSITION_COUNT);
}
