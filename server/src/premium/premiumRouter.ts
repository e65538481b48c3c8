import { PREMIUM_TOKEN_PATH, purchaseProofSchema } from '@forcella/core/api/premiumAccess';
import { getPremiumTileSet } from '@forcella/core/api/serverInfo';
import { Router, type Request, type Response } from 'express';
import { getErrorMessage } from '../errors/getErrorMessage';
import { CACHE_CONTROL } from '../http/cacheControl';
import { HttpError } from '../http/httpError';
import { parseRequest } from '../http/parseRequest';
import { getRoutePath, sendTile } from '../tiles/sendTile';
import type { PremiumMapSource } from './premiumMaps';
import { issueToken, verifyToken } from './premiumToken';
import { verifyProof, type StoreKeys } from './verifyProof';

/** The licensed maps, and the keys that guard them. */
export interface Premium extends StoreKeys {
  maps: readonly PremiumMapSource[];
  tokenSecret: Uint8Array;
  /** Called for each proof, so that a change needs no restart. */
  listRevokedPurchaseIds?: () => Promise<string[]>;
}

export function createPremiumRouter({
  maps,
  tokenSecret,
  listRevokedPurchaseIds,
  ...storeKeys
}: Premium): Router {
  const router = Router();

  async function requireToken(request: Request, response: Response): Promise<void> {
    const token = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    await verifyToken(token, tokenSecret).catch((error: unknown) => {
      response.set('WWW-Authenticate', 'Bearer');
      const message = `Authorization must hold a token from POST ${PREMIUM_TOKEN_PATH}`;
      throw new HttpError(401, 'invalidToken', `${message}: ${getErrorMessage(error)}`);
    });
  }

  router.post(PREMIUM_TOKEN_PATH, async (request, response) => {
    const proof = parseRequest(purchaseProofSchema, request.body);
    const revokedPurchaseIds = (await listRevokedPurchaseIds?.()) ?? [];
    await verifyProof(proof, storeKeys, revokedPurchaseIds).catch((error: unknown) => {
      throw new HttpError(403, 'invalidProof', getErrorMessage(error));
    });
    response.set('Cache-Control', CACHE_CONTROL.never).json(await issueToken(tokenSecret));
  });

  for (const { map, tileSource } of maps) {
    const tileSet = getPremiumTileSet(map);
    router.get(getRoutePath(tileSet), async (request, response) => {
      await requireToken(request, response);
      await sendTile(request, response, tileSet, tileSource, CACHE_CONTROL.licensed);
    });
  }
  return router;
}
