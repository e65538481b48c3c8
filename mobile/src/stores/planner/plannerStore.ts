import type { RouteInput, RouteSummary } from '@forcella/core/model/route';
import { retryUnanswered } from '@forcella/core/planner/editPlan';
import { createEmptyPlan, type Plan, type SegmentMode } from '@forcella/core/planner/plan';
import {
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type PlanHistory,
} from '@forcella/core/planner/planHistory';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { convertRouteToPlan, getPlanWaypoints } from '@forcella/core/planner/routeConversion';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createObservable, type Observable } from '../observable';
import type { RouteStore } from '../routes/routeStore';
import type { SettingsStore } from '../settings/settingsStore';
import { createDraftRepository } from './draftRepository';
import { isReplaceable, type Draft, type PlannerState } from './plannerState';
import {
  createSegmentResolver,
  type Resolution,
  type ResolverDependencies,
} from './segmentResolver';

/** `mode` is the chosen mode, or `hand` while the phone is offline. */
export type PlanEdit = (plan: Plan, mode: SegmentMode) => Plan;

interface PlannerStore extends Observable<PlannerState> {
  /** Continues unsaved work, from this launch or from an earlier one. */
  restoreDraft: () => Promise<'found' | 'missing' | 'damaged'>;
  /** Replaces the draft with an empty plan. */
  startEmptyPlan: () => void;
  /** Replaces the draft with a stored route. Rejects, and keeps the draft, if it is unreadable. */
  openRoute: (routeId: string) => Promise<void>;
  /** Applies an edit that can be undone. */
  editPlan: (edit: PlanEdit) => void;
  undo: () => void;
  redo: () => void;
  setMode: (mode: SegmentMode) => void;
  selectPoint: (pointIndex: number | null) => void;
  retryRequests: () => void;
  /** Waits for running requests, then stores the route. A rejection keeps the draft. */
  savePlan: (details: Pick<RouteInput, 'name' | 'activity'>) => Promise<RouteSummary>;
}

interface PlannerDependencies extends ResolverDependencies {
  storage: DocumentStorage;
  routes: Pick<RouteStore, 'getRoute' | 'saveRoute'>;
  settings: SettingsStore;
}

function createInitialState(draft: Draft): PlannerState {
  return {
    ...draft,
    ...createHistory(draft.plan),
    hasUnsavedChanges: false,
    hasDraftWriteFailed: false,
    isResolving: false,
    selectedPointIndex: null,
    pointOffsets: [],
  };
}

export function createPlannerStore(dependencies: PlannerDependencies): PlannerStore {
  const { services, storage, routes, settings } = dependencies;
  const repository = createDraftRepository(storage);
  const { getState, setState, subscribe } = createObservable(createEmptyState());
  const resolver = createSegmentResolver(dependencies, () => getState().plan, applyResolution);

  function createEmptyState(): PlannerState {
    const plan = createEmptyPlan(settings.getState().defaultProfile);
    return createInitialState({ plan, mode: 'routed', source: null });
  }

  function updateState(changes: Partial<PlannerState>): void {
    setState({ ...getState(), ...changes });
  }

  function updateDraft(changes: Partial<PlannerState>): void {
    updateState(changes);
    updateState({ isResolving: resolver.updateJobs() });
    repository.writeDraft(getState().hasUnsavedChanges ? getState() : null).then(
      () => updateState({ hasDraftWriteFailed: false }),
      () => updateState({ hasDraftWriteFailed: getState().hasUnsavedChanges }),
    );
  }

  function applyResolution({ plan, offsets = [] }: Resolution): void {
    updateDraft({ plan, pointOffsets: [...getState().pointOffsets, ...offsets] });
  }

  function applyHistory({ plan, undoStack, redoStack }: PlanHistory): void {
    if (plan === getState().plan) return;
    const hasUnsavedChanges = plan.points.length > 0;
    updateDraft({
      plan,
      undoStack,
      redoStack,
      hasUnsavedChanges,
      // What is planned after deleting every point is another route, and must not replace this one.
      source: hasUnsavedChanges ? getState().source : null,
      selectedPointIndex: null,
      pointOffsets: [],
    });
  }

  function retryRequests(): void {
    resolver.resetAttempts();
    updateDraft({ plan: retryUnanswered(getState().plan) });
  }

  function waitUntilResolved(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = subscribe(({ isResolving }) => {
        if (isResolving) return;
        unsubscribe();
        resolve();
      });
    });
  }

  services.connectivity.subscribe((isOnline) => {
    if (isOnline && getState().hasUnsavedChanges) retryRequests();
  });

  return {
    getState,
    subscribe,
    retryRequests,
    async restoreDraft() {
      if (getState().hasUnsavedChanges) return 'found';
      const result = await repository.readDraft();
      if (result.status === 'found')
        updateDraft({ ...createInitialState(result.value), hasUnsavedChanges: true });
      return result.status;
    },
    startEmptyPlan: () => updateDraft(createEmptyState()),
    async openRoute(routeId) {
      const result = await routes.getRoute(routeId);
      if (result.status !== 'found') throw new Error(`Route ${routeId} is ${result.status}`);
      const { id, name, type, activity } = result.value;
      const plan = convertRouteToPlan(result.value);
      const mode = plan.segments.at(-1)?.kind === 'hand' ? 'hand' : 'routed';
      updateDraft(createInitialState({ plan, mode, source: { id, name, type, activity } }));
    },
    editPlan(edit) {
      const { plan, mode } = getState();
      applyHistory(
        recordEdit(getState(), edit(plan, services.connectivity.getState() ? mode : 'hand')),
      );
    },
    undo: () => applyHistory(undoEdit(getState())),
    redo: () => applyHistory(redoEdit(getState())),
    setMode: (mode) => updateDraft({ mode }),
    selectPoint: (selectedPointIndex) => updateState({ selectedPointIndex }),
    async savePlan(details) {
      if (getState().isResolving) await waitUntilResolved();
      const { plan, source } = getState();
      const summary = await routes.saveRoute({
        ...details,
        id: isReplaceable(source) ? source?.id : undefined,
        type: 'planned',
        track: getPlanTrack(plan),
        waypoints: getPlanWaypoints(plan),
      });
      updateDraft({ hasUnsavedChanges: false });
      return summary;
    },
  };
}
