import { getHazard, isHarder } from '../../analysis/hazard';
import { getElevationCoverage, type ElevationCoverage } from '../../elevation/elevationCoverage';
import { getRoutingProfile, type Activity } from '../../model/activity';
import type { Grade } from '../../model/grades';
import type { Coordinate, Track } from '../../model/track';
import { buildRouteIndex } from '../../route-index/routeIndex';
import { createTimeProfile } from '../../statistics/timeProfile';
import type { SlicedTask } from '../../tasks/slicedTask';
import { getGrade, isUngraded } from '../../ways/difficulty';
import { isFormat1Way, type Way } from '../../ways/way';
import { estimateRemainingSec, type Pace } from '../arrival/pace';
import { PARAMETERS } from '../progress/parameters';
import type { Remainder } from '../session/remainder';
import { listBlockedDistancesM } from './blockedDistances';
import type { SearchFailure } from './searchRules';

/** Less than 100 m of a track off the mapped ways is GPS error. */
const MIN_UNMAPPED_LENGTH_M = 100;

/** `start` is the quickest way there, and `retrace` the way that the user came. */
export const ALTERNATIVE_KINDS = ['detour', 'start', 'retrace', 'shelter', 'road'] as const;
export type AlternativeKind = (typeof ALTERNATIVE_KINDS)[number];

export interface Destination {
  kind: 'hut' | 'shelter' | 'stop' | 'road';
  name: string | null;
  /** Of a hut or shelter. */
  coordinate?: Coordinate;
  /** Set for a hut or shelter that is known to be out of season. */
  offSeason?: 'winterRoom' | 'noWinterRoom' | 'unknownWinterRoom';
}

export interface AlternativeLine {
  status: 'found';
  track: Track;
  /** The mapped ways under `track`. */
  ways: readonly Way[];
  /** How much of `track` lies on none of them. */
  unmappedM?: number;
  /** Whether that may be for lack of path data. */
  hasMissingTiles?: boolean;
  destination?: Destination;
  skippedLandmarks?: string[];
}

/** A line that can replace the route, with all that the user needs to decide on it. */
export interface Alternative
  extends Omit<AlternativeLine, 'ways' | 'unmappedM' | 'hasMissingTiles'>, Remainder {
  elevationCoverage: ElevationCoverage;
  hardestGrade: Grade | null;
  /** Whether a trail on it is signposted as EE. */
  isForExperts: boolean;
  /** Whether it would change if the user reported the path ahead as closed. */
  usesPathAhead: boolean;
  /** Why a part may be harder than `hardestGrade`. */
  uncertainty: 'unknown' | 'offPath' | 'ungraded' | null;
  /** Whether it uses tiles of format 1, which tell no bans or closures. */
  hasUnknownAccess: boolean;
}

/** With `reached`, the user is already at the destination. */
export type AlternativeResult =
  Alternative | SearchFailure | { status: 'reached'; destination?: Destination };

export function* measureAlternative(
  { ways, unmappedM = 0, hasMissingTiles, ...line }: AlternativeLine,
  activity: Activity,
  pace: Pace,
  pathAhead: readonly Coordinate[] | null,
): SlicedTask<AlternativeResult> {
  const routeIndex = yield* buildRouteIndex(line.track);
  const { track, distancesM, totalDistanceM, totalAscentM } = routeIndex;
  if (totalDistanceM < PARAMETERS.offRouteDistanceM)
    return { status: 'reached', destination: line.destination };
  const profile = getRoutingProfile(activity);
  let uncertainty: Alternative['uncertainty'] = ways.some((way) => isUngraded(way, profile))
    ? 'ungraded'
    : null;
  if (unmappedM >= Math.min(MIN_UNMAPPED_LENGTH_M, totalDistanceM / 2))
    uncertainty = hasMissingTiles ? 'unknown' : 'offPath';
  return {
    ...line,
    uncertainty,
    distanceM: totalDistanceM,
    ascentM: totalAscentM,
    durationSec: estimateRemainingSec(createTimeProfile(activity, track, distancesM), pace, 0),
    elevationCoverage: getElevationCoverage(track),
    hardestGrade: ways.reduce<Grade | null>((hardest, way) => {
      const grade = getHazard(way, activity) ?? getGrade(way, profile);
      return isHarder(grade, hardest) ? grade : hardest;
    }, null),
    isForExperts: ways.some(({ caiGrade }) => caiGrade === 'EE'),
    usesPathAhead: pathAhead !== null && listBlockedDistancesM(routeIndex, [pathAhead]).length > 0,
    hasUnknownAccess: ways.some(isFormat1Way),
  };
}
