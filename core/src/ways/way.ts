import { z } from 'zod';

/** A `service` way is an access road. A `driveway` leads only to a building or to parking spaces. */
export const WAY_KINDS = [
  'road',
  'street',
  'service',
  'track',
  'path',
  'steps',
  'driveway',
  'roundabout',
] as const;
export type WayKind = (typeof WAY_KINDS)[number];

/** `gravel` is built and firm. `ground` is earth, grass or loose stones. */
export const SURFACES = ['paved', 'cobbles', 'gravel', 'ground', 'rock'] as const;
export type Surface = (typeof SURFACES)[number];

/** `dangerous` is a trunk road or a long tunnel of a main road. */
export const TRAFFIC_LEVELS = ['none', 'light', 'moderate', 'heavy', 'dangerous'] as const;
export type TrafficLevel = (typeof TRAFFIC_LEVELS)[number];

/** The Italian scale: tourists, hikers, experts, and experts with via ferrata equipment. */
export const CAI_GRADES = ['T', 'E', 'EE', 'EEA'] as const;
export type CaiGrade = (typeof CAI_GRADES)[number];

export const VISIBILITIES = ['clear', 'faint', 'pathless'] as const;

/** Relative to the order of a way's points. */
export type Direction = 'forward' | 'backward';

/** The directions in which a way may be used. Only tiles of format 1 have `unknown`. */
export const ACCESS_VALUES = ['both', 'forward', 'backward', 'none', 'unknown'] as const;
export type Access = (typeof ACCESS_VALUES)[number];

export const TRAVEL_MODES = ['foot', 'bike'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export const closureSchema = z.object({
  mode: z.enum(TRAVEL_MODES),
  /** `MM-DD` if it recurs every year, possibly across New Year. Otherwise `YYYY-MM-DD`. */
  firstDay: z.string(),
  /** Inclusive, in the format of `firstDay`. */
  lastDay: z.string(),
  /** The closed days of each week in that period, with 0 for Sunday. `null` for every day. */
  weekdays: z.array(z.int()).nullable(),
});
export type Closure = z.infer<typeof closureSchema>;

/**
 * The one classification of an OpenStreetMap way. `null` means not mapped. A barrier, ford, ladder
 * or rope on a node is a way of its own, about 2 m long, so no reader needs rules for nodes.
 */
export interface Way {
  kind: WayKind;
  name: string | null;
  hikingRouteNumber: string | null;
  cyclingRouteNumber: string | null;
  surface: Surface | null;
  traffic: TrafficLevel;
  visibility: (typeof VISIBILITIES)[number] | null;
  /** 1 to 6 for T1 to T6, as mapped. `getHikeGrade` combines all scales. */
  sacGrade: number | null;
  caiGrade: CaiGrade | null;
  /** 0 to 6 for S0 to S6. */
  mtbGrade: number | null;
  /** 0 to 5, where 5 is not rideable uphill. */
  mtbUphillGrade: number | null;
  /** 0 to 6, where 1 to 6 are A to F. */
  viaFerrataGrade: number | null;
  /** 1 to 12 for I to XII. */
  uiaaGrade: number | null;
  footAccess: Access;
  bikeAccess: Access;
  closures: readonly Closure[];
  /** A path that is not built for vehicles or for walking in town, and can be of any difficulty. */
  isTrail: boolean;
  isViaFerrata: boolean;
  /** Built or used for riding down on a mountain bike, and not waymarked for hikers. */
  isBikeTrail: boolean;
  isAbandoned: boolean;
  isBridge: boolean;
  isTunnel: boolean;
  hasHikingWaymark: boolean;
  hasMtbWaymark: boolean;
  hasCyclingWaymark: boolean;
  hasSidewalk: boolean;
  hasLadder: boolean;
  hasRope: boolean;
  hasFord: boolean;
  /** A gate, fence or stile is the reason for this way's bans or closures. */
  hasBarrier: boolean;
}

/** A path with no other tag. */
export const DEFAULT_WAY: Way = {
  kind: 'path',
  name: null,
  hikingRouteNumber: null,
  cyclingRouteNumber: null,
  surface: null,
  traffic: 'none',
  visibility: null,
  sacGrade: null,
  caiGrade: null,
  mtbGrade: null,
  mtbUphillGrade: null,
  viaFerrataGrade: null,
  uiaaGrade: null,
  footAccess: 'both',
  bikeAccess: 'both',
  closures: [],
  isTrail: true,
  isViaFerrata: false,
  isBikeTrail: false,
  isAbandoned: false,
  isBridge: false,
  isTunnel: false,
  hasHikingWaymark: false,
  hasMtbWaymark: false,
  hasCyclingWaymark: false,
  hasSidewalk: false,
  hasLadder: false,
  hasRope: false,
  hasFord: false,
  hasBarrier: false,
};

/** Whether the way's elevation is unrelated to that of the terrain. */
export function isOffGround({ isBridge, isTunnel }: Way): boolean {
  return isBridge || isTunnel;
}

/** A tile of format 1 has no surface, ban or closure, and no grade below T4. */
export function isFormat1Way(way: Way): boolean {
  return way.footAccess === 'unknown';
}
