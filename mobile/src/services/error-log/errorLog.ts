import { createSerialQueue } from '../../tasks/serialQueue';
import type { Clock } from '../clock/clock';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { describeError } from './describeError';

const RECORD_KEY = 'error-log';
/** The whole log fits into the body of a `mailto:` link. */
export const MAX_ENTRY_COUNT = 30;

/** Accepts only string literals, so that no variable's value reaches the log. */
type Literal<Text extends string> = object extends Record<Text, unknown> ? never : Text;

/** The latest failures, kept on the phone. It holds no coordinate and none of the user's text. */
export interface ErrorLog {
  /** Logs a failure that the caller handles. `operation` is a literal such as `routes.load`. */
  logError: <Text extends string>(operation: Literal<Text>, error?: unknown) => void;
  /** Runs work whose failure must not stop the caller. A failure is logged and gives `undefined`. */
  runBestEffort: <Text extends string, Result>(
    operation: Literal<Text>,
    task: () => Promise<Result> | Result,
  ) => Promise<Result | undefined>;
  /** Returns one line per distinct failure with its latest time, the newest first. Never rejects. */
  readEntries: () => Promise<string[]>;
}

/** An entry is its time, a space, and the failure. */
const getFailure = (entry: string) => entry.slice(entry.indexOf(' '));

function mergeEntries(newerEntries: string[], olderEntries: string[]): string[] {
  const newerFailures = new Set(newerEntries.map(getFailure));
  const otherEntries = olderEntries.filter((entry) => !newerFailures.has(getFailure(entry)));
  return [...newerEntries, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
}

/** Uses one plain record, since the document storage itself reports to the log. */
export function createErrorLog(storage: KeyValueStorage, clock: Clock): ErrorLog {
  const { enqueue } = createSerialQueue();
  let entries: string[] = [];

  /** Returns false for a repetition within the same minute, which needs no write. */
  function addEntry(operation: string, error: unknown): boolean {
    const minute = new Date(clock.getTimestampMs())
      .toISOString()
      .slice(0, 'YYYY-MM-DDThh:mm'.length);
    const entry = `${minute}Z ${operation} ${describeError(error)}`.trimEnd();
    if (entries.includes(entry)) return false;
    entries = mergeEntries([entry], entries);
    return true;
  }

  /** While the storage fails, the entries last until exit. */
  async function mergeWithStoredEntries(): Promise<string[]> {
    try {
      const storedText = (await storage.getItem(RECORD_KEY)) ?? '';
      entries = mergeEntries(entries, storedText.split('\n').filter(Boolean));
      const text = entries.join('\n');
      if (text !== storedText) await storage.setItem(RECORD_KEY, text);
    } catch (error) {
      addEntry('errorLog.store', error);
    }
    return entries;
  }

  const readEntries = () => enqueue(RECORD_KEY, mergeWithStoredEntries);

  function logError(operation: string, error?: unknown): void {
    if (addEntry(operation, error)) void readEntries();
  }

  return {
    logError,
    readEntries,
    async runBestEffort(operation, task) {
      try {
        return await task();
      } catch (error) {
        logError(operation, error);
        return undefined;
      }
    },
  };
}
