import { generateKeyPairSync, sign } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createAppStoreProof,
  createAppStoreSigners,
  createSigner,
} from '@forcella/test/builders/appStoreProof';
import { createTestApp } from '@forcella/test/builders/serverApp';
import { createTemporaryDirectory } from '@forcella/test/builders/temporaryDirectory';
import { decodeJwt, UnsecuredJWT } from 'jose';
import request from 'supertest';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTokenSecret, issueToken, loadTokenSecret } from './premiumToken';
import { readRevokedPurchaseIds } from './revokedPurchases';

const TILE_PATH = '/tiles/premium/austria/12/2178/1448';
const MAP = {
  id: 'austria',
  name: 'Map',
  attribution: '©',
  bounds: [9, 46, 17, 49],
  minZoom: 8,
  maxZoom: 15,
};

const apple = await createAppStoreSigners();
const forger = await createAppStoreSigners();
const playKeys = generateKeyPairSync('rsa', { modulusLength: 1024 });
const premium = {
  maps: [
    {
      map: MAP,
      tileSource: { contentType: 'image/png', getTile: async () => Buffer.from('tile') },
    },
  ],
  tokenSecret: createTokenSecret(),
  appleRootFingerprint: apple.root.fingerprint,
  playLicenseKey: playKeys.publicKey,
};
const app = createTestApp({ premium });

function createPlayProof(overrides = {}) {
  const data = JSON.stringify({
    packageName: 'app.forcella',
    productId: 'app.forcella.pro',
    purchaseState: 0,
    ...overrides,
  });
  const signature = sign('sha1', Buffer.from(data), playKeys.privateKey).toString('base64');
  return { store: 'googlePlay', data, signature };
}

const postProof = (proof, server = app) => request(server).post('/premium-token').send(proof);
const requestToken = async () => (await postProof(createPlayProof())).body.token;
const requestTile = (token) => request(app).get(TILE_PATH).auth(token, { type: 'bearer' });

beforeEach(() => void vi.setSystemTime('2020-06-02'));
afterEach(() => vi.useRealTimers());

describe('POST /premium-token', () => {
  it.each([
    ['the App Store', () => createAppStoreProof(apple.leaf)],
    ['Google Play', () => createPlayProof()],
  ])('unlocks the tiles for a purchase on %s', async (_store, createProof) => {
    const { body } = await postProof(await createProof());
    expect((await requestTile(body.token)).status).toBe(200);
  });

  it('puts nothing but the expiry into a token', async () => {
    expect(Object.keys(decodeJwt(await requestToken()))).toEqual(['exp']);
  });

  it.each([
    ['of another app', { bundleId: 'app.other' }],
    ['of another product', { productId: 'app.forcella.tip' }],
    ['that was refunded', { revocationDate: 1 }],
    ['that has expired', { expiresDate: 1 }],
    ['signed after its certificate expired', { signedDate: Date.parse('2022-01-01') }],
  ])('refuses an App Store transaction %s', async (_problem, overrides) => {
    expect((await postProof(await createAppStoreProof(apple.leaf, overrides))).status).toBe(403);
  });

  it.each([
    ['a chain to another root', () => forger.leaf],
    [
      "a foreign chain that ends in Apple's root",
      () => ({ ...forger.leaf, x5c: forger.leaf.x5c.with(2, apple.root.x5c[0]) }),
    ],
    [
      "a foreign leaf in Apple's chain",
      () => ({ ...forger.leaf, x5c: apple.leaf.x5c.with(0, forger.leaf.x5c[0]) }),
    ],
    ["Apple's chain and another key", () => ({ ...forger.leaf, x5c: apple.leaf.x5c })],
    [
      "a developer's certificate from Apple",
      () => createSigner('Developer', { issuer: apple.intermediate }),
    ],
    ['no chain', () => ({ ...apple.leaf, x5c: undefined })],
  ])('refuses a transaction signed with %s', async (_problem, getSigner) => {
    expect((await postProof(await createAppStoreProof(await getSigner()))).status).toBe(403);
  });

  it.each([
    ['of another app', createPlayProof({ packageName: 'app.other' })],
    ['of another product', createPlayProof({ productId: 'app.forcella.tip' })],
    ['that is pending', createPlayProof({ purchaseState: 4 })],
    [
      'with changed data',
      { ...createPlayProof({ purchaseState: 4 }), data: createPlayProof().data },
    ],
    ['with no signature', { ...createPlayProof(), signature: '' }],
  ])('refuses a Play purchase %s', async (_problem, proof) => {
    expect((await postProof(proof)).status).toBe(403);
  });

  it.each([
    ['Production', '2021-06-01', 200],
    ['Production', '2021-07-15', 403],
    ['Sandbox', '2020-06-20', 200],
    ['Sandbox', '2020-07-15', 403],
  ])('answers a %s transaction of June 2020 on %s with %i', async (environment, date, status) => {
    vi.setSystemTime(date);
    const proof = await createAppStoreProof(apple.leaf, { environment });
    expect((await postProof(proof)).status).toBe(status);
  });

  it.each([
    ['originalTransactionId', '2000000000000007', (ids) => createAppStoreProof(apple.leaf, ids)],
    ['orderId', 'GPA.1234-5678-9012-34567', createPlayProof],
    ['purchaseToken', 'abc.AO-J1O_x', createPlayProof],
  ])(
    'refuses only the purchase whose %s the operator has listed',
    async (field, id, createProof) => {
      const directory = await createTemporaryDirectory();
      const listRevokedPurchaseIds = () => readRevokedPurchaseIds(directory);
      const server = createTestApp({ premium: { ...premium, listRevokedPurchaseIds } });
      const getStatus = async (purchaseId) =>
        (await postProof(await createProof({ [field]: purchaseId }), server)).status;
      expect(await getStatus(id)).toBe(200);

      await writeFile(join(directory, 'revoked-purchases.txt'), `\uFEFF${id} \r\nother\r\n`);

      expect([await getStatus(id), await getStatus(`${id}0`)]).toEqual([403, 200]);
    },
  );

  it('refuses every Play purchase while the server has no key', async () => {
    const server = createTestApp({ premium: { ...premium, playLicenseKey: undefined } });
    expect((await postProof(createPlayProof(), server)).status).toBe(403);
  });
});

describe('a premium tile', () => {
  it.each(['get', 'head'])('answers %s without a token with an uncacheable 401', async (method) => {
    expect(await request(app)[method](TILE_PATH)).toMatchObject({
      status: 401,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it.each([
    ['a token of another server', async () => (await issueToken(createTokenSecret())).token],
    ['an unsigned token', () => new UnsecuredJWT().setExpirationTime('1h').encode()],
  ])('answers %s with 401', async (_problem, createToken) => {
    expect((await requestTile(await createToken())).status).toBe(401);
  });

  it('answers a token that is over an hour old with 401', async () => {
    const token = await requestToken();
    vi.setSystemTime(Date.now() + 3_601_000);
    expect((await requestTile(token)).status).toBe(401);
  });

  it('stays out of shared caches, and usable in an offline pack once stale', async () => {
    const { headers } = await requestTile(await requestToken());
    expect(headers['cache-control']).toMatch(/^private, max-age=\d+(?!.*must-revalidate)/);
  });
});

it('gives processes that start together the same token secret', async () => {
  const directory = await createTemporaryDirectory();
  const [first, second] = await Promise.all([directory, directory].map(loadTokenSecret));
  expect(first).toEqual(second);
});
