import type { Reception } from '@forcella/core/location/availability';
import { createLocationFilter, type FilteredFix } from '@forcella/core/location/locationFilter';
import type { Fix } from '@forcella/core/model/fix';
import type { Clock } from '../../services/clock/clock';
import type { LocationStore } from './locationStore';

const TICK_INTERVAL_SEC = 5;

interface FixHandlers {
  onFix: (filteredFix: FilteredFix) => void;
  /** Also fires with the screen off and with no signal. */
  onTick: () => void;
  /** Reception starts as `available`. A change is reported before the fix that caused it. */
  onReceptionChanged: (reception: Reception) => void;
}

export type FilteredFixWatch = ReturnType<typeof watchFilteredFixes>;

/** Runs the location filter once per fix, with the one ticker that notices a loss of signal. */
export function watchFilteredFixes(clock: Clock, location: LocationStore, handlers: FixHandlers) {
  const filter = createLocationFilter();
  let latestFix: FilteredFix | null = null;
  let reception: Reception = 'available';

  function getReception(): Reception {
    if (location.getState().access !== 'granted') return 'accessLost';
    return filter.isSignalLost() ? 'signalLost' : 'available';
  }

  function reportReception(): void {
    if (reception === getReception()) return;
    reception = getReception();
    handlers.onReceptionChanged(reception);
  }

  function handleFix(fix: Fix): void {
    latestFix = filter.filterFix(fix);
    reportReception();
    handlers.onFix(latestFix);
  }

  function handleTick(): void {
    filter.applyTick(TICK_INTERVAL_SEC);
    reportReception();
    handlers.onTick();
  }

  const subscriptions = [
    location.watchFixes(handleFix),
    location.watchPressure(),
    location.subscribe(reportReception),
    clock.startTicker(TICK_INTERVAL_SEC * 1000, handleTick),
  ];
  return {
    getReception,
    /** Also returns a fix that the map received just before this watch began. */
    getRecentFix(): FilteredFix | null {
      const fix = location.getRecentFix();
      return fix && (latestFix ?? createLocationFilter().filterFix(fix));
    },
    unsubscribe: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
