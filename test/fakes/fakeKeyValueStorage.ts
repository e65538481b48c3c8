import type { KeyValueStorage } from '@forcella/mobile/src/services/storage/keyValueStorage';

/** Android writes a larger value, but cannot read it through its cursor window. */
const MAX_READABLE_VALUE_BYTES = 1_000_000;
const MAX_SQL_PARAMETER_COUNT = 999;
const SURROGATES_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export interface FakeKeyValueStorage extends KeyValueStorage {
  /** The stored records, for a test to inspect or corrupt. */
  entries: Map<string, string>;
  /** Returns the number of applied `setItem`, `setMany` and `removeMany` calls. */
  getWriteCount: () => number;
  /**
   * Applies `writeCount` more writes. The next write and every call after it never settle, as in a
   * killed process. Resolves at that kill.
   */
  killAfterWrites: (writeCount: number) => Promise<void>;
  /** Kills this storage, and returns the one that the next process opens on the same records. */
  reopenStorage: () => FakeKeyValueStorage;
  /** While the disk is full, writes reject. Removals still work. */
  setDiskFull: (isFull: boolean) => void;
  /** Makes the disk full after `writeCount` more writes. */
  fillDiskAfterWrites: (writeCount: number) => void;
}

/** The native modules store UTF-8, which has no form for half of a surrogate pair. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATES_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
}

function isReadable(text: string): boolean {
  if (text.length * 3 <= MAX_READABLE_VALUE_BYTES) return true;
  return encodeURI(text).replace(/%../g, '_').length <= MAX_READABLE_VALUE_BYTES;
}

function checkParameterCount(keys: string[]): void {
  if (keys.length > MAX_SQL_PARAMETER_COUNT) throw new Error('too many SQL variables');
}

export function createFakeKeyValueStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): FakeKeyValueStorage {
  const entries = new Map(initialEntries);
  let appliedWriteCount = 0;
  let diskFullWriteCount = Infinity;
  let scheduledKill: { writeCount: number; onKilled: () => void } | undefined;
  let isKilled = false;

  function runOperation<Result>(operation: () => Result): Promise<Result> {
    return new Promise((resolve) => {
      if (!isKilled) resolve(operation());
    });
  }

  function runWrite(operation: () => void): Promise<void> {
    if (scheduledKill && appliedWriteCount >= scheduledKill.writeCount) {
      isKilled = true;
      scheduledKill.onKilled();
    }
    return runOperation(() => {
      operation();
      appliedWriteCount++;
    });
  }

  function setMany(valueByKey: Record<string, string>): Promise<void> {
    return runWrite(() => {
      if (appliedWriteCount >= diskFullWriteCount) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      for (const key of Object.keys(valueByKey))
        entries.set(key, replaceLoneSurrogates(valueByKey[key]));
    });
  }

  function readValue(key: string): string | null {
    const value = entries.get(key) ?? null;
    if (value !== null && !isReadable(value)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    entries,
    getItem: (key) => runOperation(() => readValue(key)),
    getMany: (keys) =>
      runOperation(() => {
        checkParameterCount(keys);
        return Object.fromEntries(keys.map((key) => [key, readValue(key)]));
      }),
    getAllKeys: () => runOperation(() => Array.from(entries.keys())),
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeMany: (keys) =>
      runWrite(() => {
        checkParameterCount(keys);
        keys.forEach((key) => entries.delete(key));
      }),
    getWriteCount: () => appliedWriteCount,
    killAfterWrites: (writeCount) =>
      new Promise((onKilled) => {
        scheduledKill = { writeCount: appliedWriteCount + writeCount, onKilled };
      }),
    reopenStorage() {
      isKilled = true;
      return createFakeKeyValueStorage(entries);
    },
    setDiskFull(isFull) {
      diskFullWriteCount = isFull ? 0 : Infinity;
    },
    fillDiskAfterWrites(writeCount) {
      diskFullWriteCount = appliedWriteCount + writeCount;
    },
  };
}
