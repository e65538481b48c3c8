import type { ApiErrorBody } from '@forcella/core/api/apiError';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';
import { redactError } from '../errors/redactError';
import { CACHE_CONTROL } from './cacheControl';
import { HttpError } from './httpError';

const RETRY_AFTER_SEC = 2;

/** What Express and its body parser throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });
const routeSchema = z.object({ path: z.string() });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError) {
    const { status, message } = clientError;
    return new HttpError(status, status === 413 ? 'requestTooLarge' : 'invalidRequest', message);
  }
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'unavailable', 'The database is unavailable')
    : new HttpError(500, 'internal', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const httpError = convertToHttpError(error);
    const { status, code, message, details } = httpError;
    if (status >= 500) {
      // The route pattern, unlike the URL, holds nothing about the user.
      const route = routeSchema.safeParse(request.route).data?.path;
      logger.error({ route, status, error: redactError(error) }, 'Request failed');
    }
    if (response.headersSent) {
      next(httpError);
      return;
    }
    if (status === 503) response.set('Retry-After', String(RETRY_AFTER_SEC));
    const body: ApiErrorBody = { error: { code, message, ...details } };
    response.status(status).type('json').set('Cache-Control', CACHE_CONTROL.never).json(body);
  };
}
