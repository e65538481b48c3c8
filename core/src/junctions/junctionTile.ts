import type { TileAddress } from '../geometry/tiles';
import type { Coordinate } from '../model/track';

/** A `service` way is an access road. A `driveway` leads only to a building or to parking spaces. */
export const PATH_KINDS = [
  'road',
  'street',
  'service',
  'track',
  'path',
  'steps',
  'driveway',
  'roundabout',
] as const;
export type PathKind = (typeof PATH_KINDS)[number];

/** The alpine grades of the SAC hiking scale, and via ferratas, by rising severity. */
export const HAZARDS = ['T4', 'T5', 'T6', 'viaFerrata'] as const;
export type Hazard = (typeof HAZARDS)[number];

export const LANDMARK_KINDS = ['hut', 'peak', 'saddle'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/** What a user can see of a way, on the ground and on signposts. */
export interface PathProperties {
  kind: PathKind;
  hazard: Hazard | null;
  name: string | null;
  hikingRouteNumber: string | null;
  cyclingRouteNumber: string | null;
}

/**
 * A piece of a way with no junction between its ends. Edges meet only where they share a node id,
 * so a bridge does not meet the path below it. Three or more edge ends make a junction.
 */
export interface PathEdge extends PathProperties {
  fromNodeId: number;
  toNodeId: number;
  /** At least two points. */
  line: Coordinate[];
}

export interface Landmark extends Coordinate {
  kind: LandmarkKind;
  name: string;
}

/** A segment that crosses the tile's border is an edge of its own, in every tile that it touches. */
export interface JunctionTile {
  address: TileAddress;
  edges: PathEdge[];
  landmarks: Landmark[];
}
