import { coordinateSchema } from '@forcella/core/geometry/schemas';
import type { Coordinate, Track } from '@forcella/core/model/track';
import { z } from 'zod';
import type { Observable } from '../../events/observable';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createPreferenceStore } from '../createPreferenceStore';
import type { GuidanceState } from '../guidance/guidanceState';
import type { RecordingStore } from '../recording/recordingTypes';

const contextSchema = z.object({
  /** That of the outing's recording. */
  outingId: z.string().nullable(),
  /** The stretches that the user has reported as closed. */
  blockedLines: z.array(z.array(coordinateSchema).min(2)),
  /** The recorded points before this one are the journey to the route. `null` during that journey. */
  startPointIndex: z.int().nullable(),
});
export type OutingContextState = z.infer<typeof contextSchema>;

const CONTEXT_KEY = { name: 'rerouting', schema: contextSchema };
const EMPTY_CONTEXT: OutingContextState = { outingId: null, blockedLines: [], startPointIndex: 0 };

/** What searches need to know of the outing. It outlasts a change of the route, and a kill. */
export interface OutingContext extends Observable<OutingContextState> {
  loadState: () => Promise<void>;
  addBlockedLine: (line: Coordinate[]) => void;
  getTrackFromStart: () => Track;
}

interface OutingContextDependencies {
  services: { errorLog: ErrorLog };
  storage: DocumentStorage;
  guidance: Observable<GuidanceState>;
  recording: RecordingStore;
}

export function createOutingContext({
  services,
  storage,
  guidance,
  recording,
}: OutingContextDependencies): OutingContext {
  const store = createPreferenceStore(storage, CONTEXT_KEY, EMPTY_CONTEXT);
  const getOutingId = () => recording.getState().session?.id ?? null;

  /** On a full disk the change lasts until exit. The recording reports that fault. */
  function updateContext(changes: Partial<OutingContextState>): void {
    void services.errorLog.runBestEffort('rerouting.store', () =>
      // Every field is set, since an unread document can belong to an earlier outing.
      store.updateState({ ...store.getState(), outingId: getOutingId(), ...changes }),
    );
  }

  recording.subscribe(({ session }) => {
    const { outingId, startPointIndex } = store.getState();
    if (outingId !== null && outingId !== getOutingId()) updateContext(EMPTY_CONTEXT);
    // The recorder has removed the drives to the route, on joining it.
    else if (session && startPointIndex && startPointIndex >= session.pointCount)
      updateContext({ startPointIndex: Math.max(0, session.pointCount - 1) });
  });

  guidance.subscribe((state) => {
    const { session } = recording.getState();
    if (state.status !== 'active' || !session) return;
    const { startPointIndex } = store.getState();
    const hasJoined = state.session.progress.trip !== null;
    if (startPointIndex === null && hasJoined) {
      updateContext({ startPointIndex: Math.max(0, session.pointCount - 1) });
    } else if (
      startPointIndex === 0 &&
      session.pointCount <= 1 &&
      state.rerouting?.result.status === 'distant'
    ) {
      updateContext({ startPointIndex: null });
    }
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    loadState: store.loadState,
    addBlockedLine: (line) =>
      updateContext({ blockedLines: [...store.getState().blockedLines, line] }),
    getTrackFromStart: () => recording.getTrack().slice(store.getState().startPointIndex ?? 0),
  };
}
