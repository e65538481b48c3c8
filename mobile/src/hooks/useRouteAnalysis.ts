import type { Activity } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import { formatLocalDate } from '@forcella/core/ways/closures';
import { useEffect, useMemo, useState } from 'react';
import { useServices, useStores } from '../context/AppContext';
import { watchRouteAnalysis, type AnalysisResult } from '../stores/analysis/watchRouteAnalysis';

export interface AnalysisRequest {
  /** Memoized. */
  track: Track | null;
  activity: Activity;
  /** `YYYY-MM-DD`, by default today. */
  date?: string;
}

/** Returns `null` while `track` is `null` or being analysed, never an earlier result. */
export function useRouteAnalysis(request: AnalysisRequest): AnalysisResult | null {
  const services = useServices();
  const { tileStore } = useStores();
  const { track, activity, date = formatLocalDate(services.clock.getTimestampMs()) } = request;
  const target = useMemo(
    () => (track?.length ? { track, activity, date } : null),
    [track, activity, date],
  );
  const [latest, setLatest] = useState<{ target: object; result: AnalysisResult }>();

  useEffect(() => {
    if (!target) return undefined;
    return watchRouteAnalysis({ services, tileStore }, target, (result) =>
      setLatest({ target, result }),
    );
  }, [services, tileStore, target]);

  return latest?.target === target ? latest.result : null;
}
