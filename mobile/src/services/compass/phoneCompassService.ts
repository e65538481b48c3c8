import { getTurnAngleDeg } from '@forcella/core/geometry/angles';
import CompassHeading from 'react-native-compass-heading';
import type { CompassService } from './compassService';

const MIN_HEADING_CHANGE_DEG = 3;

/** The library's typings declare its export as `any`. */
const sensor = CompassHeading as {
  start: (minChangeDeg: number, onUpdate: (event: { heading: number }) => void) => Promise<void>;
  stop: () => Promise<void>;
};

export function createPhoneCompassService(): CompassService {
  // The library keeps one callback: a second `start` would replace the first listener.
  const listeners = new Set<(headingDeg: number) => void>();
  let latestDeg: number | null = null;

  function handleUpdate({ heading }: { heading: number }): void {
    // Android's filter computes a change from 359° to 0° as 359°, so the threshold is applied
    // again.
    if (
      latestDeg !== null &&
      Math.abs(getTurnAngleDeg(latestDeg, heading)) < MIN_HEADING_CHANGE_DEG
    )
      return;
    latestDeg = heading;
    listeners.forEach((listener) => listener(heading));
  }

  return {
    watchHeading(onHeading) {
      if (listeners.size === 0) void sensor.start(MIN_HEADING_CHANGE_DEG, handleUpdate);
      listeners.add(onHeading);
      // The sensor reports only changes, also after a restart.
      if (latestDeg !== null) onHeading(latestDeg);
      return () => {
        if (listeners.delete(onHeading) && listeners.size === 0) void sensor.stop();
      };
    },
  };
}
