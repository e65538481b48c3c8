import type {
  AlternativeKind,
  AlternativeResult,
} from '@forcella/core/guidance/rerouting/alternative';
import type { Fix } from '@forcella/core/model/fix';
import { useEffect, useState } from 'react';
import { useServices, useStores } from '../../context/AppContext';

type Results = Partial<Record<AlternativeKind, AlternativeResult>>;

/** Searches from `fix` at mount and on `repeatSearch`, so a new fix does not change `results`. */
export function usePlanChange(fix: Fix) {
  const { errorLog } = useServices();
  const { rerouting } = useStores();
  const [planChange, setPlanChange] = useState(() => rerouting.createPlanChange(fix));
  const [results, setResults] = useState<Results>({});
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    planChange
      .searchAlternatives((kind, result) => {
        if (!signal.aborted) setResults((current) => ({ ...current, [kind]: result }));
      }, signal)
      .catch((error: unknown) => {
        errorLog.logError('planChange.search', error);
        if (!signal.aborted) setHasFailed(true);
      });
    return () => controller.abort();
  }, [planChange, errorLog]);

  function repeatSearch(): void {
    setResults({});
    setHasFailed(false);
    setPlanChange(rerouting.createPlanChange(fix));
  }

  return { planChange, results, hasFailed, repeatSearch };
}
