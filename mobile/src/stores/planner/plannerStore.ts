import { getRoutingProfile } from '@forcella/core/model/activity';
import type { RouteInput, RouteSummary } from '@forcella/core/model/route';
import type { Coordinate } from '@forcella/core/model/track';
import { appendPoint, retryUnavailable } from '@forcella/core/planner/editPlan';
import {
  createEmptyPlan,
  getPlanRules,
  type Plan,
  type PlanRules,
  type SegmentMode,
} from '@forcella/core/planner/plan';
import {
  createHistory,
  findUnsavedPlan,
  recordEdit,
  redoEdit,
  undoEdit,
  type PlanHistory,
} from '@forcella/core/planner/planHistory';
import { getPlanTrack } from '@forcella/core/planner/planSummary';
import { convertRouteToPlan, getPlanWaypoints } from '@forcella/core/planner/routeConversion';
import { formatLocalDate } from '@forcella/core/ways/closures';
import { createObservable, type Observable } from '../../events/observable';
import type { Services } from '../../services/services';
import type { ReadResult } from '../../storage/documentKey';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { RouteStore } from '../routes/routeStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { HeightSource } from '../terrain/heightSource';
import { createDraftRepository } from './draftRepository';
import { createHarderWayFinder } from './harderWayFinder';
import { createLegRouter, type LegRouterDependencies } from './legRouter';
import { isReplaceable, type Draft, type PlannerState } from './plannerState';
import { createSegmentResolver, type SegmentResolution } from './segmentResolver';

/** `mode` is the one that the user has chosen. */
export type PlanEdit = (plan: Plan, mode: SegmentMode) => Plan;

interface SaveDetails extends Pick<RouteInput, 'name' | 'activity'> {
  /** Without it, the plan becomes a new route. */
  shouldReplaceSource?: boolean;
}

interface PlannerStore extends Observable<PlannerState> {
  /** Continues unsaved work, from this launch or from an earlier one. */
  restoreDraft: () => Promise<'found' | 'missing' | 'corrupt'>;
  /** Replaces the draft with an empty plan. */
  startEmptyPlan: () => void;
  /** Replaces the draft with a routed leg. `hasUnsavedChanges` is false until it is edited. */
  startTrip: (from: Coordinate, to: Coordinate) => void;
  /** Replaces the draft with a stored route. Rejects, and keeps the draft, if it is unreadable. */
  openRoute: (routeId: string) => Promise<void>;
  /** Applies an edit that can be undone. */
  editPlan: (edit: PlanEdit) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  setMode: (mode: SegmentMode) => void;
  selectPoint: (pointIndex: number | null) => void;
  retryRequests: () => void;
  /** Whether the next segment can be routed. If not, it falls back to a straight line. */
  canRoute: () => boolean;
  getRules: () => PlanRules;
  /** Returns the edited route as it is now. There is none once it has been deleted. */
  getSourceRoute: () => RouteSummary | undefined;
  /** Stores the plan as it is shown. Rejects while `isRouting`. A rejection keeps the draft. */
  savePlan: (details: SaveDetails) => Promise<RouteSummary>;
}

interface PlannerDependencies extends LegRouterDependencies {
  services: Pick<Services, 'clock' | 'connectivity' | 'errorLog'>;
  heights: Pick<HeightSource, 'fillElevations'>;
  storage: DocumentStorage;
  routes: Pick<RouteStore, 'getState' | 'getRoute' | 'saveRoute'>;
  settings: SettingsStore;
}

function createInitialState(draft: Draft, unsavedEditCount = 0): PlannerState {
  return {
    ...draft,
    ...createHistory(draft.plan, unsavedEditCount),
    hasUnsavedChanges: false,
    hasDraftWriteFailed: false,
    isRouting: false,
    harderWay: null,
    selectedPointIndex: null,
    pointOffsets: [],
  };
}

function linkSource(plan: Plan, { id, activity }: RouteSummary): Plan {
  return { ...plan, profile: getRoutingProfile(activity), source: { id, activity } };
}

export function createPlannerStore(dependencies: PlannerDependencies): PlannerStore {
  const { services, storage, heights, routes, settings } = dependencies;
  const repository = createDraftRepository(storage, services.errorLog);
  const { getState, setState, subscribe } = createObservable(createEmptyState());
  const getPlan = () => getState().plan;
  const getRules = () => getPlanRules(getPlan(), formatLocalDate(services.clock.getTimestampMs()));
  const legRouter = createLegRouter(dependencies);
  const resolver = createSegmentResolver(
    { legRouter, heights, getPlan, getRules },
    applyResolution,
  );
  const harderWayFinder = createHarderWayFinder(legRouter, (harderWay) =>
    updateState({ harderWay }),
  );

  function createEmptyState(): PlannerState {
    const plan = createEmptyPlan(settings.getState().defaultProfile);
    return createInitialState({ plan, mode: 'routed' });
  }

  function updateState(changes: Partial<PlannerState>): void {
    setState({ ...getState(), ...changes });
  }

  function updateDraft(changes: Partial<PlannerState>): void {
    harderWayFinder.cancelCheck();
    updateState({ ...changes, harderWay: null });
    const plan = findUnsavedPlan(getState());
    updateState({ isRouting: resolver.updateJobs(), hasUnsavedChanges: plan !== null });
    const isSavedRoute = !plan && getPlan().source !== undefined;
    if (!isSavedRoute && !getState().isRouting) harderWayFinder.startCheck(getPlan(), getRules());
    repository.writeDraft(plan && { plan, mode: getState().mode }).then(
      () => updateState({ hasDraftWriteFailed: false }),
      (error: unknown) => {
        services.errorLog.logError('planner.writeDraft', error);
        updateState({ hasDraftWriteFailed: getState().hasUnsavedChanges });
      },
    );
  }

  function applyResolution({ plan, offsets = [] }: SegmentResolution): void {
    updateDraft({ plan, pointOffsets: [...getState().pointOffsets, ...offsets] });
  }

  function applyHistory(history: PlanHistory): void {
    if (history.plan === getPlan()) return;
    updateDraft({ ...history, selectedPointIndex: null, pointOffsets: [] });
  }

  function findSourceRoute({ source }: Plan): RouteSummary | undefined {
    return source && routes.getState().summaries.find(({ id }) => id === source.id);
  }

  /** An activity that the edited route was given after the draft was kept sets the profile. */
  function continueDraft({ plan, mode }: Draft): void {
    const route = findSourceRoute(plan);
    const currentPlan =
      route && route.activity !== plan.source?.activity ? linkSource(plan, route) : plan;
    if (currentPlan !== getPlan()) updateDraft(createInitialState({ plan: currentPlan, mode }, 1));
  }

  function retryRequests(): void {
    resolver.resetAttempts();
    updateDraft({ plan: retryUnavailable(getPlan()) });
  }

  services.connectivity.subscribe((isOnline) => {
    if (isOnline && getPlan().segments.length > 0) retryRequests();
  });

  return {
    getState,
    subscribe,
    retryRequests,
    getRules,
    canRoute: () => legRouter.canRoute(getPlan().points.slice(-1)),
    async restoreDraft() {
      const plan = findUnsavedPlan(getState());
      const result: ReadResult<Draft> = plan
        ? { status: 'found', value: { plan, mode: getState().mode } }
        : await repository.readDraft();
      if (result.status === 'found') continueDraft(result.value);
      return result.status;
    },
    startEmptyPlan: () => updateDraft(createEmptyState()),
    startTrip(from, to) {
      const { plan, mode } = createEmptyState();
      updateDraft(
        createInitialState({ plan: appendPoint(appendPoint(plan, from, mode), to, mode), mode }),
      );
    },
    async openRoute(routeId) {
      const result = await routes.getRoute(routeId);
      if (result.status !== 'found')
        throw new Error(`routeId ${routeId} has status ${result.status}`);
      const plan = linkSource(convertRouteToPlan(result.value), result.value);
      const mode = plan.segments.at(-1)?.kind === 'hand' ? 'hand' : 'routed';
      updateDraft(createInitialState({ plan, mode }));
    },
    editPlan: (edit) => applyHistory(recordEdit(getState(), edit(getPlan(), getState().mode))),
    undoEdit: () => applyHistory(undoEdit(getState())),
    redoEdit: () => applyHistory(redoEdit(getState())),
    setMode: (mode) => updateDraft({ mode }),
    selectPoint: (selectedPointIndex) => updateState({ selectedPointIndex }),
    getSourceRoute: () => findSourceRoute(getPlan()),
    async savePlan({ shouldReplaceSource, ...details }) {
      const { plan, undoStack, isRouting } = getState();
      if (isRouting) throw new Error('savePlan requires isRouting to be false');
      const source = findSourceRoute(plan);
      const summary = await routes.saveRoute({
        ...details,
        id: shouldReplaceSource && isReplaceable(source) ? source?.id : undefined,
        type: 'planned',
        limit: plan.limit,
        track: getPlanTrack(plan),
        waypoints: getPlanWaypoints(plan),
      });
      // An edit or a new plan that was begun during the write stays unsaved.
      if (getState().undoStack === undoStack) updateDraft(createHistory(linkSource(plan, summary)));
      return summary;
    },
  };
}
