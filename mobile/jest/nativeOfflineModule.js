const { randomUUID } = require('node:crypto');

/** MLRNOfflineModule over `phone.packs`. Its packs progress only in `phone.advancePacks`. */
function createOfflineModule(phone, createEvent) {
  const onProgress = createEvent();
  const onError = createEvent();
  const findPack = (id) => phone.packs.find((pack) => pack.id === id);
  const getActivePacks = () => phone.packs.filter((pack) => pack.isActive);
  const isComplete = (pack) => pack.completedCount >= pack.requiredCount;

  function getStatus(pack) {
    const activityState = pack.isActive ? 'active' : 'inactive';
    return {
      id: pack.id,
      state: isComplete(pack) ? 'complete' : activityState,
      percentage: (100 * pack.completedCount) / pack.requiredCount,
      completedResourceCount: pack.completedCount,
      requiredResourceCount: pack.requiredCount,
      completedResourceSize: phone.isAndroid ? pack.sizeBytes | 0 : pack.sizeBytes,
    };
  }

  phone.advancePacks = (counts) => {
    for (const pack of getActivePacks()) {
      Object.assign(pack, counts);
      pack.isActive = !isComplete(pack);
      onProgress.emit(getStatus(pack));
    }
  };
  phone.failPackRequest = (status = 500) => {
    for (const { id } of getActivePacks())
      onError.emit({ id, message: `HTTP status code ${status}` });
  };

  return {
    onProgress,
    onError,
    async getPacks() {
      if (phone.isPackDatabaseReadable) return phone.packs;
      if (phone.isAndroid) throw new Error('disk I/O error');
      // iOS queues the call until the packs have been loaded, and never repeats a failed load.
      return new Promise(() => {});
    },
    getPackStatus: async (id) => getStatus(findPack(id)),
    async createPack(options) {
      const pack = {
        ...options,
        id: randomUUID(),
        isActive: true,
        completedCount: 0,
        requiredCount: 1,
        sizeBytes: 0,
      };
      phone.packs.push(pack);
      return pack;
    },
    async setPackObserver(id) {
      if (phone.isAndroid) findPack(id).isActive = true;
      return true;
    },
    async pausePackDownload(id) {
      findPack(id).isActive = false;
    },
    async resumePackDownload(id) {
      findPack(id).isActive = !isComplete(findPack(id));
    },
    async deletePack(id) {
      phone.ambientCacheBytes += findPack(id).sizeBytes;
      phone.packs = phone.packs.filter((pack) => pack.id !== id);
    },
    async clearAmbientCache() {
      phone.ambientCacheBytes = 0;
    },
  };
}

module.exports = { createOfflineModule };
