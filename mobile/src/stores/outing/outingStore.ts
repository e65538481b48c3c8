import { getSnappedPosition } from '@forcella/core/guidance/progress/progressState';
import type { Reception } from '@forcella/core/location/availability';
import type { FilteredFix } from '@forcella/core/location/locationFilter';
import type { Activity } from '@forcella/core/model/activity';
import type { RouteSummary } from '@forcella/core/model/route';
import { getArrivalEvent } from '@forcella/core/outing/arrivalEvent';
import {
  createFinalApproach,
  updateFinalApproach,
  type FinalApproach,
} from '@forcella/core/outing/finalApproach';
import {
  getNextStatus,
  isGuided,
  isRecorderRunning,
  type OutingEvent,
  type OutingStatus,
} from '@forcella/core/outing/outingStatus';
import { getCoordinateAt } from '@forcella/core/route-index/routeIndex';
import { createObservable, type Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { GuidanceTarget } from '../guidance/guidanceState';
import type { GuidanceEngine } from '../guidance/guidanceStore';
import type { LocationStore } from '../location/locationStore';
import { watchFilteredFixes, type FilteredFixWatch } from '../location/watchFilteredFixes';
import type { Recorder } from '../recording/recordingTypes';

interface OutingState {
  status: OutingStatus;
  reception: Reception;
}

/**
 * One guided or recorded trip, from its start until it is saved or discarded. It alone starts and
 * ends guidance and the recorder, and feeds both. Every status but `idle` has a recording, whose
 * statistics are those of the outing.
 */
export interface OutingStore extends Observable<OutingState> {
  loadState: () => Promise<void>;
  /** Starts an outing with no guidance. Does nothing while there is one. */
  startRecording: (activity: Activity) => void;
  /**
   * Guides along `target`: in a new outing, or in the current one, whose recording runs on. Rejects
   * while a stopped or interrupted recording waits for the user's decision.
   */
  startNavigation: (target: GuidanceTarget) => Promise<void>;
  reverseRoute: () => Promise<void>;
  /** Continues guidance that a kill interrupted, with its recording. */
  resumeGuidance: () => Promise<void>;
  /** The recording goes on, or stays as it is. */
  endGuidance: () => void;
  pauseRecording: () => void;
  /** Continues a recording that is paused, stopped, interrupted or at its destination. */
  resumeRecording: () => void;
  /** Ends guidance and the recording, which then waits for `save` or `discard`. */
  stopOuting: () => void;
  /** Stops, and saves the recording as a route. After a rejection it is still there. */
  saveOuting: (details: { name: string; activity: Activity }) => Promise<RouteSummary>;
  /** Stops, and deletes the recording with its moments and photos. */
  discardOuting: () => Promise<void>;
}

interface OutingStoreDependencies {
  services: Pick<Services, 'clock' | 'errorLog'>;
  location: LocationStore;
  guidance: GuidanceEngine;
  recorder: Recorder;
}

export function createOutingStore({
  services: { clock, errorLog },
  location,
  guidance,
  recorder,
}: OutingStoreDependencies): OutingStore {
  const { getState, setState, subscribe } = createObservable<OutingState>({
    status: 'idle',
    reception: 'available',
  });
  let watch: FilteredFixWatch | null = null;
  /** `null` unless the status is `arrived`, and after a kill. */
  let finalApproach: FinalApproach | null = null;

  function markDestination(approach: FinalApproach): void {
    if (approach === finalApproach || getState().status !== 'arrived') return;
    finalApproach = approach;
    recorder.markDestination();
  }

  /** The departure has turned out to be a drive. It overrides no choice that the user has made since. */
  function restoreArrival(): void {
    if (!recorder.isDestinationRevoked()) return;
    dispatchEvent('destinationReached');
    recorder.setEndsAtDestination(true);
  }

  async function reverseRoute(): Promise<void> {
    await guidance.reverseDirection();
    if (getState().status === 'arrived') dispatchEvent('routeSet');
  }

  function handleFix(filteredFix: FilteredFix): void {
    if (isRecorderRunning(getState().status)) recorder.addFix(filteredFix);
    const before = guidance.getState();
    guidance.applyFix(filteredFix);
    const after = guidance.getState();
    if (before.status !== 'active' || after.status !== 'active') return;
    if (after.session.progress.trip && !before.session.progress.trip) recorder.markRouteJoined();
    if (after.session.pendingReturn && !before.session.pendingReturn)
      void errorLog.runBestEffort('guidance.reverse', reverseRoute);
    const event = getArrivalEvent(getState().status, {
      wasArrived: before.session.progress.status === 'arrived',
      isArrived: after.session.progress.status === 'arrived',
      isFollowing: getSnappedPosition(after.session.progress) !== null,
    });
    if (event === 'destinationReached' && after.session.driveDetection?.status === 'driving')
      return restoreArrival();
    if (event) dispatchEvent(event);
    if (event === 'destinationReached') {
      const finish = getCoordinateAt(after.route.routeIndex, after.session.progress.distanceAlongM);
      markDestination(createFinalApproach(finish, filteredFix));
    } else if (finalApproach) {
      markDestination(updateFinalApproach(finalApproach, filteredFix));
    }
  }

  function handleReceptionChanged(reception: Reception): void {
    setState({ ...getState(), reception });
    guidance.applyReception(reception);
  }

  function startWatch(): FilteredFixWatch {
    watch ??= watchFilteredFixes(clock, location, {
      onFix: handleFix,
      onTick: recorder.applyTick,
      onReceptionChanged: handleReceptionChanged,
    });
    return watch;
  }

  function stopWatch(): void {
    watch?.unsubscribe();
    watch = null;
  }

  /** A route that goes on from the recording's end revokes it until the next event. */
  function updateRevocation(event: OutingEvent): void {
    if (event === 'routeSet' && recorder.getState().session?.destination?.isEnd) {
      recorder.removeDrives();
      recorder.setDestinationRevoked(true);
    } else if (getState().status !== 'guidingInterrupted') {
      recorder.setDestinationRevoked(false);
    }
  }

  /** Brings guidance, the recorder and the sensor in line with the status that `event` leads to. */
  function dispatchEvent(event: OutingEvent): void {
    const status = getNextStatus(getState().status, event);
    if (!status) return;
    recorder.setRunning(isRecorderRunning(status));
    finalApproach = null;
    updateRevocation(event);
    if (isRecorderRunning(status) && status !== 'arrived') recorder.setEndsAtDestination(false);
    // What was recorded without guidance is the user's own, and no Stop dialog may discard it.
    if (status === 'recording') recorder.updateDetails({ origin: 'user' });
    if (isGuided(status) || isRecorderRunning(status)) startWatch();
    else stopWatch();
    setState({ status, reception: watch?.getReception() ?? 'available' });
    if (!isGuided(status) && status !== 'guidingInterrupted') guidance.stopSession();
  }

  function openGuidedRecording({ activity, name }: GuidanceTarget): void {
    if (!recorder.getState().session)
      recorder.createRecording({ origin: 'guidance', activity, name });
  }

  async function startNavigation(target: GuidanceTarget): Promise<void> {
    const { status } = getState();
    if (!getNextStatus(status, 'routeSet'))
      throw new Error(`status must allow a route, received ${status}`);
    openGuidedRecording(target);
    // This starts the foreground service now, before the user can switch the screen off.
    dispatchEvent('routeSet');
    try {
      await guidance.startSession(target, startWatch());
    } catch (error) {
      if (status === 'idle') await discardRecording();
      else if (!isGuided(status)) dispatchEvent('guidanceEnded');
      throw error;
    }
  }

  async function discardRecording(): Promise<void> {
    dispatchEvent('stopped');
    await recorder.discardRecording();
    dispatchEvent('closed');
  }

  return {
    getState,
    subscribe,
    startNavigation,
    reverseRoute,
    discardOuting: discardRecording,
    pauseRecording: () => dispatchEvent('recordingPaused'),
    stopOuting() {
      const state = guidance.getState();
      // On the route, any speed is the user's own: they can ride one that was made for hiking.
      const isOnRoute = state.status === 'active' && getSnappedPosition(state.session.progress);
      dispatchEvent('stopped');
      if (getState().status === 'stopped' && !isOnRoute) recorder.markFinalDrive();
    },
    async loadState() {
      await Promise.all([
        errorLog.runBestEffort('recording.load', recorder.loadState),
        guidance.loadState(),
      ]);
      const storedGuidance = guidance.getState();
      if (storedGuidance.status === 'interrupted') {
        openGuidedRecording(storedGuidance.target);
        setState({ ...getState(), status: 'guidingInterrupted' });
      } else if (recorder.getState().session) {
        setState({ ...getState(), status: 'interrupted' });
      }
    },
    endGuidance() {
      dispatchEvent('guidanceEnded');
      // Stored guidance that cannot be read belongs to no outing.
      guidance.stopSession();
    },
    startRecording(activity) {
      if (getState().status !== 'idle') return;
      recorder.createRecording({ origin: 'user', activity });
      dispatchEvent('recordingStarted');
    },
    resumeRecording() {
      if (getState().status !== 'idle') dispatchEvent('recordingStarted');
    },
    async resumeGuidance() {
      if (getState().status !== 'guidingInterrupted') return;
      dispatchEvent(
        recorder.getState().session?.destination?.isEnd ? 'destinationReached' : 'routeSet',
      );
      try {
        await guidance.resumeSession(startWatch());
      } catch (error) {
        dispatchEvent('guidanceEnded');
        throw error;
      }
    },
    async saveOuting(details) {
      dispatchEvent('stopped');
      const summary = await recorder.saveRecording(details);
      dispatchEvent('closed');
      return summary;
    },
  };
}
