import type { TileAddress } from '../geometry/tiles';
import type { Coordinate } from '../model/track';
import type { Closure, Way } from '../ways/way';

/** `water` is a spring or a tap, `stop` a bus stop or a station, and `parking` a public car park. */
export const LANDMARK_KINDS = [
  'hut',
  'peak',
  'saddle',
  'shelter',
  'water',
  'stop',
  'parking',
  'settlement',
  'lake',
  'waterfall',
  'gorge',
  'viewpoint',
  'castle',
  'restaurant',
] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/**
 * A piece of a way with no junction between its ends. Edges meet only where they share a node id,
 * so a bridge does not meet the path below it. Three or more edge ends make a junction.
 */
export interface PathEdge {
  /** Equal ways in a decoded tile are one object. Its `forward` is the order of `line`. */
  way: Way;
  fromNodeId: number;
  toNodeId: number;
  /** At least two points. */
  line: Coordinate[];
}

export interface Landmark extends Coordinate {
  kind: LandmarkKind;
  name: string | null;
  /** Whole metres, as mapped or else from the elevation model. */
  ele: number | null;
}

/** The part of a wildlife sanctuary that lies in one tile. */
export interface Sanctuary {
  name: string | null;
  /** Closed rings. A point is inside if an odd number of them contains it. */
  rings: Coordinate[][];
  /** Empty unless the season is mapped. */
  closures: readonly Closure[];
}

/** A segment that crosses the tile's border is an edge of its own, in every tile that it touches. */
export interface JunctionTile {
  address: TileAddress;
  edges: PathEdge[];
  landmarks: Landmark[];
  sanctuaries: Sanctuary[];
}
