// Reads the edges and landmarks of format 1, which downloaded regions and tours can still hold.
import { DEFAULT_WAY, WAY_KINDS, type Way } from '../ways/way';
import type { Landmark, PathEdge } from './junctionTile';
import type { TileReader } from './tileValues';

const LANDMARK_KINDS = ['hut', 'peak', 'saddle'] as const;
/** The format has no grade below T4. */
const HAZARDS = [null, 4, 5, 6, 'viaFerrata'] as const;

export function createFormat1Readers({
  readUnsigned,
  readMember,
  readText,
  readList,
  readPoint,
}: TileReader) {
  const ways = new Map<string, Way>();

  function readWay(): Way {
    const kind = readMember(WAY_KINDS);
    const hazard = readMember(HAZARDS);
    const name = readText();
    const hikingRouteNumber = readText();
    const cyclingRouteNumber = readText();
    const key = JSON.stringify([kind, hazard, name, hikingRouteNumber, cyclingRouteNumber]);
    const way: Way = ways.get(key) ?? {
      ...DEFAULT_WAY,
      kind,
      name,
      hikingRouteNumber,
      cyclingRouteNumber,
      sacGrade: hazard === 'viaFerrata' ? null : hazard,
      footAccess: 'unknown',
      bikeAccess: 'unknown',
      isTrail: kind === 'path' || kind === 'steps',
      isViaFerrata: hazard === 'viaFerrata',
      hasHikingWaymark: hikingRouteNumber !== null,
    };
    ways.set(key, way);
    return way;
  }

  return {
    readEdge: (): PathEdge => {
      const fromNodeId = readUnsigned();
      const toNodeId = readUnsigned();
      return { way: readWay(), fromNodeId, toNodeId, line: readList(readPoint, 2) };
    },
    readLandmark: (): Landmark => ({
      kind: readMember(LANDMARK_KINDS),
      name: readText(),
      ele: null,
      ...readPoint(),
    }),
    readSanctuaries: () => [],
  };
}
