import type { Request, Response } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { HttpError } from './httpError';

/** No client reads this status. Being below 500 keeps it out of the log. */
const CONNECTION_CLOSED = new HttpError(499, 'abandoned', 'The client closed the connection');

/** The client that waits for a result. */
export interface Requester {
  clientId: string;
  /** Aborts when no client waits any more. */
  signal: AbortSignal;
}

/** Identifies a client by its address, or by its IPv6 network. Some proxies append the port. */
export function getClientId({ ip = '' }: Request): string {
  return ipKeyGenerator(ip.replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2'));
}

export function createRequester(request: Request, response: Response): Requester {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort(CONNECTION_CLOSED);
  });
  return { clientId: getClientId(request), signal: controller.signal };
}
