import { getShadowTileSet, getTilePath, TILE_SETS } from '@forcella/core/api/tileSets';
import { createTestApp } from '@forcella/test/builders/serverApp';
import request from 'supertest';
import { describe, expect, it } from 'vitest';

const ADDRESS = { z: 12, x: 2178, y: 1448 };
const TIMESTAMP_MS = Date.parse('2027-03-15T07:00Z');

const createTextSource = (text) => ({
  contentType: 'text/plain',
  getTile: async () => Buffer.from(text),
});
const app = createTestApp({
  terrainOverlays: {
    slope: createTextSource('slope'),
    getShadowSource: (timestampMs) => createTextSource(`shadow ${timestampMs}`),
  },
});

describe('GET /terrain', () => {
  it.each([
    [getTilePath(TILE_SETS.slope, ADDRESS), 'slope'],
    ['/terrain/12/2178/1448', 'slope'],
    [getTilePath(getShadowTileSet(TIMESTAMP_MS), ADDRESS), `shadow ${TIMESTAMP_MS}`],
    [
      '/terrain/12/2178/1448?layer=shadow&time=2027-03-15T08:00:00%2B01:00',
      `shadow ${TIMESTAMP_MS}`,
    ],
  ])('answers %s from the right source', async (path, expectedText) => {
    expect((await request(app).get(path)).text).toBe(expectedText);
  });

  it.each([
    ['an unknown layer', '/terrain/12/1/1?layer=aspect'],
    ['a shadow with no time', '/terrain/12/1/1?layer=shadow'],
    ['a time with no offset', '/terrain/12/1/1?layer=shadow&time=2027-03-15T08:00:00'],
    ['a date that does not exist', '/terrain/12/1/1?layer=shadow&time=2027-02-30T08:00:00Z'],
    ['a zoom that would cover a continent', '/terrain/3/1/1?layer=slope'],
  ])('refuses %s', async (_problem, path) => {
    expect((await request(app).get(path)).status).toBe(400);
  });
});
