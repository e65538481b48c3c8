import { z } from 'zod';
import { createEmitter } from '../../events/observable';
import type { ErrorLog } from '../../services/error-log/errorLog';
import type { DocumentStorage } from '../../storage/documentStorage';
import type { OwnerDescription } from './ownerSources';
import type { TileStore } from './tileStore';

const RECORDS_PREFIX = 'tiles/owners/';

const recordSchema = z.object({ revision: z.string(), tileKeys: z.array(z.string()) });

interface OwnerRecord extends Pick<OwnerDescription, 'revision'> {
  tileKeys: string[];
}

const UNREADABLE_RECORD = { revision: 'unreadable', tileKeys: [] };

const getRecordKey = (id: string) => ({ name: RECORDS_PREFIX + id, schema: recordSchema });

/**
 * What each owner retains in `tileStore`. With the stored records, a launch reads no track, and an
 * owner that has become unreadable retains its tiles. A missing record is derived again.
 */
export function createOwnerRecords(
  tileStore: TileStore,
  storage: DocumentStorage,
  { runBestEffort }: ErrorLog,
) {
  const recordsById = new Map<string, OwnerRecord>();
  const { emit, subscribe } = createEmitter<ReadonlyMap<string, OwnerRecord>>();
  const storedIds = new Set<string>();
  let isLoaded = false;

  function setRecord(id: string, record: OwnerRecord): void {
    recordsById.set(id, record);
    tileStore.retainTiles({ id, tileKeys: record.tileKeys });
    emit(recordsById);
  }

  async function storeRecord(id: string, record: z.infer<typeof recordSchema>): Promise<void> {
    storedIds.add(id);
    await runBestEffort('tiles.saveOwner', () => storage.writeDocument(getRecordKey(id), record));
  }

  async function removeStoredRecord(id: string): Promise<void> {
    if (!storedIds.delete(id)) return;
    await runBestEffort('tiles.removeOwner', () => storage.removeDocument(getRecordKey(id)));
  }

  return {
    /** The map is changed in place. */
    observable: { getState: (): ReadonlyMap<string, OwnerRecord> => recordsById, subscribe },

    /** Does nothing once it has succeeded. */
    async loadRecords(): Promise<void> {
      if (isLoaded) return;
      const { documents } = await storage.readAll(RECORDS_PREFIX, recordSchema);
      for (const { name, value } of documents) {
        const id = name.slice(RECORDS_PREFIX.length);
        storedIds.add(id);
        setRecord(id, value);
      }
      isLoaded = true;
    },

    listIds: () => Array.from(recordsById.keys()),

    getRecord: (id: string) => recordsById.get(id),

    /** Keeps the previous record when the owner cannot be read. */
    async updateRecord({ id, revision, listTileKeys }: OwnerDescription): Promise<void> {
      const tileKeys = await runBestEffort('tiles.listForOwner', listTileKeys);
      if (!tileKeys) return;
      setRecord(id, { revision, tileKeys });
      // After a failed write, the previous list would stand for the owner while it is unreadable.
      await removeStoredRecord(id);
      if (typeof revision === 'string') await storeRecord(id, { revision, tileKeys });
    },

    /** An owner that is still corrupt at the next launch has no tiles. */
    async markUnreadable(id: string): Promise<void> {
      if (!storedIds.has(id)) await storeRecord(id, UNREADABLE_RECORD);
    },

    async removeRecord(id: string): Promise<void> {
      recordsById.delete(id);
      tileStore.releaseTiles({ id });
      emit(recordsById);
      await removeStoredRecord(id);
    },
  };
}
