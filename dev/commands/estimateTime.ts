// Usage: npm run estimate-time -- FILE...
// Prints one line per JSON file of { activity, track }: the time that guidance shows at the start.
import { readFile } from 'node:fs/promises';
import { coordinateSchema } from '@forcella/core/geometry/schemas';
import { estimateRemainingSec, INITIAL_PACE } from '@forcella/core/guidance/arrival/pace';
import { createGuidedRoute } from '@forcella/core/guidance/session/guidedRoute';
import { ACTIVITIES } from '@forcella/core/model/activity';
import { createRouteIndex } from '@forcella/core/route-index/routeIndex';
import { z } from 'zod';

const routeSchema = z.object({
  activity: z.enum(ACTIVITIES),
  track: z.array(coordinateSchema.extend({ ele: z.number().optional() })),
});

for (const path of process.argv.slice(2)) {
  const { activity, track } = routeSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  const { timeProfile } = createGuidedRoute(createRouteIndex(track), activity, []);
  console.log(JSON.stringify({ durationSec: estimateRemainingSec(timeProfile, INITIAL_PACE, 0) }));
}
