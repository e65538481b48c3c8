import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PremiumToken } from '@forcella/core/api/premiumAccess';
import { jwtVerify, SignJWT } from 'jose';
import { getErrorCode } from '../errors/getErrorCode';

const LIFETIME_SEC = 3600;
const ALGORITHM = 'HS256';
const SECRET_BYTE_COUNT = 32;

export function createTokenSecret(): Uint8Array {
  return randomBytes(SECRET_BYTE_COUNT);
}

/** A link is atomic and never replaces a file, so processes that start together get one secret. */
async function createSecretFile(path: string): Promise<void> {
  const temporaryPath = `${path}.${randomUUID()}`;
  await writeFile(temporaryPath, createTokenSecret(), { mode: 0o600, flush: true });
  try {
    await link(temporaryPath, path);
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') throw error;
  } finally {
    await rm(temporaryPath);
  }
}

/** Resolves to the secret that all processes on `dataDirectory` share. The first one creates it. */
export async function loadTokenSecret(dataDirectory: string): Promise<Uint8Array> {
  const path = join(dataDirectory, 'premium-token.key');
  if (!existsSync(path)) await createSecretFile(path);
  const secret = await readFile(path);
  if (secret.length < SECRET_BYTE_COUNT) {
    throw new Error(
      `${path} must hold ${SECRET_BYTE_COUNT} bytes, found ${secret.length}: delete it`,
    );
  }
  return secret;
}

/** A token holds its expiry and nothing about the purchase. */
export async function issueToken(secret: Uint8Array): Promise<PremiumToken> {
  const token = await new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(`${LIFETIME_SEC}s`)
    .sign(secret);
  return { token, expiresInSec: LIFETIME_SEC };
}

/** Rejects for a forged or expired `token`. */
export async function verifyToken(token: string, secret: Uint8Array): Promise<void> {
  await jwtVerify(token, secret, { algorithms: [ALGORITHM], requiredClaims: ['exp'] });
}
