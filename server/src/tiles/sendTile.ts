import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { TileSet } from '@forcella/core/api/tileSets';
import type { TileAddress } from '@forcella/core/geometry/tiles';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { CACHE_CONTROL } from '../http/cacheControl';
import { HttpError } from '../http/httpError';
import { parseRequest } from '../http/parseRequest';
import { createRequester } from '../http/requester';
import type { TileSource } from './tileSource';

const decompress = promisify(gunzip);

const indexSchema = z
  .string()
  .regex(/^\d{1,7}$/, 'must be a non-negative integer')
  .transform(Number);
const addressSchema = z.object({ z: indexSchema, x: indexSchema, y: indexSchema });

function checkRange(name: string, value: number, min: number, max: number): void {
  if (value >= min && value <= max) return;
  const message = `${name} must be from ${min} to ${max}, received ${value}`;
  throw new HttpError(400, 'invalidRequest', message);
}

function parseTileAddress(parameters: unknown, { minZoom, maxZoom }: TileSet): TileAddress {
  const address = parseRequest(addressSchema, parameters);
  checkRange('z', address.z, minZoom, maxZoom);
  checkRange('x', address.x, 0, 2 ** address.z - 1);
  checkRange('y', address.y, 0, 2 ** address.z - 1);
  return address;
}

export function getRoutePath({ path }: TileSet): string {
  return path.replace('{z}/{x}/{y}', ':z/:x/:y');
}

/**
 * Answers a request whose route has `:z/:x/:y`. An empty tile is a cacheable 204, which MapLibre
 * Native stores in an offline pack as a finished resource.
 */
export async function sendTile(
  request: Request,
  response: Response,
  tileSet: TileSet,
  source: TileSource,
  cacheControl: string = CACHE_CONTROL.mapData,
): Promise<void> {
  const address = parseTileAddress(request.params, tileSet);
  let tile = await source.getTile(address, createRequester(request, response));
  response.set('Cache-Control', cacheControl);
  if (tile === null) {
    response.status(204).end();
    return;
  }
  if (source.contentEncoding) {
    response.vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip');
    else tile = await decompress(tile);
  }
  response.type(source.contentType).send(Buffer.from(tile.buffer, tile.byteOffset, tile.length));
}
