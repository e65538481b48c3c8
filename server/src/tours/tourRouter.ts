import { languageParameterSchema } from '@forcella/core/api/queryParameters';
import { tourQuerySchema } from '@forcella/core/api/tourQuery';
import { tourIdSchema } from '@forcella/core/api/tours';
import { Router } from 'express';
import { z } from 'zod';
import { CACHE_CONTROL } from '../http/cacheControl';
import { HttpError } from '../http/httpError';
import { parseRequest } from '../http/parseRequest';
import type { TourRepository } from './tourRepository';

const tourRequestSchema = z.object({ id: tourIdSchema, lang: languageParameterSchema });

export function createTourRouter(tourRepository: TourRepository): Router {
  const router = Router();

  router.get('/tours', async (request, response) => {
    const query = parseRequest(tourQuerySchema, request.query);
    const page = await tourRepository.searchTours(query);
    const { text, near, bounds, via } = query.filters;
    const cacheControl =
      text || near || bounds || via ? CACHE_CONTROL.never : CACHE_CONTROL.shortLived;
    response.set('Cache-Control', cacheControl).json(page);
  });

  router.get('/tours/:id', async (request, response) => {
    const { id, lang } = parseRequest(tourRequestSchema, { ...request.query, ...request.params });
    const tour = await tourRepository.findTour(id, lang);
    if (!tour) throw new HttpError(404, 'notFound', `No tour has the id ${id}`);
    response.set('Cache-Control', CACHE_CONTROL.shortLived).json(tour);
  });

  return router;
}
