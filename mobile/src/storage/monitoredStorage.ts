import { createEmitter, type Observable } from '../events/observable';
import type { ErrorLog } from '../services/error-log/errorLog';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createDocumentStorage, type DocumentStorage } from './documentStorage';

export interface MonitoredStorage extends DocumentStorage {
  /**
   * The documents that were corrupt when last read, and the prefixes whose `readAll` rejected. The
   * set is changed in place.
   */
  unreadableNames: Observable<ReadonlySet<string>>;
  /** Whether the device has failed a read since the launch. */
  hasReadFailures: () => boolean;
}

/** The document storage reports a failed read without its cause, which `onFailure` receives. */
function watchReadFailures(
  records: KeyValueStorage,
  onFailure: (error: unknown) => void,
): KeyValueStorage {
  function reportAndRethrow(error: unknown): never {
    onFailure(error);
    throw error;
  }
  return {
    getItem: (key) => records.getItem(key).catch(reportAndRethrow),
    getMany: (keys) => records.getMany(keys).catch(reportAndRethrow),
    getAllKeys: () => records.getAllKeys().catch(reportAndRethrow),
    setItem: (key, value) => records.setItem(key, value),
    setMany: (valueByKey) => records.setMany(valueByKey),
    removeMany: (keys) => records.removeMany(keys),
  };
}

/** A document storage that logs what it cannot read, and names it for the screens to show. */
export function createMonitoredStorage(
  records: KeyValueStorage,
  errorLog: ErrorLog,
): MonitoredStorage {
  let hasReadFailures = false;
  const watchedRecords = watchReadFailures(records, (error) => {
    hasReadFailures = true;
    errorLog.logError('storage.read', error);
  });
  const storage = createDocumentStorage(watchedRecords, errorLog);
  const { emit, subscribe } = createEmitter<ReadonlySet<string>>();
  const names = new Set<string>();

  function markReadable(name: string): void {
    if (names.delete(name)) emit(names);
  }

  function markUnreadable(name: string): void {
    errorLog.logError('storage.unreadableDocument');
    emit(names.add(name));
  }

  return {
    ...storage,
    unreadableNames: { getState: () => names, subscribe },
    hasReadFailures: () => hasReadFailures,
    async readDocument(key) {
      const result = await storage.readDocument(key);
      if (result.status === 'corrupt') markUnreadable(key.name);
      else markReadable(key.name);
      return result;
    },
    async readAll(prefix, schema) {
      const collection = await storage.readAll(prefix, schema).catch((error: unknown) => {
        markUnreadable(prefix);
        throw error;
      });
      markReadable(prefix);
      for (const { name } of collection.documents) markReadable(name);
      collection.corruptNames.forEach(markUnreadable);
      return collection;
    },
    writeDocument: (key, value, options) =>
      storage.writeDocument(key, value, options).then(() => markReadable(key.name)),
    runTransaction: (documentNames, body) =>
      storage.runTransaction(documentNames, body).then(() => documentNames.forEach(markReadable)),
    removeDocument: (key) => storage.removeDocument(key).then(() => markReadable(key.name)),
  };
}
