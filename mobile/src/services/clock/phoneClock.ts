import NativeBackground from '../../specs/NativeBackground';
import type { Clock } from './clock';

export const phoneClock: Clock = {
  getTimestampMs: () => Date.now(),
  startTicker(intervalMs, onTick) {
    let isStopped = false;
    function scheduleTick() {
      void NativeBackground.waitFor(intervalMs).then(() => {
        if (isStopped) return;
        // Scheduled first, so that an exception in `onTick` does not end the ticker.
        scheduleTick();
        onTick();
      });
    }
    scheduleTick();
    return () => {
      isStopped = true;
    };
  },
};
