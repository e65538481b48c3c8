// Usage: SERVER_URL=... npm run maneuvers -- FILE...
// Prints one line per JSON file of { activity, track }: the type and position of each maneuver.
import { readFile } from 'node:fs/promises';
import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { buildManeuvers } from '@forcella/core/guidance/maneuvers/buildManeuvers';
import type { Maneuver } from '@forcella/core/guidance/maneuvers/maneuver';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { z } from 'zod';
import { fetchJunctionTiles } from './fetchJunctionTiles';

const routeSchema = z.object({ activity: z.enum(ACTIVITIES), track: z.array(coordinateSchema) });

function formatType(maneuver: Maneuver): string {
  if (maneuver.type === 'turn') return `turn-${maneuver.sharpness}-${maneuver.side}`;
  return maneuver.type === 'keep' ? `keep-${maneuver.side}` : maneuver.type;
}

const serverUrl = process.env.SERVER_URL;
if (!serverUrl) {
  console.error('SERVER_URL must name a server that has the region of the tracks imported');
  process.exit(1);
}

for (const path of process.argv.slice(2)) {
  const { activity, track } = routeSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  const tiles = await fetchJunctionTiles(serverUrl, track);
  const task = buildManeuvers(createRouteIndex(track), tiles, activity);
  const rows = runToCompletion(task).map((maneuver) => ({
    type: formatType(maneuver),
    ...maneuver.coordinate,
  }));
  console.log(JSON.stringify(rows));
}
