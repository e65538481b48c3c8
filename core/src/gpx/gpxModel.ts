import type { Activity } from '../model/activity';
import type { PoiCategory } from '../model/poi';
import { isRecording, type Moment, type Route } from '../model/route';
import type { Coordinate, Track } from '../model/track';

export const MAX_GPX_SIZE_BYTES = 20 * 1024 * 1024;
/** Track points, route points and waypoints together. */
export const MAX_GPX_POINT_COUNT = 100_000;
export const MAX_WAYPOINT_NOTE_LENGTH = 10_000;

export const GPX_CREATOR = 'Forcella';

export type GpxMoment = Pick<Moment, 'lat' | 'lon' | 'timestampMs' | 'note'>;

export interface GpxRoute {
  name: string;
  /** Absent when the file names no known activity. */
  activity?: Activity;
  track: Track;
  moments?: readonly GpxMoment[];
  /** Set when the track is known to be a recording. Otherwise its times are judged by their steps. */
  hasMeasuredTimes?: boolean;
}

export interface GpxWaypoint extends Coordinate {
  name: string;
  category: PoiCategory;
  note: string;
}

export interface GpxContent {
  routes: GpxRoute[];
  waypoints: GpxWaypoint[];
}

/** What an import has left out because it was faulty or unreadable. */
export interface SkippedValues {
  /** Includes the points of tracks and routes that are too short to be a line. */
  pointCount: number;
  elevationCount: number;
  timeCount: number;
  /** Routes whose elevations were smoothed, which leaves out their false climbs. */
  noisyProfileCount: number;
}

export interface GpxImport extends GpxContent {
  skipped: SkippedValues;
}

export function convertRouteToGpx(route: Route): GpxRoute {
  const { name, activity, track, moments } = route;
  return { name, activity, track, moments, hasMeasuredTimes: isRecording(route) };
}

export function isLine({ track }: GpxRoute): boolean {
  return track.length >= 2;
}
