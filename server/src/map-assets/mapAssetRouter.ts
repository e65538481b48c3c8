import { FONT_STACKS, SPRITE_PATH } from '@forcella/core/map-style/mapAssets';
import compression from 'compression';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { CACHE_CONTROL } from '../http/cacheControl';
import { parseRequest } from '../http/parseRequest';
import { GLYPHS_PER_RANGE, renderGlyphs } from './glyphs';
import { createSpriteIndex, renderSpriteSheet } from './sprite';

const MAX_CODE_POINT = 0x10ffff;
/** fontnik's limit. MapLibre GL JS also asks for the ranges above it, for an emoji in a label. */
const MAX_RENDERED_CODE_POINT = 0xffff;
/** More than all glyph ranges and sprite sheets together. */
const MAX_CACHED_ASSETS = 1024;
const PIXEL_RATIO_BY_SUFFIX = { '': 1, '@2x': 2 };

const codePointSchema = z
  .string()
  .regex(/^\d+$/)
  .transform(Number)
  .pipe(z.number().max(MAX_CODE_POINT));
const glyphRequestSchema = z
  .object({
    font: z.enum(Object.values(FONT_STACKS).flat()),
    start: codePointSchema,
    end: codePointSchema,
  })
  .refine(
    ({ start, end }) => start % GLYPHS_PER_RANGE === 0 && end === start + GLYPHS_PER_RANGE - 1,
    {
      path: ['range'],
      error: `must be an aligned block of ${GLYPHS_PER_RANGE} code points`,
    },
  );

// The default filter skips protocol buffers.
const compressGlyphs = compression({ filter: () => true });

// Shared by all routers of the process, since no asset depends on the imported data.
const assetCache = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  max: MAX_CACHED_ASSETS,
  fetchMethod: (_key, _staleAsset, { context: renderAsset }) => renderAsset(),
});

/** Serves the glyphs and the sprite. Each is rendered on its first request. */
export function createMapAssetRouter(): Router {
  const router = Router();

  router.get('/glyphs/:font/:start-:end.pbf', compressGlyphs, async (request, response) => {
    const { font, start } = parseRequest(glyphRequestSchema, request.params);
    // An empty message is a range with no glyphs.
    const glyphs =
      start > MAX_RENDERED_CODE_POINT
        ? Buffer.alloc(0)
        : await assetCache.forceFetch(`${font}/${start}`, {
            context: () => renderGlyphs(font, start),
          });
    response
      .set('Cache-Control', CACHE_CONTROL.mapData)
      .type('application/x-protobuf')
      .send(glyphs);
  });

  for (const [suffix, pixelRatio] of Object.entries(PIXEL_RATIO_BY_SUFFIX)) {
    const path = `${SPRITE_PATH}${suffix}`;
    router.get(`${path}.json`, (_request, response) => {
      response.set('Cache-Control', CACHE_CONTROL.mapData).json(createSpriteIndex(pixelRatio));
    });
    router.get(`${path}.png`, async (_request, response) => {
      const sheet = await assetCache.forceFetch(path, {
        context: () => renderSpriteSheet(pixelRatio),
      });
      response.set('Cache-Control', CACHE_CONTROL.mapData).type('png').send(sheet);
    });
  }

  return router;
}
