import type { Activity } from '@forcella/core/model/activity';
import type { Track } from '@forcella/core/model/track';
import { useEffect, useMemo, useState } from 'react';
import { useServices, useStores } from '../context/AppContext';
import { watchRouteAnalysis, type AnalysisResult } from '../stores/analysis/watchRouteAnalysis';

/** Returns `null` while the memoized `track` is `null` or being analysed, never an earlier result. */
export function useRouteAnalysis(track: Track | null, activity: Activity): AnalysisResult | null {
  const services = useServices();
  const { tileStore } = useStores();
  const target = useMemo(() => (track?.length ? { track, activity } : null), [track, activity]);
  const [latest, setLatest] = useState<{ target: object; result: AnalysisResult }>();

  useEffect(() => {
    if (!target) return undefined;
    return watchRouteAnalysis({ services, tileStore }, target, (result) =>
      setLatest({ target, result }),
    );
  }, [services, tileStore, target]);

  return latest?.target === target ? latest.result : null;
}
