import type {
  PackDefinition,
  PackListener,
  PackStatus,
} from '@forcella/mobile/src/services/offline-packs/offlinePackService';
import { listPackResources, type PackStyle } from './listPackResources';

const CONCURRENT_REQUEST_COUNT = 20;
const RESOURCES_PER_STATUS = 64;

/** A `Map` fits, and so does IndexedDB. A key is a pack id, a space and a URL. */
interface ResourceStore {
  get(key: string): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(key: string, bytes: Uint8Array): unknown;
  delete(key: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

/**
 * Downloads packs as MapLibre Native does with our patch: a failed request is reported and stalls
 * the pack. `resources` outlives a kill; the downloads do not.
 */
export function createFakeOfflinePacks(
  fetchResource: (url: string) => Promise<Response>,
  resources: ResourceStore = new Map<string, Uint8Array>(),
) {
  const listeners = new Map<string, PackListener>();

  async function storeResource(id: string, url: string): Promise<Uint8Array> {
    const storedBytes = await resources.get(`${id} ${url}`);
    if (storedBytes) return storedBytes;
    const response = await fetchResource(url);
    if (!response.ok) throw new Error(`${url} has status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (listeners.has(id)) await resources.set(`${id} ${url}`, bytes);
    return bytes;
  }

  async function downloadPack(definition: PackDefinition, listener: PackListener): Promise<void> {
    const { id, styleUrl } = definition;
    const styleBytes = await storeResource(id, styleUrl);
    const urls = listPackResources(
      JSON.parse(new TextDecoder().decode(styleBytes)) as PackStyle,
      definition,
    );
    const status: PackStatus = {
      isComplete: false,
      completedResourceCount: 1,
      requiredResourceCount: urls.length + 1,
      sizeBytes: styleBytes.length,
    };

    async function runWorker(): Promise<void> {
      for (let url = urls.pop(); url; url = urls.pop()) {
        const sizeBytes = await measureCompressedBytes(await storeResource(id, url));
        if (listeners.get(id) !== listener) return;
        status.sizeBytes += sizeBytes;
        status.isComplete = ++status.completedResourceCount === status.requiredResourceCount;
        if (status.isComplete || status.completedResourceCount % RESOURCES_PER_STATUS === 0)
          listener.onStatus({ ...status });
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));
  }

  return {
    resources,
    getActivePackIds: () => [...listeners.keys()],
    async listPackIds() {
      return [...new Set([...(await resources.keys())].map((key) => key.split(' ')[0]))];
    },
    startDownload(definition: PackDefinition, listener: PackListener) {
      listeners.set(definition.id, listener);
      downloadPack(definition, listener).catch(listener.onRequestFailed);
      return Promise.resolve();
    },
    pauseDownload: (id: string) => Promise.resolve(void listeners.delete(id)),
    async deletePack(id: string) {
      listeners.delete(id);
      const keys = [...(await resources.keys())].filter((key) => key.startsWith(`${id} `));
      await Promise.all(keys.map((key) => resources.delete(key)));
    },
    /** Returns what any pack holds for `url`. */
    async readResource(url: string): Promise<Uint8Array | undefined> {
      const key = [...(await resources.keys())].find((candidate) => candidate.endsWith(` ${url}`));
      return key === undefined ? undefined : resources.get(key);
    },
  };
}

/** MapLibre Native deflates what it stores, and reports that size. */
async function measureCompressedBytes(bytes: Uint8Array): Promise<number> {
  if (bytes.length === 0) return 0;
  const stream = new Blob([bytes.slice()]).stream().pipeThrough(new CompressionStream('deflate'));
  return Math.min(bytes.length, (await new Response(stream).arrayBuffer()).byteLength);
}
