import { createCheckpoint } from '@forcella/core/guidance/session/checkpoint';
import type { Clock } from '../../../services/clock/clock';
import type { GuidanceRepository } from '../guidanceRepository';
import type { ActiveGuidance } from '../guidanceState';
import type { GuidanceStore } from '../guidanceStore';
import type { OutcomeReporter } from './faults';

/** As often as the recording. A resume finds the user from a checkpoint of this age. */
const WRITE_INTERVAL_MS = 30_000;

function hasSameUserChoices(first: ActiveGuidance, second: ActiveGuidance): boolean {
  return (
    first.id === second.id &&
    first.isReversed === second.isReversed &&
    first.dismissedWarnings === second.dismissedWarnings &&
    first.session.isRetracing === second.session.isRetracing
  );
}

/**
 * Stores guidance after each choice of the user, regularly, and after each announcement so that a
 * resume does not repeat it.
 */
export function connectPersistence(
  guidance: GuidanceStore,
  repository: GuidanceRepository,
  clock: Clock,
  reportOutcome: OutcomeReporter,
): void {
  /** `null` once the storage is cleared. */
  let written: { state: ActiveGuidance; atMs: number } | null | undefined;

  function updateStorage(hasAnnounced: boolean): void {
    const state = guidance.getState();
    if (state.status === 'interrupted' || state.status === 'corrupt') return;
    if (state.status === 'idle') {
      if (written !== null) reportOutcome(repository.clearSnapshot());
      written = null;
      return;
    }
    const nowMs = clock.getTimestampMs();
    const isCurrent =
      written &&
      hasSameUserChoices(written.state, state) &&
      Math.abs(nowMs - written.atMs) < WRITE_INTERVAL_MS;
    if (isCurrent && !hasAnnounced) return;
    written = { state, atMs: nowMs };
    reportOutcome(
      repository.writeSnapshot({ ...state, checkpoint: createCheckpoint(state.session) }),
    );
  }

  guidance.watchAnnouncements(() => updateStorage(true));
  guidance.subscribe(() => updateStorage(false));
}
