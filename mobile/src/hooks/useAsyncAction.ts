import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../context/AppContext';

export interface AsyncAction<Arguments extends unknown[]> {
  runAction: (...args: Arguments) => void;
  isRunning: boolean;
}

/**
 * Makes an event handler of `action`. A second call while it runs is ignored, and a rejection is
 * shown as `failureMessage`, by default that of a failed save, until the next attempt.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const { prompts } = useStores();
  const { errorLog } = useServices();
  const message = failureMessage ?? t('common.saveFailed');
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function runAction(...args: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    prompts.dismissError(message);
    action(...args)
      .catch((error: unknown) => {
        errorLog.logError('screen.action', error);
        prompts.showError(message);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { runAction, isRunning };
}
