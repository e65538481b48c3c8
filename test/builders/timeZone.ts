import { afterAll, vi } from 'vitest';

/** Sets the device's time zone for the rest of a Vitest file. */
export function stubTimeZone(zone: string): void {
  vi.stubEnv('TZ', zone);
  afterAll(() => void vi.unstubAllEnvs());
}

/** Returns the local time as `08:15`. */
export function formatClock(timestampMs: number): string {
  return new Date(timestampMs).toTimeString().slice(0, 5);
}
