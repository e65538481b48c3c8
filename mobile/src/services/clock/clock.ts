import type { Unsubscribe } from '../../events/observable';

export interface Clock {
  getTimestampMs: () => number;
  /** Unlike `setInterval`, keeps firing with the screen off. On Android it waits while the CPU sleeps. */
  startTicker: (intervalMs: number, onTick: () => void) => Unsubscribe;
}
