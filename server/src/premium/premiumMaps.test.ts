import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTestApp } from '@forcella/test/builders/serverApp';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { loadPremiumMaps } from './premiumMaps';
import { createTokenSecret, issueToken } from './premiumToken';

const tokenSecret = createTokenSecret();
const { token } = await issueToken(tokenSecret);

const MAP = {
  name: 'National map',
  attribution: '© Survey',
  bounds: [6, 45, 11, 48],
  minZoom: 8,
  maxZoom: 9,
};

async function serveAustrianMap(overrides = {}) {
  const directory = await createTemporaryDirectory();
  await mkdir(join(directory, 'austria/9/268'), { recursive: true });
  await writeFile(join(directory, 'austria/9/268/180.webp'), Buffer.alloc(100));
  await writeFile(
    join(directory, 'austria/metadata.json'),
    JSON.stringify({ ...MAP, format: 'webp', ...overrides }),
  );
  return request(
    createTestApp({ premium: { maps: await loadPremiumMaps(directory), tokenSecret } }),
  );
}

describe('premium maps', () => {
  it('lists only the installed maps', async () => {
    const { body } = await (await serveAustrianMap()).get('/info');
    expect(body.premiumMaps).toEqual([{ id: 'austria', ...MAP }]);
  });

  it.each([
    ['austria/9/268/180', 200],
    ['austria/9/1/1', 204],
    ['austria/10/1/1', 400],
    ['france/9/268/180', 404],
  ])('answers the tile %s with %i', async (path, expectedStatus) => {
    const { status } = await (
      await serveAustrianMap()
    )
      .get(`/tiles/premium/${path}`)
      .auth(token, { type: 'bearer' });
    expect(status).toBe(expectedStatus);
  });

  it('names the map and the field of invalid metadata', async () => {
    await expect(serveAustrianMap({ attribution: '' })).rejects.toThrow(/"austria".*attribution/);
  });

  it('rejects a map with no tile of its format', async () => {
    await expect(serveAustrianMap({ format: 'png' })).rejects.toThrow('holds no <x>/<y>.png tile');
  });
});
