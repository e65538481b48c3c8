import type { Activity } from './activity';
import type { Bounds } from './bounds';
import type { Grade } from './grades';
import type { Coordinate, Track } from './track';

export const ROUTE_TYPES = ['planned', 'recorded', 'imported', 'saved'] as const;
type RouteType = (typeof ROUTE_TYPES)[number];

/** Limit for the name of a route, a POI or an offline region. */
export const MAX_NAME_LENGTH = 80;
export const MAX_MOMENT_NOTE_LENGTH = 500;

export interface Waypoint extends Coordinate {
  /** Whether the segment that ends at this waypoint follows paths. */
  routed: boolean;
  /** Index of this waypoint's point in the route's track. */
  trackIndex: number;
  /** That segment is straight only because routing failed. */
  isUnrouted?: boolean;
}

export interface Moment extends Coordinate {
  id: string;
  timestampMs: number;
  /** File name in the app's photo directory, whose absolute path changes with iOS updates. */
  photoFileName?: string;
  note: string;
  /** Set while the position is only the last one known before a loss of signal. */
  isPositionUncertain?: true;
}

/** What a list needs of a route. It is read without the track. */
export interface RouteSummary {
  id: string;
  name: string;
  type: RouteType;
  activity: Activity;
  distanceM: number;
  ascentM: number;
  descentM: number;
  /** Recorded time without pauses. Absent when the track has no timestamps. */
  durationSec?: number;
  /** Set for an imported track whose times a device has measured. Planning apps invent theirs. */
  hasMeasuredTimes?: true;
  sourceTourId?: string;
  bounds: Bounds;
  isVisibleOnMap: boolean;
  /** The date that the route shows. For a recording, its start. */
  createdAtMs: number;
  updatedAtMs: number;
}

export interface Route extends RouteSummary {
  track: Track;
  waypoints: readonly Waypoint[];
  /** The hardest grade that the user allowed the planner, if not the profile's default. */
  limit?: Grade;
  moments: readonly Moment[];
}

/** The input for saving a route. The store derives the other fields. */
export type RouteInput = Pick<Route, 'name' | 'type' | 'activity' | 'track'> &
  Partial<
    Pick<
      Route,
      'id' | 'waypoints' | 'limit' | 'moments' | 'sourceTourId' | 'hasMeasuredTimes' | 'createdAtMs'
    >
  >;

/** Whether `durationSec` is the time that an outing took, on this or on another device. */
export function isRecording({ type, hasMeasuredTimes }: RouteSummary): boolean {
  return type === 'recorded' || hasMeasuredTimes === true;
}
