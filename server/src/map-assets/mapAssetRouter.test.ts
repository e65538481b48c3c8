import { FONT_STACKS } from '@forcella/core/map-style/mapAssets';
import express from 'express';
import sharp from 'sharp';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createMapAssetRouter } from './mapAssetRouter';

const app = express().use(createMapAssetRouter());

describe('GET /glyphs', () => {
  it.each(Object.values(FONT_STACKS).flat())('serves the Latin glyphs of %s', async (font) => {
    const response = await request(app).get(`/glyphs/${font}/0-255.pbf`).responseType('blob');
    expect(response.body.length).toBeGreaterThan(50_000);
  });

  it('compresses glyphs', async () => {
    const response = await request(app).get('/glyphs/NotoSans-Bold/0-255.pbf');
    expect(response.headers['content-encoding']).toBe('gzip');
  });

  // After a failed range, MapLibre Native never lays out the symbols of the tile that needs it.
  it.each([
    ['its high surrogate, for MapLibre Native', '🏔'.charCodeAt(0)],
    ['its low surrogate, for MapLibre Native', '🏔'.charCodeAt(1)],
    ['its code point, for MapLibre GL JS', '🏔'.codePointAt(0)],
  ])("serves an emoji's range by %s", async (_title, code) => {
    const start = code - (code % 256);
    const response = await request(app).get(`/glyphs/NotoSans-Bold/${start}-${start + 255}.pbf`);
    expect(response.status).toBe(200);
  });

  it.each([
    'Arial/0-255',
    'NotoSans-Bold/1-256',
    'NotoSans-Bold/0-65535',
    'NotoSans-Bold/1114112-1114367',
  ])('refuses %s', async (path) => {
    expect((await request(app).get(`/glyphs/${path}.pbf`)).status).toBe(400);
  });
});

describe.each([
  ['', 1],
  ['@2x', 2],
])('GET /sprites/map%s', (suffix, pixelRatio) => {
  it('scales the images by the pixel ratio', async () => {
    const { body: index } = await request(app).get(`/sprites/map${suffix}.json`);
    expect(index['position-heading']).toMatchObject({ width: 72 * pixelRatio, pixelRatio });
  });

  it('has visible pixels for every image in the index', async () => {
    const { body: index } = await request(app).get(`/sprites/map${suffix}.json`);
    const { body: sheet } = await request(app).get(`/sprites/map${suffix}.png`);
    for (const [name, { x: left, y: top, width, height }] of Object.entries(index)) {
      const alpha = await sharp(sheet)
        .extract({ left, top, width, height })
        .extractChannel('alpha')
        .raw()
        .toBuffer();
      expect(alpha.some(Boolean), name).toBe(true);
    }
  });
});
