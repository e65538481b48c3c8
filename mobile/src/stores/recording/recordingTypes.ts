import type { Activity } from '@forcella/core/model/activity';
import type { Moment, RouteSummary } from '@forcella/core/model/route';
import type { Track } from '@forcella/core/model/track';
import type { TrackStatistics } from '@forcella/core/statistics/trackStatistics';
import type { Observable } from '../observable';

export interface RecordingOptions {
  origin: 'user' | 'guidance';
  activity: Activity;
  /** The name that Save suggests. */
  name?: string;
}

export interface RecordingSession extends RecordingOptions {
  /** Also the id of the route that saving creates. */
  id: string;
  /** `interrupted` is a recording that was found in storage at launch. */
  status: 'recording' | 'paused' | 'interrupted';
  startedAtMs: number;
  statistics: TrackStatistics;
  /** `null` while no usable fix has arrived since the start or the last pause. */
  speedMps: number | null;
  /** Whether a running recording has had no usable fix for 30 s. */
  isSignalLost: boolean;
  pointCount: number;
  moments: readonly Moment[];
}

export interface RecordingState {
  session: RecordingSession | null;
  /** Whether the last flush failed. Its points stay in memory and are written with the next one. */
  hasFlushFailed: boolean;
}

/** The one recorder, shared by the record button and guidance. */
export interface RecordingStore extends Observable<RecordingState> {
  load: () => Promise<void>;
  /** Starts a session. An existing one is resumed instead, and keeps its options. */
  start: (options: RecordingOptions) => void;
  pause: () => void;
  resume: () => void;
  /** Saves the session as a recorded route and ends it. After a rejection the session remains. */
  save: (details: { name: string; activity: Activity }) => Promise<RouteSummary>;
  /** Ends the session and deletes its points, moments and photos. */
  discard: () => Promise<void>;
  /** Adds a moment at the current position. Needs a session with at least one point. */
  addMoment: (content: Pick<Moment, 'note' | 'photoFileName'>) => Promise<void>;
  /** Deletes the moment with its photo. */
  deleteMoment: (momentId: string) => Promise<void>;
  /** Returns the live array of points, which grows in place. */
  getTrack: () => Track;
}
