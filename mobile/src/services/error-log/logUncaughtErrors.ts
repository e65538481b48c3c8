import type { ErrorLog } from './errorLog';

interface RejectionTracking {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }) => void;
}

/** Logs the exceptions and rejections that no code handles. */
export function logUncaughtErrors({ logError, readEntries }: ErrorLog): void {
  const handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    logError('uncaught.exception', error);
    // The default handler ends the process, so it waits until the entry is stored.
    void readEntries().then(() => handleByDefault(error, isFatal));
  });

  // Hermes has one tracker, with which React Native shows rejections in a debug build.
  if (__DEV__) return;
  const hermes: RejectionTracking | null = HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => logError('uncaught.rejection', error),
  });
}
