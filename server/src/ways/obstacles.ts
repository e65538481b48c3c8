import { getDistanceM, interpolateCoordinate } from '@forcella/core/geometry/sphere';
import type { PathNode, PathWay } from '@forcella/core/junctions/splitWays';
import type { Way } from '@forcella/core/ways/way';
import { parseAids } from './classifyWay';
import { parsePermission } from './tags/permissions';
import type { Tags } from './tags/tags';

/** How far an obstacle reaches to each side of its node. */
const OBSTACLE_RADIUS_M = 1;
const SOLID_BARRIER = /^(wall|fence|hedge|debris|barrier_board)$/;
const BARRIER_WITHOUT_CYCLING = /^(stile|kissing_gate|(full-height_)?turnstile)$/;
/** Unlike these, a locked boom or chain can be passed. */
const LOCKABLE_BARRIER = /^(gate|door|wicket_gate|sliding_gate)$/;
/** Across a waymarked route, a private one of these keeps out cars, and walkers pass it. */
const VEHICLE_BARRIER = /^(lift_gate|swing_gate|chain|bollard|block|cattle_grid)$/;

/** Rounds to OpenStreetMap's precision. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

function applyBarrier(way: Way, nodeTags: Tags): Way {
  const { barrier = '', locked, entrance } = nodeTags;
  if (!barrier && !entrance) return way;
  const isLocked = locked === 'yes' && LOCKABLE_BARRIER.test(barrier);
  const tags = isLocked ? { ...nodeTags, access: 'no' } : nodeTags;
  // A waymarked path has a passage through every pasture fence.
  const isSolid = SOLID_BARRIER.test(barrier) && !(barrier === 'fence' && way.hasHikingWaymark);
  const isForCars =
    VEHICLE_BARRIER.test(barrier) && tags.access === 'private' && way.hasHikingWaymark;
  const foot = parsePermission(isForCars ? { foot: 'yes', ...tags } : tags, 'foot', isSolid);
  const bike = parsePermission(tags, 'bike', isSolid || BARRIER_WITHOUT_CYCLING.test(barrier));
  const closures = [...foot.closures, ...bike.closures];
  const footAccess = foot.isBanned ? 'none' : way.footAccess;
  const bikeAccess = bike.isBanned ? 'none' : way.bikeAccess;
  if (footAccess === way.footAccess && bikeAccess === way.bikeAccess && closures.length === 0)
    return way;
  return {
    ...way,
    footAccess,
    bikeAccess,
    closures: [...way.closures, ...closures],
    hasBarrier: true,
  };
}

/** Returns `way` itself if the node adds nothing to it. */
function applyObstacle(way: Way, nodeTags: Tags | undefined): Way {
  if (!nodeTags) return way;
  const addedAids = Object.entries(parseAids(nodeTags)).filter(
    ([key, isOnNode]) => isOnNode && !way[key as keyof Way],
  );
  const aidedWay = addedAids.length > 0 ? { ...way, ...Object.fromEntries(addedAids) } : way;
  return applyBarrier(aidedWay, nodeTags);
}

/** Cuts a short way out of `way` around each node with a barrier, a ford, a ladder or a rope. */
export function cutAtObstacles(
  { way, nodes }: PathWay,
  tagsByNodeId: ReadonlyMap<number, Tags>,
  createNodeId: () => number,
): PathWay[] {
  const nodeWays = nodes.map(({ id }) => applyObstacle(way, tagsByNodeId.get(id)));
  let section: PathWay = { way: nodeWays[0], nodes: [nodes[0]] };
  const sections = [section];

  function startSection(sectionWay: Way, obstacle: PathNode, neighbor: PathNode): void {
    const fraction = Math.min(1 / 3, OBSTACLE_RADIUS_M / getDistanceM(obstacle, neighbor));
    const { lat, lon } = interpolateCoordinate(obstacle, neighbor, fraction);
    const node = { id: createNodeId(), lat: roundDegrees(lat), lon: roundDegrees(lon) };
    section.nodes.push(node);
    section = { way: sectionWay, nodes: [node] };
    sections.push(section);
  }

  for (let index = 1; index < nodes.length; index++) {
    if (nodeWays[index - 1] !== way) startSection(way, nodes[index - 1], nodes[index]);
    if (nodeWays[index] !== way) startSection(nodeWays[index], nodes[index], nodes[index - 1]);
    section.nodes.push(nodes[index]);
  }
  return sections;
}
