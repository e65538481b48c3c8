import { isRecorderRunning, type OutingStatus } from '@forcella/core/outing/outingStatus';
import { useEffect, useState } from 'react';
import { useServices, useStores } from '../context/AppContext';
import { useIsScreenActive } from './useIsScreenActive';
import { useStoreSelection } from './useStoreState';

const STOPWATCH_INTERVAL_MS = 1000;

export function useOutingStatus(): OutingStatus {
  return useStoreSelection(useStores().outing, (state) => state.status);
}

/** Returns the outing's duration, which also advances every second with no fix. */
export function useStopwatchSec(): number {
  const { clock } = useServices();
  const { recording } = useStores();
  const statistics = useStoreSelection(recording, ({ session }) => session?.statistics);
  const status = useOutingStatus();
  const isTicking = useIsScreenActive() && isRecorderRunning(status);
  const [reading, setReading] = useState({ statistics, durationSec: statistics?.durationSec ?? 0 });
  useEffect(() => {
    if (!isTicking) return undefined;
    return clock.startTicker(STOPWATCH_INTERVAL_MS, () =>
      setReading({
        statistics: recording.getState().session?.statistics,
        durationSec: recording.getDurationSec(),
      }),
    );
  }, [clock, isTicking, recording]);
  return reading.statistics === statistics ? reading.durationSec : (statistics?.durationSec ?? 0);
}
