import type { FilteredFix } from '@forcella/core/location/locationFilter';
import type { Activity } from '@forcella/core/model/activity';
import type { MomentContent, RouteSummary } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import type { RecordedMoment } from '@forcella/core/recording/momentPosition';
import type { TrackStatistics } from '@forcella/core/statistics/trackStatistics';
import type { Observable } from '../../events/observable';
import type { PhotoResult } from '../../services/photos/photoService';

interface RecordingDetails {
  /** `guidance` while all of it was recorded as a by-product of guidance. */
  origin: 'user' | 'guidance';
  activity: Activity;
  /** The name that Save suggests, or that the user has typed. */
  name?: string;
}

export type MomentInput = Pick<MomentContent, 'note' | 'photoFileName'> & { id?: string };

/** Its statistics and counts are those of the route that saving creates. */
export interface RecordingSession extends RecordingDetails {
  /** Also the id of that route. */
  id: string;
  startedAtMs: number;
  statistics: TrackStatistics;
  /** `null` while no usable fix has arrived since the start or the last pause. */
  speedMps: number | null;
  pointCount: number;
  /** The points after these can still move. */
  finalPointCount: number;
  moments: readonly RecordedMoment[];
  /** Where guidance arrived, or else the drive home began. With `isEnd`, the way beyond is left out. */
  destination: { isEnd: boolean; isDriveStart?: boolean; distanceBeyondM: number } | null;
  /** Whether some of its stored records could not be read. They stay in storage. */
  isIncomplete: boolean;
}

export interface RecordingState {
  session: RecordingSession | null;
  /** Whether the last flush failed. Its points stay in memory and are written with the next one. */
  hasFlushFailed: boolean;
}

/** The recording of the current outing. All that is entered here survives a kill. */
export interface RecordingStore extends Observable<RecordingState> {
  updateDetails: (details: Partial<RecordingDetails>) => void;
  setEndsAtDestination: (isEnd: boolean) => void;
  /** Adds a moment here and now, or replaces the note and the photo of the one with `input.id`. */
  saveMoment: (input: MomentInput) => Promise<void>;
  /** Stores the moment, then opens the camera. After a kill, the next launch adds the photo. */
  takePhoto: (momentId: string) => Promise<PhotoResult>;
  /** Deletes the moment with its photo. */
  deleteMoment: (momentId: string) => Promise<void>;
  /** Whether a new moment would have to wait for a fix to get its position. */
  isPositionUncertain: () => boolean;
  /** Unlike the session's statistics, this is up to date between two fixes or ticks. */
  getDurationSec: () => number;
  /** The array can change in place. */
  getTrack: () => Track;
  /** Tries again to read all of an incomplete recording that is not running. */
  reloadState: () => Promise<void>;
}

/** What only the outing does with its recording. */
export interface Recorder extends RecordingStore {
  loadState: () => Promise<void>;
  createRecording: (details: RecordingDetails) => void;
  setRunning: (isRunning: boolean) => void;
  addFix: (filteredFix: FilteredFix) => void;
  applyTick: () => void;
  /** Makes the current position the recording's end. */
  markDestination: () => void;
  /** Replaces each drive since the destination with a break. */
  removeDrives: () => void;
  /** Stores whether a route has gone on from the destination, so that a drive may restore it. */
  setDestinationRevoked: (isRevoked: boolean) => void;
  isDestinationRevoked: () => boolean;
  /** Removes the drives to the first route of a recording that guidance began. */
  markRouteJoined: () => void;
  /** Makes the start of the drive home the end of a guided recording that has no destination. */
  markFinalDrive: () => void;
  saveRecording: (details: { name: string; activity: Activity }) => Promise<RouteSummary>;
  discardRecording: () => Promise<void>;
}
