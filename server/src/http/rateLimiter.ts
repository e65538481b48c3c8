import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { HttpError } from './httpError';
import { getClientId } from './requester';

const WINDOW_MS = 60_000;

/** Requests per minute from one client address. */
export interface RateLimits {
  /** Searches and routing. */
  queriesPerMinute: number;
  /** All requests. An offline download sends some hundred per second. */
  requestsPerMinute: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  queriesPerMinute: 1200,
  requestsPerMinute: 60_000,
};

export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: limitPerMinute,
    keyGenerator: getClientId,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // The library's configuration checks print client addresses.
    validate: false,
    handler: (_request, _response, next) => {
      next(new HttpError(429, 'rateLimited', `More than ${limitPerMinute} requests per minute`));
    },
  });
}
