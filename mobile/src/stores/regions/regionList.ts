import { createObservable } from '../../events/observable';
import type { ErrorLog } from '../../services/error-log/errorLog';
import { createCollectionLoader } from '../../storage/collectionLoader';
import type { DocumentStorage } from '../../storage/documentStorage';
import { createSerialQueue } from '../../tasks/serialQueue';
import { sortNewestFirst } from '../sortNewestFirst';
import {
  getRegionKey,
  type OfflineRegion,
  offlineRegionSchema,
  REGIONS_PREFIX,
} from './offlineRegion';

interface RegionState {
  /** Newest first. */
  regions: readonly OfflineRegion[];
  /** The regions that can be used. The array changes only when one is added, renamed or removed. */
  completeRegions: readonly OfflineRegion[];
  /** Regions whose record cannot be read. Their packs still take space. */
  corruptIds: readonly string[];
}

export type RegionList = ReturnType<typeof createRegionList>;

/** The regions' records, in memory and in storage. */
export function createRegionList(storage: DocumentStorage, errorLog: ErrorLog) {
  const { getState, setState, subscribe } = createObservable<RegionState>({
    regions: [],
    completeRegions: [],
    corruptIds: [],
  });

  const { enqueue } = createSerialQueue();
  const loadRegions = createCollectionLoader(storage, REGIONS_PREFIX, offlineRegionSchema);

  function setRegions(regions: readonly OfflineRegion[], corruptIds = getState().corruptIds): void {
    const previous = getState().completeRegions;
    const current = regions.filter(({ state }) => state === 'complete');
    const isUnchanged =
      current.length === previous.length &&
      current.every((region, index) => region === previous[index]);
    setState({
      regions,
      corruptIds,
      completeRegions: isUnchanged ? previous : current,
    });
  }

  function getRegion(id: string): OfflineRegion {
    const region = getState().regions.find((candidate) => candidate.id === id);
    if (!region) throw new RangeError(`No region has id ${id}`);
    return region;
  }

  /** Changes a region in memory only. */
  function changeRegion(id: string, changes: Partial<OfflineRegion>): void {
    setRegions(
      getState().regions.map((region) => (region.id === id ? { ...region, ...changes } : region)),
    );
  }

  /** Stores the region's current value. A write that follows its removal rejects. */
  function writeRegion(id: string): Promise<void> {
    return enqueue(id, () => storage.writeDocument(getRegionKey(id), getRegion(id)));
  }

  async function removeRegion(id: string): Promise<void> {
    await storage.removeDocument(getRegionKey(id));
    const { regions, corruptIds } = getState();
    setRegions(
      regions.filter((region) => region.id !== id),
      corruptIds.filter((corruptId) => corruptId !== id),
    );
  }

  /** Lists new regions whose documents are stored. */
  function publishRegions(regions: readonly OfflineRegion[]): void {
    setRegions([...regions, ...getState().regions]);
  }

  return {
    getState,
    subscribe,
    getRegion,
    changeRegion,
    writeRegion,
    publishRegions,
    removeRegion: (id: string) => enqueue(id, () => removeRegion(id)),

    /** A later call reads only the regions that were corrupt. */
    async loadState(): Promise<void> {
      const { values, corruptNames } = await loadRegions();
      const { regions } = getState();
      const addedRegions = values
        .filter(({ id }) => !regions.some((region) => region.id === id))
        // A download that a kill interrupted continues.
        .map((region): OfflineRegion =>
          region.state === 'downloading' ? { ...region, state: 'queued' } : region,
        );
      setRegions(
        sortNewestFirst(regions.concat(addedRegions)),
        corruptNames.map((name) => name.slice(REGIONS_PREFIX.length)),
      );
    },

    async addRegion(region: OfflineRegion): Promise<void> {
      await storage.writeDocument(getRegionKey(region.id), region);
      publishRegions([region]);
    },

    /**
     * Changes a region and stores it. On a full disk the user must still be able to pause, so a
     * failed write does not reject: the older record resumes from what is stored.
     */
    async saveRegion(id: string, changes: Partial<OfflineRegion>): Promise<void> {
      changeRegion(id, changes);
      await errorLog.runBestEffort('regions.save', () => writeRegion(id));
    },

    async renameRegion(id: string, name: string): Promise<void> {
      if (!name) throw new RangeError('name must not be empty');
      const previousName = getRegion(id).name;
      // In memory first, or a running download would store the previous name again.
      changeRegion(id, { name });
      try {
        await writeRegion(id);
      } catch (error) {
        changeRegion(id, { name: previousName });
        throw error;
      }
    },
  };
}
