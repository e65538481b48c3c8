import type { GuidanceRepository } from '../guidanceRepository';
import type { GuidanceStore } from '../guidanceStore';
import type { OutcomeReporter } from './faults';

const WRITE_INTERVAL_MS = 15_000;

/** Stores the session regularly, and after each announcement so that a resume does not repeat it. */
export function connectPersistence(
  guidance: GuidanceStore,
  repository: GuidanceRepository,
  reportOutcome: OutcomeReporter,
): void {
  let writtenAtElapsedMs = 0;

  function writeSnapshot(): void {
    const state = guidance.getState();
    if (state.status !== 'active') return;
    writtenAtElapsedMs = state.session.elapsedMs;
    // After the arrival there is nothing to resume.
    const hasArrived = state.session.progress.status === 'arrived';
    reportOutcome(hasArrived ? repository.clear() : repository.write(state));
  }

  guidance.watchAnnouncements(writeSnapshot);
  guidance.subscribe((state) => {
    if (state.status === 'idle') reportOutcome(repository.clear());
    if (state.status !== 'active') return;
    if (state.session.elapsedMs - writtenAtElapsedMs >= WRITE_INTERVAL_MS) writeSnapshot();
  });
}
