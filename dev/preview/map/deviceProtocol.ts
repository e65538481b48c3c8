import { addProtocol } from 'maplibre-gl';
import type { PreviewServices } from '../services/createPreviewServices';

const PROTOCOL = 'device';

export function toDeviceUrl(url: string): string {
  return `${PROTOCOL}://${url}`;
}

/** Loads map resources as the phone does: from the network, or offline from the downloaded packs. */
export function registerDeviceProtocol({
  connectivity,
  mapRequests,
  offlinePacks,
}: PreviewServices): void {
  async function fetchResource(url: string, signal: AbortSignal): Promise<Response> {
    if (connectivity.getState())
      return fetch(url, { signal, headers: mapRequests.getHeaders(url) });
    const bytes = await offlinePacks.readResource(url);
    return bytes ? new Response(bytes.slice()) : new Response(null, { status: 404 });
  }

  addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
    const response = await fetchResource(url.slice(toDeviceUrl('').length), signal);
    const { ok, status } = response;
    if (!ok) throw Object.assign(new Error(`${url} responded with status ${status}`), { status });
    return {
      data: type === 'json' ? ((await response.json()) as object) : await response.arrayBuffer(),
    };
  });
}
