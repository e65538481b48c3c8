import type { FilteredFix } from '@forcella/core/location/locationFilter';
import type { Track } from '@forcella/core/model/track';
import { cutTrackAfter } from '@forcella/core/recording/cutTrack';
import {
  findApproachDrives,
  findDrives,
  findFinalDriveStart,
  removeRanges,
  type PointRange,
} from '@forcella/core/recording/drives';
import { createLiveTrack } from '@forcella/core/recording/liveTrack';
import type { GroundReader } from '@forcella/core/recording/terrainLimit';
import { getTrackStatistics } from '@forcella/core/statistics/trackStatistics';
import { createMomentList, type RecordingDependencies } from './momentList';
import { findStartMs, type RecordingHeader, type StoredRecording } from './recordingRepository';
import type { RecordingSession } from './recordingTypes';
import { createRecordingWriter } from './recordingWriter';

export type OpenRecording = ReturnType<typeof openRecording>;

function measureWayToDestination({ destination }: RecordingHeader, points: Track) {
  if (!destination) return null;
  const track = cutTrackAfter(points, destination.timestampMs);
  return { track, statistics: getTrackStatistics(track) };
}

/** One recording in memory: its header, track, clock and moments, with the writer that stores them. */
export function openRecording(
  dependencies: RecordingDependencies,
  readGround: GroundReader,
  stored: StoredRecording,
) {
  const { clock } = dependencies.services;
  let track = createLiveTrack(stored.points, readGround);
  let { header } = stored;
  let wayToDestination = measureWayToDestination(header, stored.points);
  /** When the last usable fix arrived, or else the recording was set running. `null` while it is not. */
  let fixAgeStartMs: number | null = null;
  /** The largest figures since the recording was set running. A revision of points can lower them. */
  let maxDistanceM = 0;
  let maxAscentM = 0;
  const writer = createRecordingWriter(dependencies.repository, stored, () => ({
    header,
    points: track.points,
    closingPoint: track.getClosingPoint(getFixAgeSec()),
  }));
  const moments = createMomentList(dependencies, stored, writer.flushChanges);

  function getFixAgeSec(): number {
    return fixAgeStartMs === null ? 0 : Math.max(0, clock.getTimestampMs() - fixAgeStartMs) / 1000;
  }

  function getSession(): RecordingSession {
    const { id, origin, activity, name, destination } = header;
    const { statistics, speedMps, pointCount, finalPointCount } =
      track.getLiveStatistics(getFixAgeSec());
    statistics.distanceM = maxDistanceM = Math.max(maxDistanceM, statistics.distanceM);
    statistics.ascentM = maxAscentM = Math.max(maxAscentM, statistics.ascentM);
    const cutWay = destination?.isEnd ? wayToDestination : null;
    return {
      id,
      origin,
      activity,
      name,
      startedAtMs: findStartMs({ header, points: track.points }) ?? clock.getTimestampMs(),
      speedMps,
      statistics: cutWay?.statistics ?? statistics,
      pointCount: cutWay?.track.length ?? pointCount,
      finalPointCount: cutWay?.track.length ?? finalPointCount,
      moments: moments.getState(),
      destination: wayToDestination && {
        isEnd: cutWay !== null,
        isDriveStart: destination?.isDriveStart,
        distanceBeyondM: statistics.distanceM - wayToDestination.statistics.distanceM,
      },
      isIncomplete: stored.isIncomplete,
    };
  }

  function updateHeader(changes: Partial<RecordingHeader>): void {
    header = { ...header, ...changes };
  }

  /** `ranges` stay valid when the segment ends, since that only moves and appends points. */
  function removePoints(ranges: readonly PointRange[]): void {
    // A block replaces points by their count, which unreadable blocks make uncertain.
    if (stored.isIncomplete || ranges.length === 0) return;
    track.endSegment(getFixAgeSec());
    track = createLiveTrack(removeRanges(track.points, ranges), readGround);
    maxDistanceM = maxAscentM = 0;
    if (fixAgeStartMs !== null) fixAgeStartMs = clock.getTimestampMs();
  }

  return {
    writer,
    moments,
    getSession,
    updateHeader,
    getHeader: () => header,
    isRunning: () => fixAgeStartMs !== null,
    getTrack: (): Track =>
      header.destination?.isEnd && wayToDestination ? wayToDestination.track : track.points,
    setRunning(isRunning: boolean) {
      if (!isRunning) track.endSegment(getFixAgeSec());
      maxDistanceM = maxAscentM = 0;
      fixAgeStartMs = isRunning ? clock.getTimestampMs() : null;
    },
    /** Returns whether the fix added a point. No other fix changes the distance or the ascent. */
    addFix(filteredFix: FilteredFix): boolean {
      const pointCount = track.points.length;
      track.addFix(filteredFix, getFixAgeSec());
      fixAgeStartMs = clock.getTimestampMs();
      if (!filteredFix.isSignalLost) moments.updatePosition(filteredFix.fix);
      return track.points.length > pointCount;
    },
    markDestination() {
      track.finalizePoints();
      const timestampMs = track.points.at(-1)?.timestampMs;
      if (timestampMs === undefined) return;
      wayToDestination = {
        track: track.points.slice(),
        statistics: track.getLiveStatistics(0).statistics,
      };
      updateHeader({ destination: { timestampMs, isEnd: true } });
    },
    markFinalDrive() {
      if (header.origin !== 'guidance' || header.destination) return;
      const timestampMs = findFinalDriveStart(track.points, header.activity)?.timestampMs;
      if (timestampMs === undefined) return;
      updateHeader({ destination: { timestampMs, isEnd: true, isDriveStart: true } });
      wayToDestination = measureWayToDestination(header, track.points);
    },
    markRouteJoined() {
      if (header.origin === 'guidance' && !header.hasJoinedRoute && !header.destination)
        removePoints(findApproachDrives(track.points, header.activity));
      updateHeader({ hasJoinedRoute: true });
    },
    removeDrives() {
      if (!wayToDestination) return;
      const destinationIndex = wayToDestination.track.length - 1;
      removePoints(findDrives(track.points, destinationIndex, header.activity));
    },
  };
}
