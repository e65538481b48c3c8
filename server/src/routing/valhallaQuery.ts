import { MAX_SNAP_DISTANCE_M } from '@forcella/core/api/route';
import type { RoutingProfile } from '@forcella/core/model/activity';
import { getHardestGrades } from '@forcella/core/model/grades';
import polyline from '@googlemaps/polyline-codec';
import { decodeEdge } from './edgeCode';
import type { Leg, LegRequest } from './router';
import { getGrades } from './wayRules';

const SHAPE_DECIMAL_COUNT = 6;

/** A lower `use_hills` trades mountain paths for long roads; a higher one sends bikes up trails. */
const COSTINGS: Record<RoutingProfile, [costing: string, options: Record<string, unknown>]> = {
  // This `use_lit` nearly doubles the cost of what `getGraphTags` marks as unlit: main roads.
  hike: ['pedestrian', { use_lit: 0.45, use_hills: 0.85, step_penalty: 0 }],
  mtb: [
    'bicycle',
    { bicycle_type: 'Mountain', use_roads: 0, use_hills: 0.65, avoid_bad_surfaces: 0 },
  ],
  // Exactly 1 forbids unpaved surfaces. Any lower value only penalizes them.
  road: [
    'bicycle',
    { bicycle_type: 'Road', use_roads: 0.5, use_hills: 0.65, avoid_bad_surfaces: 1 },
  ],
};

export interface ValhallaResponse {
  routes: { geometry: string; legs: { annotation?: { maxspeed: { speed: number }[] } }[] }[];
}

export function createValhallaQuery({ profile, from, to }: LegRequest) {
  const [costing, options] = COSTINGS[profile];
  return {
    costing,
    costing_options: { [costing]: options },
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
