import CompassHeading from 'react-native-compass-heading';
import type { CompassService } from './compassService';

const MIN_HEADING_CHANGE_DEG = 3;

/** The library's typings declare its export as `any`. */
const sensor = CompassHeading as {
  start: (minChangeDeg: number, onUpdate: (event: { heading: number }) => void) => Promise<void>;
  stop: () => Promise<void>;
};

export function createPhoneCompassService(): CompassService {
  // The library keeps one callback: a second `start` would silence the first listener.
  const listeners = new Set<(headingDeg: number) => void>();
  return {
    watchHeading(onHeading) {
      if (listeners.size === 0) {
        void sensor.start(MIN_HEADING_CHANGE_DEG, ({ heading }) =>
          listeners.forEach((listener) => listener(heading)),
        );
      }
      listeners.add(onHeading);
      return () => {
        if (listeners.delete(onHeading) && listeners.size === 0) void sensor.stop();
      };
    },
  };
}
