import { MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import type { RoutingProfile } from '@forcella/core/model/activity';
import { getHardestGrades } from '@forcella/core/model/grades';
import polyline from '@googlemaps/polyline-codec';
import { decodeEdge } from './edgeCode';
import type { Leg, LegRequest } from './router';
import { getGrades } from './wayRules';

const SHAPE_DECIMAL_COUNT = 6;
/** Valhalla's maximum, in seconds. It applies to a private gate on a way that is not private. */
const PRIVATE_GATE_PENALTY_SEC = 43_200;

const COSTINGS: Record<RoutingProfile, [costing: string, options: Record<string, unknown>]> = {
  // This `use_lit` nearly doubles the cost of what `getGraphTags` marks as unlit: main roads.
  hike: ['pedestrian', { use_lit: 0.45, step_penalty: 0 }],
  mtb: ['bicycle', { bicycle_type: 'Mountain', use_roads: 0.1, avoid_bad_surfaces: 0 }],
  // Exactly 1 forbids unpaved surfaces. Any lower value only penalizes them.
  road: ['bicycle', { bicycle_type: 'Road', use_roads: 0.5, avoid_bad_surfaces: 1 }],
};

export interface ValhallaResponse {
  routes: { geometry: string; legs: { annotation?: { maxspeed: { speed: number }[] } }[] }[];
}

export function createValhallaQuery({ profile, from, to }: LegRequest) {
  const [costing, options] = COSTINGS[profile];
  return {
    costing,
    costing_options: {
      [costing]: { ...options, private_access_penalty: PRIVATE_GATE_PENALTY_SEC },
    },
    locations: [from, to].map(({ lat, lon }) => ({ lat, lon, search_cutoff: MAX_SNAP_DISTANCE_M })),
  };
}

/** Asks for the line and each segment's edge code, without instructions. */
export const OUTPUT_OPTIONS = {
  format: 'osrm',
  directions_type: 'none',
  filters: { action: 'include', attributes: ['shape_attributes.speed_limit'] },
};

export function convertToLeg({ routes: [route] }: ValhallaResponse, profile: RoutingProfile): Leg {
  const segments = route.legs[0].annotation?.maxspeed.map(({ speed }) => decodeEdge(speed)) ?? [];
  return {
    line: polyline.decode(route.geometry, SHAPE_DECIMAL_COUNT).map(([lat, lon], index) => ({
      lat,
      lon,
      isOffGround: index > 0 && segments[index - 1].isOffGround,
    })),
    grades: getHardestGrades([...new Set(segments)].map((facts) => getGrades(facts, profile))),
  };
}
