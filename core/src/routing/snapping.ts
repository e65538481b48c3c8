import { expandBounds, getBounds } from '../geometry/bounds';
import { densifyLine } from '../geometry/densifyLine';
import { createSegmentProjector } from '../geometry/segmentProjector';
import { interpolateCoordinate } from '../geometry/sphere';
import { MAX_MERCATOR_LAT } from '../geometry/tiles';
import type { PathEdge } from '../junctions/junctionTile';
import type { Branch } from '../junctions/pathGraph';
import type { Coordinate } from '../model/track';
import { listCellKeys, openCell, type GraphCell, type TileGraph } from './tileGraph';
import type { TileTask } from './tileTask';

/** Most points lie within 30 m of a way, so the full `maxOffsetM` is searched only after a miss. */
const FIRST_RADIUS_M = 30;
/**
 * The offset to a tunnel is weighted by 10, since a point near one is more likely on the surface.
 */
const TUNNEL_OFFSET_FACTOR = 10;
const LINE_SAMPLE_SPACING_M = 15;
/** A line's samples snap within 25 m, which covers the error of a recorded track. */
const MAX_LINE_OFFSET_M = 25;

/** The point of an edge that is closest to a coordinate. */
export interface GraphPosition {
  /** The edge's forward branch. */
  branch: Branch;
  /** From the edge's first point. */
  distanceM: number;
  offsetM: number;
}

interface SnapResult {
  position: GraphPosition | null;
  /** The cells that were searched. */
  cells: GraphCell[];
}

type BranchFilter = (branch: Branch) => boolean;

function getRankM({ way }: PathEdge, offsetM: number): number {
  return way.isTunnel ? offsetM * TUNNEL_OFFSET_FACTOR : offsetM;
}

function* snapWithin(
  graph: TileGraph,
  coordinate: Coordinate,
  radiusM: number,
  isUsable: BranchFilter,
): TileTask<SnapResult> {
  const projectOntoSegment = createSegmentProjector(coordinate);
  const result: SnapResult = { position: null, cells: [] };
  // No tile reaches the poles, where a radius would span every longitude.
  if (!(Math.abs(coordinate.lat) <= MAX_MERCATOR_LAT)) return result;
  let bestRankM = radiusM;

  function visitBranch(branch: Branch): void {
    const { edge, distancesM } = branch;
    for (let index = 1; index < edge.line.length; index++) {
      const { fraction, offsetM } = projectOntoSegment(edge.line[index - 1], edge.line[index]);
      if (offsetM > bestRankM || getRankM(edge, offsetM) > bestRankM) continue;
      if (!isUsable(branch)) return;
      bestRankM = getRankM(edge, offsetM);
      const distanceM = distancesM[index - 1] * (1 - fraction) + distancesM[index] * fraction;
      result.position = { branch, distanceM, offsetM };
    }
  }

  for (const key of listCellKeys(expandBounds(getBounds([coordinate]), radiusM))) {
    const cell = yield* openCell(graph, key);
    cell.branches.forEach(visitBranch);
    result.cells.push(cell);
    yield 0;
  }
  return result;
}

/** Finds the closest point within `maxOffsetM` on the edges that `isUsable` accepts. */
export function* snapCoordinate(
  graph: TileGraph,
  coordinate: Coordinate,
  maxOffsetM: number,
  isUsable: BranchFilter,
): TileTask<SnapResult> {
  const result = yield* snapWithin(
    graph,
    coordinate,
    Math.min(FIRST_RADIUS_M, maxOffsetM),
    isUsable,
  );
  if (result.position || maxOffsetM <= FIRST_RADIUS_M) return result;
  return yield* snapWithin(graph, coordinate, maxOffsetM, isUsable);
}

/** Returns the edges under `lines`, each with the distances from its first point that were hit. */
export function* findEdgesAlong(
  graph: TileGraph,
  lines: readonly (readonly Coordinate[])[],
): TileTask<Map<PathEdge, number[]>> {
  const distancesByEdge = new Map<PathEdge, number[]>();
  for (const line of lines) {
    const points = densifyLine(line, LINE_SAMPLE_SPACING_M);
    for (let index = 1; index < points.length; index++) {
      // A line's own points are often junctions, which belong to its side paths too.
      const sample = interpolateCoordinate(points[index - 1], points[index], 0.5);
      const { position } = yield* snapWithin(graph, sample, MAX_LINE_OFFSET_M, () => true);
      if (!position) continue;
      const { edge } = position.branch;
      distancesByEdge.set(edge, [...(distancesByEdge.get(edge) ?? []), position.distanceM]);
    }
  }
  return distancesByEdge;
}
