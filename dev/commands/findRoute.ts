// Usage: SERVER_URL=... npm run find-route -- FILE...
// Answers each JSON file, a body of `POST /route`, with the phone's router on the server's tiles.
// Prints one line per file: { track, distanceM } or { error: { code } }.
import { readFile } from 'node:fs/promises';
import { routeRequestSchema } from '@forcella/core/api/route';
import type { ReadTile } from '@forcella/core/routing/tileTask';
import { HttpError } from '@forcella/server/http/httpError';
import { planRoute } from '@forcella/server/routing/planRoute';
import { createTileRouter } from '../fake-server/tileRouter';
import { fetchTile } from './fetchTile';

const serverUrl = process.env.SERVER_URL;
if (!serverUrl) {
  console.error('SERVER_URL must name a server that has the region of the waypoints imported');
  process.exit(1);
}

const readTile: ReadTile = (kind, address) => fetchTile(serverUrl, kind, address);
const dependencies = {
  router: createTileRouter(readTile),
  elevationModel: { getElevations: () => Promise.resolve([]) },
};

async function handleRequest(body: unknown) {
  const request = routeRequestSchema.safeParse(body);
  if (!request.success) return { error: { code: 'invalidRequest' } };
  try {
    const { track, distanceM } = await planRoute(request.data, dependencies);
    return { track, distanceM };
  } catch (error) {
    if (error instanceof HttpError) return { error: { code: error.code } };
    throw error;
  }
}

for (const path of process.argv.slice(2)) {
  console.log(JSON.stringify(await handleRequest(JSON.parse(await readFile(path, 'utf8')))));
}
