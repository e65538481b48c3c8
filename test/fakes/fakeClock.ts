interface Ticker {
  intervalMs: number;
  elapsedMs: number;
  onTick: () => void;
}

/** 09:00 in the Alps on a summer Saturday. */
export const START_TIMESTAMP_MS = Date.parse('2027-07-10T09:00:00+02:00');

/** A clock that advances only when the test advances it. */
export function createFakeClock() {
  const tickers = new Set<Ticker>();
  let timestampMs = START_TIMESTAMP_MS;

  const clock = {
    getTimestampMs: () => timestampMs,
    startTicker(intervalMs: number, onTick: () => void) {
      const ticker = { intervalMs, elapsedMs: 0, onTick };
      tickers.add(ticker);
      return () => void tickers.delete(ticker);
    },
    /** Changes the wall clock. As on a phone, tickers are not affected. */
    setTimestampMs(nextTimestampMs: number) {
      timestampMs = nextTimestampMs;
    },
    /** Lets time pass. Each ticker that becomes due fires once. */
    advanceTime(durationMs: number) {
      timestampMs += durationMs;
      for (const ticker of [...tickers]) {
        ticker.elapsedMs += durationMs;
        if (ticker.elapsedMs < ticker.intervalMs || !tickers.has(ticker)) continue;
        ticker.elapsedMs = 0;
        ticker.onTick();
      }
    },
    /** Lets time pass second by second, so that no ticker misses a tick. */
    advanceTimeTo(nextTimestampMs: number) {
      while (timestampMs < nextTimestampMs)
        clock.advanceTime(Math.min(1000, nextTimestampMs - timestampMs));
    },
  };
  return clock;
}
