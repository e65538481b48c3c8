export type OutingStatus =
  | 'idle'
  | 'recording'
  | 'paused'
  | 'guiding'
  /** Guidance goes on while the recording is paused. */
  | 'guidingPaused'
  /** The recording ends at the destination unless the user goes on. */
  | 'arrived'
  /** The recording waits to be saved or discarded. */
  | 'stopped'
  /** Found in storage at launch, without and with guidance. */
  | 'interrupted'
  | 'guidingInterrupted';

export type OutingEvent =
  /** The user starts or continues the recording. */
  | 'recordingStarted'
  | 'recordingPaused'
  /** Guidance starts, resumes after a kill or an arrival, or changes to another route. */
  | 'routeSet'
  | 'destinationReached'
  | 'guidanceEnded'
  | 'stopped'
  /** The recording was saved or discarded. It ends the outing in any status. */
  | 'closed';

const TRANSITIONS: Record<OutingStatus, Partial<Record<OutingEvent, OutingStatus>>> = {
  idle: { recordingStarted: 'recording', routeSet: 'guiding' },
  recording: { recordingPaused: 'paused', routeSet: 'guiding', stopped: 'stopped' },
  paused: { recordingStarted: 'recording', routeSet: 'guiding', stopped: 'stopped' },
  guiding: {
    recordingPaused: 'guidingPaused',
    routeSet: 'guiding',
    destinationReached: 'arrived',
    guidanceEnded: 'recording',
    stopped: 'stopped',
  },
  guidingPaused: {
    recordingStarted: 'guiding',
    routeSet: 'guiding',
    guidanceEnded: 'paused',
    stopped: 'stopped',
  },
  arrived: {
    recordingStarted: 'guiding',
    routeSet: 'guiding',
    guidanceEnded: 'recording',
    stopped: 'stopped',
  },
  // These two take no route, so that a new outing never joins an unsaved one by itself.
  stopped: { recordingStarted: 'recording' },
  interrupted: { recordingStarted: 'recording', stopped: 'stopped' },
  guidingInterrupted: {
    routeSet: 'guiding',
    destinationReached: 'arrived',
    guidanceEnded: 'interrupted',
    stopped: 'stopped',
  },
};

/** Returns `null` when `event` does not apply in `status`. */
export function getNextStatus(status: OutingStatus, event: OutingEvent): OutingStatus | null {
  if (event === 'closed') return 'idle';
  return TRANSITIONS[status][event] ?? null;
}

export function isGuided(status: OutingStatus): boolean {
  return status === 'guiding' || status === 'guidingPaused' || status === 'arrived';
}

/** The recorder also runs after the arrival, so that a user who goes on loses nothing. */
export function isRecorderRunning(status: OutingStatus): boolean {
  return status === 'recording' || status === 'guiding' || status === 'arrived';
}

export type BackgroundTask = 'guidance' | 'recording';

/** Returns what the user relies on with the screen off. After the arrival they expect silence. */
export function getBackgroundTask(status: OutingStatus): BackgroundTask | null {
  if (status === 'guiding' || status === 'guidingPaused') return 'guidance';
  return status === 'recording' ? 'recording' : null;
}
