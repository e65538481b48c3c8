import { createCheckpoint } from '@forcella/core/guidance/session/checkpoint';
import type { Clock } from '../../../services/clock/clock';
import type { GuidanceRepository } from '../guidanceRepository';
import type { GuidanceStore } from '../guidanceStore';
import type { OutcomeReporter } from './faults';

/** As often as the recording. A resume finds the user from a checkpoint of this age. */
const WRITE_INTERVAL_MS = 30_000;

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
  let written: { userChoices: unknown[]; atMs: number } | null | undefined;

  function updateStorage(hasAnnounced: boolean): void {
    const state = guidance.getState();
    if (state.status === 'interrupted' || state.status === 'corrupt') return;
    if (state.status === 'idle') {
      if (written !== null) reportOutcome(repository.clearSnapshot());
      written = null;
      return;
    }
    const nowMs = clock.getTimestampMs();
    const userChoices = [
      state.id,
      state.isReversed,
      state.dismissedWarnings,
      state.session.isRetracing,
    ];
    const isCurrent =
      written?.userChoices.every((choice, index) => choice === userChoices[index]) &&
      Math.abs(nowMs - written.atMs) < WRITE_INTERVAL_MS;
    if (isCurrent && !hasAnnounced) return;
    written = { userChoices, atMs: nowMs };
    reportOutcome(
      repository.writeSnapshot({ ...state, checkpoint: createCheckpoint(state.session) }),
    );
  }

  guidance.watchAnnouncements(() => updateStorage(true));
  guidance.subscribe(() => updateStorage(false));
}
