import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackError,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import type { OfflinePackService, PackStatus } from './offlinePackService';

/** MapLibre repeats such a request with exponential backoff. It reports a status only as text. */
const OVERLOAD_MESSAGE = 'HTTP status code 503';

/** MapLibre assigns its own pack ids, so ours is kept in the metadata. */
async function findPack(id: string): Promise<OfflinePack | undefined> {
  return (await OfflineManager.getPacks()).find(({ metadata }) => metadata.id === id);
}

function convertStatus(status: OfflinePackStatus): PackStatus {
  const { state, completedResourceCount, requiredResourceCount, completedResourceSize } = status;
  return {
    // The state compares the two counts, which can be equal before the style has been read.
    isComplete: state === 'complete' && completedResourceCount > 1,
    completedResourceCount,
    requiredResourceCount,
    // Android sends a signed 32-bit integer, which turns negative at 2 GiB.
    sizeBytes: completedResourceSize < 0 ? completedResourceSize + 2 ** 32 : completedResourceSize,
  };
}

async function pauseDownload(id: string): Promise<void> {
  const pack = await findPack(id);
  if (!pack) return;
  OfflineManager.removeListener(pack.id);
  await pack.pause();
}

export const phoneOfflinePackService: OfflinePackService = {
  pauseDownload,

  async listPackIds() {
    const packs = await OfflineManager.getPacks();
    return packs.map(({ metadata }) => metadata.id).filter((id) => typeof id === 'string');
  },

  async startDownload({ id, styleUrl, ...region }, { onStatus, onRequestFailed }) {
    const handleStatus = (_pack: OfflinePack, status: OfflinePackStatus) =>
      onStatus(convertStatus(status));
    function handleError(_pack: OfflinePack, { message }: OfflinePackError): void {
      if (!message.includes(OVERLOAD_MESSAGE)) onRequestFailed();
    }
    let pack = await findPack(id);
    if (pack) {
      await OfflineManager.addListener(pack.id, handleStatus, handleError);
      await pack.resume();
    } else {
      const options = { ...region, mapStyle: styleUrl, metadata: { id } };
      pack = await OfflineManager.createPack(options, handleStatus, handleError);
    }
    // On iOS, a pack that is already complete sends no event.
    handleStatus(pack, await pack.status());
  },

  async deletePack(id) {
    await pauseDownload(id);
    const pack = await findPack(id);
    if (pack) await OfflineManager.deletePack(pack.id);
    // A deleted pack's tiles become cache entries, and keep their space until they are evicted.
    await OfflineManager.clearAmbientCache();
  },
};
