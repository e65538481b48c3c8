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

export function createRequester({ ip = '' }: Request, response: Response): Requester {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) controller.abort(CONNECTION_CLOSED);
  });
  return { clientId: ipKeyGenerator(ip), signal: controller.signal };
}
