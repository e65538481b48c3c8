import { serverInfoSchema } from '@forcella/core/api/serverInfo';
import { TILE_SETS } from '@forcella/core/api/tileSets';
import { getDistanceM } from '@forcella/core/geometry/sphere';
import { getTileRange, listTiles } from '@forcella/core/geometry/tiles';
import { getEndNodeId } from '@forcella/core/guidance/rerouting/routeNodes';
import {
  connectEdge,
  listContinuations,
  type Branch,
  type GraphNode,
} from '@forcella/core/junctions/pathGraph';
import { decodeJunctionTile } from '@forcella/core/junctions/tileCodec';
import type { Coordinate } from '@forcella/core/model/track';
import { findPasses } from '@forcella/core/route-index/projection';
import { createRouteIndex, type RouteIndex } from '@forcella/core/route-index/routeIndex';
import { sliceRoute } from '@forcella/core/route-index/sliceRoute';
import { findLeg } from '@forcella/core/routing/findLeg';
import type { PathStep } from '@forcella/core/routing/foundPath';
import { createPathTrack } from '@forcella/core/routing/pathTrack';
import { createTileGraph } from '@forcella/core/routing/tileGraph';
import { runTileTask, type ReadTile } from '@forcella/core/routing/tileTask';
import type { TravelRules } from '@forcella/core/ways/access';
import { createRandom } from '../sample-region/random';
import { listBranchPoints } from './findWrongTurn';
import { pickItem } from './randomValues';

const ROUTE_SPANS_M = { min: 1200, max: 3000 };
const MAX_ROUTE_LENGTH_M = 8000;
/** The walker follows the route for at least this long before the wrong turn. */
const LEAD_IN_M = 200;
/** A deviation ends at least this far from the route, so that it has been noticed. */
const MIN_FINAL_OFFSET_M = 80;
const ATTEMPTS_PER_ROUTE = 10;

/** A wrong turn at a junction of a route, and a random walk on from there. */
export interface Deviation {
  routeIndex: RouteIndex;
  /** It begins on the route. It can use forbidden ways, since people stray onto those too. */
  strayLine: Coordinate[];
  lastBranch: Branch;
}

/** Connects all ways of the server's region. */
async function readNetwork(serverUrl: string, readTile: ReadTile): Promise<Map<number, GraphNode>> {
  const { bounds } = serverInfoSchema.parse(await (await fetch(`${serverUrl}/info`)).json());
  const nodes = new Map<number, GraphNode>();
  for (const address of listTiles(getTileRange(bounds, TILE_SETS.junctions.maxZoom))) {
    const bytes = await readTile('junctions', address);
    if (bytes?.length) decodeJunctionTile(bytes).edges.forEach((edge) => connectEdge(edge, nodes));
  }
  return nodes;
}

interface DeviationOptions {
  serverUrl: string;
  readTile: ReadTile;
  rules: TravelRules;
  seed: number;
}

/** The returned function creates a route between two trails, and a deviation of about `lengthM`. */
export async function createDeviationSource({
  serverUrl,
  readTile,
  rules,
  seed,
}: DeviationOptions) {
  const nodes = await readNetwork(serverUrl, readTile);
  const trailNodes = [...nodes.values()].filter(({ branches }) =>
    branches.some(({ edge }) => edge.way.isTrail),
  );
  const random = createRandom(seed);
  const graph = createTileGraph();

  function createWrongTurn(
    routeIndex: RouteIndex,
    steps: PathStep[],
    lengthM: number,
  ): Deviation | null {
    const walkedSteps = steps.slice(0, 1 + Math.floor(random(0, steps.length)));
    const forkM = walkedSteps.reduce((sumM, step) => sumM + step.lengthM, 0);
    const { edge, isForward } = walkedSteps[walkedSteps.length - 1];
    const fork = nodes.get(getEndNodeId(edge, isForward));
    if (!fork || forkM < LEAD_IN_M || forkM > routeIndex.totalDistanceM - LEAD_IN_M) return null;

    const isNearRoute = (node: GraphNode, radiusM: number) =>
      findPasses(routeIndex, node.coordinate, radiusM).length > 0;
    const finish = routeIndex.track[routeIndex.track.length - 1];
    const visitedNodes = new Set([fork]);
    const branches: Branch[] = [];
    let options = fork.branches;
    for (let walkedM = 0; ;) {
      options = options.filter(
        ({ target }) => !visitedNodes.has(target) && !isNearRoute(target, 1),
      );
      if (options.length === 0) return null;
      const branch = pickItem(random, options);
      // Guidance would end there with an arrival.
      if (branch.edge.line.some((point) => getDistanceM(point, finish) < MIN_FINAL_OFFSET_M))
        return null;
      branches.push(branch);
      visitedNodes.add(branch.target);
      walkedM += branch.lengthM;
      if (walkedM >= lengthM && !isNearRoute(branch.target, MIN_FINAL_OFFSET_M)) {
        const leadIn = sliceRoute(routeIndex, forkM - LEAD_IN_M, forkM);
        return {
          routeIndex,
          strayLine: leadIn.concat(branches.flatMap(listBranchPoints)),
          lastBranch: branch,
        };
      }
      options = listContinuations(branch);
    }
  }

  return async function createDeviation(lengthM: number): Promise<Deviation> {
    for (;;) {
      const [from, to] = [
        pickItem(random, trailNodes).coordinate,
        pickItem(random, trailNodes).coordinate,
      ];
      const spanM = getDistanceM(from, to);
      if (spanM < ROUTE_SPANS_M.min || spanM > ROUTE_SPANS_M.max) continue;
      const result = await runTileTask(findLeg(graph, { rules, from, to }), readTile);
      if (result.status !== 'found' || result.path.distanceM > MAX_ROUTE_LENGTH_M) continue;
      const routeIndex = createRouteIndex(
        await runTileTask(createPathTrack(graph, result.path), readTile),
      );
      for (let attempt = 0; attempt < ATTEMPTS_PER_ROUTE; attempt++) {
        const deviation = createWrongTurn(routeIndex, result.path.steps, lengthM);
        if (deviation) return deviation;
      }
    }
  };
}
