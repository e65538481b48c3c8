import type { Plan } from './plan';

const MAX_UNDO_COUNT = 100;

export interface PlanHistory {
  plan: Plan;
  /** The last entry of each stack is the next to be restored. */
  undoStack: readonly Plan[];
  redoStack: readonly Plan[];
}

export function createHistory(plan: Plan): PlanHistory {
  return { plan, undoStack: [], redoStack: [] };
}

export function recordEdit({ plan, undoStack }: PlanHistory, editedPlan: Plan): PlanHistory {
  return {
    plan: editedPlan,
    undoStack: [...undoStack, plan].slice(-MAX_UNDO_COUNT),
    redoStack: [],
  };
}

export function undoEdit(history: PlanHistory): PlanHistory {
  const { undoStack, redoStack } = history;
  const plan = undoStack.at(-1);
  return plan
    ? { plan, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, history.plan] }
    : history;
}

export function redoEdit(history: PlanHistory): PlanHistory {
  const { undoStack, redoStack } = history;
  const plan = redoStack.at(-1);
  return plan
    ? { plan, undoStack: [...undoStack, history.plan], redoStack: redoStack.slice(0, -1) }
    : history;
}
