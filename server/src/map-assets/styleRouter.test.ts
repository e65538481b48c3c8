import { TILE_SETS } from '@forcella/core/api/tileSets';
import { createMapStyle } from '@forcella/core/map-style/createMapStyle';
import { getOfflineStyleUrl } from '@forcella/core/map-style/offlineStyle';
import { createRasterSource } from '@forcella/core/map-style/sources';
import express from 'express';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createStyleRouter } from './styleRouter';

const PREMIUM_MAP = { id: 'austria', bounds: [9, 46, 17, 49], minZoom: 8, maxZoom: 15 };
const app = express().use(createStyleRouter([PREMIUM_MAP]));

describe('GET /styles', () => {
  it('serves the style that the app builds', async () => {
    const response = await request(app).get('/styles/mtb.json?colorScheme=dark&language=it');
    const serverUrl = new URL(response.request.url).origin;
    expect(response.body).toEqual(
      createMapStyle({
        serverUrl,
        baseMap: 'mtb',
        colorScheme: 'dark',
        language: 'it',
        units: 'metric',
      }),
    );
  });

  it('gives an offline pack the tile URLs that the app requests, also behind a proxy', async () => {
    const serverUrl = 'https://maps.example/forcella';
    const path = getOfflineStyleUrl(serverUrl, ['slope', 'austria']).slice(serverUrl.length);
    const { sources } = createMapStyle({
      serverUrl,
      baseMap: PREMIUM_MAP,
      colorScheme: 'dark',
      language: 'de',
      units: 'metric',
    });
    expect((await request(app).get(path)).body.sources).toEqual({
      ...sources,
      slope: createRasterSource(serverUrl, TILE_SETS.slope),
    });
  });

  it.each([
    ['france.json', 404],
    ['hiking.json?layers=france', 404],
    ['satellite.json', 400],
    ['hiking.json?layers=shadow', 400],
    ['hiking.json?colorScheme=sepia', 400],
    ['hiking.json?serverUrl=maps', 400],
  ])('responds to %s with status %i', async (path, expected) => {
    expect((await request(app).get(`/styles/${path}`)).status).toBe(expected);
  });
});
