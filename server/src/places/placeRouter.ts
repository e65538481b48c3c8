import { placeQuerySchema } from '@forcella/core/api/places';
import { Router } from 'express';
import { CACHE_CONTROL } from '../http/cacheControl';
import { parseRequest } from '../http/parseRequest';
import type { PlaceRepository } from './placeRepository';

export function createPlaceRouter(placeRepository: PlaceRepository): Router {
  return Router().get('/places', async (request, response) => {
    const places = await placeRepository.searchPlaces(
      parseRequest(placeQuerySchema, request.query),
    );
    response.set('Cache-Control', CACHE_CONTROL.never).json({ places });
  });
}
