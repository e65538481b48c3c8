import type { Activity } from '../model/activity';
import type { PoiCategory } from '../model/poi';
import type { Coordinate, Track } from '../model/track';

export const MAX_GPX_SIZE_BYTES = 20 * 1024 * 1024;
/** Track points, route points and waypoints together. */
export const MAX_GPX_POINT_COUNT = 100_000;
export const MAX_WAYPOINT_NOTE_LENGTH = 10_000;

export interface GpxRoute {
  name: string;
  /** Absent when the file names no known activity. */
  activity?: Activity;
  track: Track;
}

export interface GpxWaypoint extends Coordinate {
  name: string;
  category: PoiCategory;
  note: string;
  timestampMs?: number;
}

export interface GpxContent {
  routes: GpxRoute[];
  waypoints: GpxWaypoint[];
}
