import type { z } from 'zod';
import type { Services } from '../services/services';

const REQUEST_TIMEOUT_MS = 10_000;
/** Android sends five requests to a host at a time. A further one would time out in its queue. */
export const MAX_CONCURRENT_REQUESTS = 5;

/** The server answered with an error status. Any other rejection means that no usable answer came. */
export class HttpStatusError extends Error {
  readonly status: number;
  /** The response's JSON, or `null` when it had none. */
  readonly body: unknown;
  /** The `Retry-After` header, with which an overloaded server defers a request. Otherwise 0. */
  readonly retryAfterSec: number;

  constructor(status: number, body: unknown, headers?: Headers) {
    super(`The server responded with status ${status}`);
    this.status = status;
    this.body = body;
    this.retryAfterSec = Number(headers?.get('Retry-After')) || 0;
  }
}

/** A captive portal or a proxy answers every request with its login page and status 200. */
class LoginPageError extends Error {}

/** Every call rejects after 10 s, when `signal` aborts, and on a response that fails its schema. */
export interface HttpClient {
  getJson: <Value>(path: string, schema: z.ZodType<Value>, signal?: AbortSignal) => Promise<Value>;
  postJson: <Value>(
    path: string,
    body: unknown,
    schema: z.ZodType<Value>,
    signal?: AbortSignal,
  ) => Promise<Value>;
  getBytes: (path: string) => Promise<Uint8Array>;
  /** Returns the transfer size, from a HEAD request. */
  getContentLength: (path: string, headers?: Record<string, string>) => Promise<number>;
}

export function createHttpClient({
  config,
  fetch,
}: Pick<Services, 'config' | 'fetch'>): HttpClient {
  async function sendRequest<Value>(
    path: string,
    init: RequestInit,
    readBody: (response: Response) => Promise<Value>,
  ): Promise<Value> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    if (init.signal?.aborted) abortRequest();
    init.signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(config.serverUrl + path, { ...init, signal: controller.signal });
      if (!response.ok) {
        // eslint-disable-next-line no-restricted-syntax -- A proxy's error page has no JSON body.
        const body: unknown = await response.json().catch(() => null);
        throw new HttpStatusError(response.status, body, response.headers);
      }
      if (response.headers.get('Content-Type')?.startsWith('text/html'))
        throw new LoginPageError(`The response to ${path} has Content-Type text/html`);
      return await readBody(response);
    } finally {
      clearTimeout(timer);
      init.signal?.removeEventListener('abort', abortRequest);
    }
  }

  function requestJson<Value>(
    path: string,
    init: RequestInit,
    schema: z.ZodType<Value>,
  ): Promise<Value> {
    return sendRequest(path, init, async (response) => schema.parse(await response.json()));
  }

  return {
    getJson: (path, schema, signal) => requestJson(path, { signal }, schema),
    postJson: (path, body, schema, signal) =>
      requestJson(
        path,
        {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
          signal,
        },
        schema,
      ),
    getContentLength: (path, headers) =>
      sendRequest(path, { method: 'HEAD', headers }, (response) =>
        Promise.resolve(Number(response.headers.get('Content-Length'))),
      ),
    getBytes: (path) =>
      sendRequest(path, {}, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
