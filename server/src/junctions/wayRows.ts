import { DEFAULT_WAY, type Way } from '@forcella/core/ways/way';
import type { PathWay } from '@forcella/core/junctions/splitWays';

type Position = [lon: number, lat: number];

export interface WayRow extends Partial<Way> {
  hazard: string | null;
  nodeIds: number[];
  positions: Position[];
}

const OSM_UNITS_PER_DEGREE = 1e7;
/** Far above every OSM node id. */
const MIN_DERIVED_ID = 2 ** 50;
const DERIVED_ID_RANGE_PER_AXIS = 2 ** 25;

/** Returns an id that is the same in every tile, and unique within 3 degrees. */
function deriveNodeId([lon, lat]: Position): number {
  const wrap = (degrees: number) =>
    Math.round((degrees + 180) * OSM_UNITS_PER_DEGREE) % DERIVED_ID_RANGE_PER_AXIS;
  return MIN_DERIVED_ID + wrap(lat) * DERIVED_ID_RANGE_PER_AXIS + wrap(lon);
}

/**
 * Pairs each way's positions with its node ids. osm2pgsql omits the position of a node that is
 * missing from the extract or that repeats its predecessor. The lists of such a way do not line up,
 * so all nodes at its positions are identified by position instead.
 */
export function convertWayRows(rows: readonly WayRow[]): PathWay[] {
  const derivedIds = new Set(
    rows
      .filter(({ nodeIds, positions }) => nodeIds.length !== positions.length)
      .flatMap(({ positions }) => positions.map(deriveNodeId)),
  );
  return rows.map(({ nodeIds, positions, hazard, ...properties }) => ({
    way: {
      ...DEFAULT_WAY,
      ...properties,
      footAccess: 'unknown',
      bikeAccess: 'unknown',
      isViaFerrata: hazard === 'viaFerrata',
      sacGrade: Number(hazard?.[1]) || null,
    },
    nodes: positions.map((position, index) => {
      const derivedId = deriveNodeId(position);
      const id = derivedIds.has(derivedId) ? derivedId : nodeIds[index];
      return { id, lat: position[1], lon: position[0] };
    }),
  }));
}
