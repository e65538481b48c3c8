import type { Plan } from './plan';

const MAX_UNDO_COUNT = 100;

export interface PlanHistory {
  plan: Plan;
  /** The last entry of each stack is the next to be restored. */
  undoStack: readonly Plan[];
  redoStack: readonly Plan[];
  /** The edits that separate `plan` from what is saved. It can exceed the length of `undoStack`. */
  unsavedEditCount: number;
}

export function createHistory(plan: Plan, unsavedEditCount = 0): PlanHistory {
  return { plan, undoStack: [], redoStack: [], unsavedEditCount };
}

export function recordEdit(history: PlanHistory, editedPlan: Plan): PlanHistory {
  return {
    plan: editedPlan,
    undoStack: [...history.undoStack, history.plan].slice(-MAX_UNDO_COUNT),
    redoStack: [],
    unsavedEditCount: history.unsavedEditCount + 1,
  };
}

export function undoEdit(history: PlanHistory): PlanHistory {
  const plan = history.undoStack.at(-1);
  if (!plan) return history;
  return {
    plan,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.plan],
    unsavedEditCount: history.unsavedEditCount - 1,
  };
}

export function redoEdit(history: PlanHistory): PlanHistory {
  const plan = history.redoStack.at(-1);
  if (!plan) return history;
  return { ...recordEdit(history, plan), redoStack: history.redoStack.slice(0, -1) };
}

/**
 * Returns the plan to keep as a draft, or `null` if there is no unsaved work. A line whose points
 * were all deleted at once stays the draft until a new point is set.
 */
export function findUnsavedPlan({ plan, undoStack, unsavedEditCount }: PlanHistory): Plan | null {
  const unsavedPlans = [...undoStack, plan].reverse().slice(0, unsavedEditCount);
  const latestPlan = unsavedPlans.find(({ points }) => points.length > 0);
  return latestPlan && (latestPlan === plan || latestPlan.segments.length > 0) ? latestPlan : null;
}
