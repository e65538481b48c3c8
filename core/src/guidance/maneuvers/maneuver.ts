import type { Hazard } from '../../analysis/hazard';
import type { WayKind } from '../../ways/way';
import type { PoiCategory } from '../../model/poi';
import type { Coordinate } from '../../model/track';
import type { RoutePoint } from '../../route-index/routeIndex';

export type Side = 'left' | 'right';
export type Sharpness = 'slight' | 'normal' | 'sharp';

/** A way out of a junction. The way in is not listed: it lies at 180°. */
export interface ManeuverBranch {
  /** Relative to the approach: 0 is straight on, right is positive, in [-180, 180). */
  angleDeg: number;
  kind: WayKind;
  isTaken: boolean;
}

export interface ManeuverJunction {
  /** The maneuver lies at the entry, and its direction is that of the exit to take. */
  isRoundabout: boolean;
  /** Of a roundabout, from 1. `null` where a number could mislead. */
  exitNumber: number | null;
  /** From left to right. Exactly one is taken. */
  branches: ManeuverBranch[];
  /**
   * Ascending `distanceAlongM` of the unannounced junctions shortly before this one that have a
   * branch on the same side, so that the user could mistake them for this one.
   */
  precedingJunctionsM: number[];
  /** Name of the path to take. */
  pathName: string | null;
  /** Number on the signposts of the path to take, such as `E5` or `401`. */
  routeNumber: string | null;
}

interface ManeuverPosition {
  distanceAlongM: number;
  coordinate: Coordinate;
}

export interface TurnManeuver extends ManeuverPosition {
  type: 'turn';
  side: Side;
  sharpness: Sharpness;
  /** `null` for a turn that was derived from the track's geometry alone. */
  junction: ManeuverJunction | null;
}

/** A fork with more than one branch leading ahead. */
export interface KeepManeuver extends ManeuverPosition {
  type: 'keep';
  side: Side;
  junction: ManeuverJunction;
}

/** Straight on where the main path bends away, or along the middle branch of a fork. */
export interface StraightManeuver extends ManeuverPosition {
  type: 'straight';
  junction: ManeuverJunction;
}

/** The route returns the way it came. */
export interface TurnaroundManeuver extends ManeuverPosition {
  type: 'turnaround';
}

/** A series of hairpin bends, positioned at the first. */
interface SwitchbacksManeuver extends ManeuverPosition {
  type: 'switchbacks';
  count: number;
  firstSide: Side;
  endDistanceAlongM: number;
}

export interface LandmarkManeuver extends ManeuverPosition {
  type: 'landmark';
  kind: 'hut' | 'peak' | 'saddle';
  name: string;
}

/** One of the user's own POIs beside the route. */
export interface PoiManeuver extends ManeuverPosition {
  type: 'poi';
  category: PoiCategory;
  name: string;
}

export interface HazardLabel {
  hazard: Hazard;
  /** The section is T3 and holds a trail that is signposted as EE, for experts only. */
  isForExperts: boolean;
}

/** The start of a hard section. */
export interface WarningManeuver extends ManeuverPosition, HazardLabel {
  type: 'warning';
  lengthM: number;
  /** The section begins at its last exit, which then has no maneuver of its own. */
  isAtLastExit: boolean;
}

/** The last junction at which a section of the route's hardest grade can be avoided. */
export interface LastExitManeuver extends ManeuverPosition, HazardLabel {
  type: 'lastExit';
}

export type RestrictionKind = 'closure' | 'walkingBan' | 'cyclingBan';

/** The start of a section that the user may not use today. */
export interface RestrictionManeuver extends ManeuverPosition {
  type: 'restriction';
  kind: RestrictionKind;
  lengthM: number;
}

/** The start of a steep slope on snow. */
export interface SlopeManeuver extends ManeuverPosition {
  type: 'slope';
  /** The lower limit of its steepest class. `null` is a very steep slope, for a user without Pro. */
  classDeg: number | null;
  lengthM: number;
  /** Whether no slope of the route is in a steeper class. */
  isSteepest: boolean;
}

/** The track has a break here and continues `gapDistanceM` away. */
interface GapManeuver extends ManeuverPosition {
  type: 'gap';
  gapDistanceM: number;
}

interface ArrivalManeuver extends ManeuverPosition {
  type: 'arrival';
}

export type Maneuver =
  | TurnManeuver
  | KeepManeuver
  | StraightManeuver
  | TurnaroundManeuver
  | SwitchbacksManeuver
  | LandmarkManeuver
  | PoiManeuver
  | WarningManeuver
  | LastExitManeuver
  | RestrictionManeuver
  | SlopeManeuver
  | GapManeuver
  | ArrivalManeuver;

/** Whether `maneuver` is a hard, steep or forbidden section, or a danger that the user has marked. */
export function isDanger(maneuver: Maneuver): boolean {
  if (maneuver.type === 'poi') return maneuver.category === 'danger';
  return ['warning', 'restriction', 'slope'].includes(maneuver.type);
}

export function getManeuverPosition({ lat, lon, distanceAlongM }: RoutePoint): ManeuverPosition {
  return { distanceAlongM, coordinate: { lat, lon } };
}
