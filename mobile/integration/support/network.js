import { phone } from '../../jest/nativeModules';

/** `SERVER_URL` of .env.test. */
const CONFIGURED_ORIGIN = 'https://forcella.example';

const nodeFetch = globalThis.fetch;
let fakeServerUrl;

export const NETWORK_FAULTS = {
  timeout: () => new Promise(() => {}),
  connectionRefused: () => Promise.reject(new TypeError('Network request failed')),
  captivePortal: async () =>
    new Response('<html>Hotel Wi-Fi</html>', { headers: { 'Content-Type': 'text/html' } }),
};

/** Sends a request for the configured server to the fake server, and buffers the response. */
export async function requestFakeServer(url, { method, headers, body } = {}) {
  if (!url.startsWith(`${CONFIGURED_ORIGIN}/`))
    throw new Error(`url must start with ${CONFIGURED_ORIGIN}, received ${url}`);
  fakeServerUrl ??= nodeFetch(process.env.FAKE_SERVER_LAUNCHER_URL).then((reply) => reply.text());
  const response = await nodeFetch(url.replace(CONFIGURED_ORIGIN, await fakeServerUrl), {
    method,
    body,
    // The server could close an idle connection just as a slow test reuses it.
    headers: { ...headers, Connection: 'close' },
  });
  const bytes = await response.arrayBuffer();
  return new Response(bytes.byteLength > 0 ? bytes : null, response);
}

/** The phone's network. Responses arrive in the order of their requests, whatever the CPU load. */
export function createNetwork() {
  const requestedUrls = [];
  let fault = null;
  let lastResponse = null;

  function sendRequest(url, init) {
    if (!phone.isConnected) return NETWORK_FAULTS.connectionRefused();
    requestedUrls.push(url);
    if (fault?.urlPattern.test(url)) return fault.createResponse();
    lastResponse = Promise.all([requestFakeServer(url, init), lastResponse]).then(
      ([response]) => response,
    );
    return lastResponse;
  }

  return {
    requestedUrls,
    fetch: (url, init = {}) =>
      new Promise((resolve, reject) => {
        const handleAbort = () => reject(new DOMException('Aborted', 'AbortError'));
        if (init.signal?.aborted) return handleAbort();
        init.signal?.addEventListener('abort', handleAbort);
        sendRequest(url, init).then(resolve, reject);
      }),
    /** `createResponse` is one of `NETWORK_FAULTS`. */
    setFault: (urlPattern, createResponse) => void (fault = { urlPattern, createResponse }),
    clearFault: () => void (fault = null),
    /** Resolves to whether the server has responded since the previous call. */
    async waitForResponses() {
      const awaitedResponse = lastResponse;
      await awaitedResponse;
      if (lastResponse === awaitedResponse) lastResponse = null;
      return awaitedResponse !== null;
    },
  };
}

/** Sends a GET request to the fake server, or with `body` a POST request. */
export async function requestJson(path, body) {
  const response = await requestFakeServer(CONFIGURED_ORIGIN + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}
